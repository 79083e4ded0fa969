import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {applyOpacity, colors, radii} from '../theme';
import {AppText} from './AppText';
import {MapMarker} from './MapMarker';

const MIN_DIAMETER = 30;
const MAX_DIAMETER = 54;
const DIAMETER_PER_DIGIT = 7;
const MAX_SHOWN_COUNT = 9999;

/** A disc that grows with `count`. Other props go to MapMarker; change the `key` with the count. */
export function CountMarker({count, ...markerProps}) {
  const {formatNumber} = useFormatters();
  const diameter = Math.min(
    Math.round(MIN_DIAMETER + DIAMETER_PER_DIGIT * Math.log10(count)),
    MAX_DIAMETER,
  );

  return (
    <MapMarker zIndex={3} {...markerProps}>
      <View style={styles.halo}>
        <View style={[styles.disc, {width: diameter, height: diameter}]}>
          <AppText
            variant={count < 1000 ? 'label' : 'caption'}
            weight="bold"
            color={colors.onPrimary}
            allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT
              ? `${formatNumber(MAX_SHOWN_COUNT)}+`
              : formatNumber(count)}
          </AppText>
        </View>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.primary, 0.25),
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
