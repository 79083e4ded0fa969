import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {LocationBanner} from '../../../components/LocationBanner';
import {QueryBanner} from '../../../components/QueryBanner';
import {floatingShadow, radii, sizes, spacing} from '../../../theme';

/** Returns one `query` that is slow or failed if any of `queries` is, and refetches them all. */
function combineQueries(queries) {
  return {
    ...queries[0],
    isSlow: queries.some(query => query.isSlow),
    error: queries.find(query => query.error)?.error,
    refetch: () => queries.forEach(query => query.refetch()),
  };
}

/** The banners and buttons that float over the map. */
export function MapControls({aroundMe, style}) {
  const {t} = useTranslation();
  const {location, origin, canSearchViewport} = aroundMe;
  const query = combineQueries(aroundMe.queries);

  return (
    <View style={[styles.controls, style]}>
      <LocationBanner
        location={location}
        deniedMessage={t('map.locationDenied')}
      />
      <QueryBanner query={query} />
      <View style={styles.buttons}>
        {canSearchViewport && (
          <View style={styles.searchFrame}>
            <Button
              icon="magnify"
              label={t('map.searchArea')}
              onPress={aroundMe.searchViewport}
              style={styles.search}
            />
          </View>
        )}
        {origin && !canSearchViewport && !query.isOffline && (
          <IconButton
            isFloating
            icon="refresh"
            label={t('map.refresh')}
            onPress={query.refetch}
          />
        )}
        {location.position && (
          <IconButton
            isFloating
            icon="crosshairs-gps"
            label={t('map.recenter')}
            onPress={aroundMe.recenterMap}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  searchFrame: {
    flex: 1,
    alignItems: 'center',
    // Leaves Google's logo visible.
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  search: {
    ...floatingShadow,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    borderRadius: radii.round,
  },
});
