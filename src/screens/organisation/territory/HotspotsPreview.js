import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CountMarker} from '../../../components/CountMarker';
import {Icon} from '../../../components/Icon';
import {QueryBanner} from '../../../components/QueryBanner';
import {TerritoryMap} from '../../../components/TerritoryMap';
import {Touchable} from '../../../components/Touchable';
import {useQueryState} from '../../../hooks/useQueryState';
import {useGetAreaSummaryQuery} from '../../../store/mapApi';
import {colors, radii, spacing} from '../../../theme';
import {getLongitudeSpan} from '../../../utils/boundingBoxes';
import {
  createClusterIndex,
  getClusters,
  TILE_SIZE,
} from '../../../utils/geoSearch/clusters';
import {EMPTY_SUMMARY} from '../../../utils/geoSearch/summaries';
import {getTerritoryAspectRatio} from '../../../utils/territoryGeometry';

const MAX_HOTSPOT_COUNT = 8;

// The maximum size of the territory in the preview, in points.
const OUTLINE_WIDTH = 280;
const OUTLINE_HEIGHT = 160;

function getPreviewZoom(territoryBBox) {
  const width = Math.min(
    OUTLINE_WIDTH,
    OUTLINE_HEIGHT * getTerritoryAspectRatio(territoryBBox),
  );
  const worldWidth = (width * 360) / getLongitudeSpan(territoryBBox);
  return Math.round(Math.log2(worldWidth / TILE_SIZE));
}

/** Shows where uncleaned trash gathers, whatever its date, and opens the full map. */
export function HotspotsPreview({territoryBBox}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useQueryState(
    useGetAreaSummaryQuery({layer: 'reports', box: territoryBBox}),
  );
  const summary = query.data ?? EMPTY_SUMMARY;
  const hotspots = useMemo(
    () =>
      getClusters(createClusterIndex(summary), {
        box: territoryBBox,
        zoom: getPreviewZoom(territoryBBox),
        maxCount: MAX_HOTSPOT_COUNT,
      }),
    [summary, territoryBBox],
  );
  const title =
    query.data && hotspots.length === 0
      ? t('organisation.reports.emptyTitle')
      : t('organisation.stats.hotspots');

  return (
    <>
      <Touchable
        label={title}
        onPress={() => navigation.navigate('TerritoryHotspots')}
        style={styles.card}>
        <TerritoryMap
          territoryBBox={territoryBBox}
          isSizeVisible={false}
          style={styles.map}>
          {hotspots.map(({key, position, count}) => (
            <CountMarker
              key={key}
              position={position}
              count={count}
              label={t('map.counts.reports', {count})}
            />
          ))}
        </TerritoryMap>
        <View style={styles.caption}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {query.isFetching ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="chevron-right" size={20} color={colors.textMuted} />
          )}
        </View>
      </Touchable>
      {!query.isOffline && <QueryBanner query={query} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  map: {borderRadius: 0},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: {flex: 1},
});
