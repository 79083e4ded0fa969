import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../theme';
import {Icon} from './Icon';

const OUTLINE_PATH = 'M18 42 6 30A17 17 0 1 1 30 30Z';
const ASPECT_RATIO = 36 / 43;

/** A teardrop whose tip is at its bottom centre. */
export function Pin({icon, color, size = 36}) {
  return (
    <View>
      <Svg width={size} height={size / ASPECT_RATIO} viewBox="0 0 36 43">
        <Path
          d={OUTLINE_PATH}
          fill={color}
          stroke={colors.overlay}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.icon, {width: size, height: size}]}>
        <Icon
          name={icon}
          size={Math.round(size * 0.54)}
          color={colors.onPrimary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
