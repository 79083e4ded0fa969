import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {Pin} from '../../components/Pin';
import {categoryPalette, colors} from '../../theme';

const STREET_OFFSETS = [
  -140, -80, -10, 50, 120, 175, 245, 300, 370, 430, 500, 560,
];
const STREETS_PATH = STREET_OFFSETS.map(
  offset => `M${offset} -200V700M-200 ${offset}H600`,
).join('');
const AVENUES_PATH = 'M245 -200V700M-200 300H600';
const RIVER_PATH = 'M-20 520C120 520 220 500 290 440s90-30 130-20';

const PINS = [
  {
    icon: 'bottle-soda-classic',
    color: categoryPalette.yellow,
    style: {top: '24%', start: '9%'},
  },
  {
    icon: 'bottle-wine',
    color: categoryPalette.teal,
    style: {top: '38%', end: '10%'},
  },
  {
    icon: 'food-apple',
    color: categoryPalette.lime,
    style: {top: '48%', start: '13%'},
  },
];

/** A drawn street map; the real one needs a connection. */
export function StreetBackdrop() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 460"
        preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-17 195 230)" opacity={0.6}>
          <Path d={STREETS_PATH} stroke={colors.mapRoad} strokeWidth={4} />
          <Rect
            x={-10}
            y={175}
            width={130}
            height={125}
            rx={8}
            fill={colors.mapPark}
          />
          <Path d={AVENUES_PATH} stroke={colors.mapRoad} strokeWidth={10} />
        </G>
        <Path
          d={RIVER_PATH}
          fill="none"
          stroke={colors.mapWater}
          strokeWidth={34}
          opacity={0.7}
        />
      </Svg>
      {PINS.map(({icon, color, style}) => (
        <View key={icon} style={[styles.pin, style]}>
          <Pin icon={icon} color={color} size={28} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.mapLand},
  pin: {position: 'absolute', opacity: 0.45},
});
