import {StyleSheet, View} from 'react-native';
import {AppMap} from '../../../components/AppMap';
import {colors, radii} from '../../../theme';
import {getRegionAround} from '../../../utils/coordinates';
import {DistanceRow} from './DistanceRow';

const PREVIEW_RADIUS_METERS = 150;

/** A still map of `position` above its distance. `children` is its marker. */
export function LocationCard({position, children}) {
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.map}>
        <AppMap
          key={`${position.lat},${position.lon}`}
          initialRegion={getRegionAround(position, PREVIEW_RADIUS_METERS)}
          scrollEnabled={false}
          zoomEnabled={false}>
          {children}
        </AppMap>
      </View>
      <DistanceRow destination={position} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  map: {
    flexGrow: 1,
    minHeight: 220,
    backgroundColor: colors.mapLand,
    pointerEvents: 'none',
  },
});
