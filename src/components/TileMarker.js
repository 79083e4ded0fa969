import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {colors, radii} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {MapMarker} from './MapMarker';

/** An outlined icon, with `count` if it stands for several. Other props go to MapMarker. */
export function TileMarker({icon, color = colors.text, count, ...markerProps}) {
  const {formatNumber} = useFormatters();

  return (
    <MapMarker zIndex={1} {...markerProps}>
      <View style={[styles.tile, {borderColor: color}]}>
        <Icon name={icon} size={17} color={color} />
        {count !== undefined && (
          <AppText
            variant="caption"
            weight="bold"
            color={color}
            allowFontScaling={false}
            style={styles.count}>
            {formatNumber(count)}
          </AppText>
        )}
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: radii.control,
    borderWidth: 1.5,
    backgroundColor: colors.surface,
  },
  count: {marginHorizontal: 2},
});
