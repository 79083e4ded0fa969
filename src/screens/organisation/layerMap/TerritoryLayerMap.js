import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppMap} from '../../../components/AppMap';
import {ClusteredMarkers} from '../../../components/ClusteredMarkers';
import {CountMarker} from '../../../components/CountMarker';
import {IconButton} from '../../../components/IconButton';
import {QueryBanner} from '../../../components/QueryBanner';
import {TerritoryOutline} from '../../../components/TerritoryOutline';
import {UserPositionMarker} from '../../../components/UserPositionMarker';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {useMapViewport} from '../../../hooks/useMapViewport';
import {usePosition} from '../../../hooks/usePosition';
import {useQueryState} from '../../../hooks/useQueryState';
import {useGetAreaSummaryQuery} from '../../../store/mapApi';
import {colors, spacing} from '../../../theme';
import {getRegionAround} from '../../../utils/coordinates';
import {getTerritoryRegion} from '../../../utils/territoryGeometry';
import {ClusterSheet} from './ClusterSheet';
import {LAYER_RENDERERS} from './layers';

const MAX_MARKER_COUNT = 100;
const STREET_RADIUS_METERS = 300;

/** A map of one of LAYER_RENDERERS that opens on the territory and loads only what is in view. */
export function TerritoryLayerMap({layer, organisation, onSelect}) {
  const {t} = useTranslation();
  const {id: orgId, name, territoryBBox} = organisation;
  const {countKey, renderMarker} = LAYER_RENDERERS[layer];
  const viewport = useMapViewport(getTerritoryRegion(territoryBBox, 0.92));
  const result = useGetAreaSummaryQuery({layer, orgId, box: viewport.box});
  const query = useQueryState(result);
  const {position} = usePosition();
  const bottomInset = useBottomInset();
  const [listedCluster, setListedCluster] = useState(null);

  const openCluster = cluster =>
    viewport.canSeparate(cluster)
      ? viewport.zoomToCluster(cluster)
      : setListedCluster(cluster);

  return (
    <View style={styles.container}>
      <AppMap accessibilityLabel={name} {...viewport.mapProps}>
        <TerritoryOutline territoryBBox={territoryBBox} />
        {position && <UserPositionMarker position={position} />}
        {/* Unlike query.data, result.data keeps the previous markers while the next load. */}
        <ClusteredMarkers
          summary={result.data}
          viewport={viewport}
          maxCount={MAX_MARKER_COUNT}
          renderDocument={document =>
            renderMarker(document, () => onSelect(document))
          }
          renderCluster={cluster => (
            <CountMarker
              key={cluster.key}
              position={cluster.position}
              count={cluster.count}
              label={t(countKey, {count: cluster.count})}
              onPress={() => openCluster(cluster)}
            />
          )}
        />
      </AppMap>
      <View style={styles.status}>
        <QueryBanner query={query} />
        {query.isFetching && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
          />
        )}
      </View>
      {position && (
        <IconButton
          isFloating
          icon="crosshairs-gps"
          label={t('map.recenter')}
          onPress={() =>
            viewport.moveTo(getRegionAround(position, STREET_RADIUS_METERS))
          }
          style={[styles.locateButton, {bottom: bottomInset + spacing.lg}]}
        />
      )}
      {listedCluster && (
        <ClusterSheet
          layer={layer}
          orgId={orgId}
          cluster={listedCluster}
          onSelect={onSelect}
          onDismiss={() => setListedCluster(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    marginTop: spacing.md,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
  status: {gap: spacing.md, padding: spacing.lg, pointerEvents: 'box-none'},
  locateButton: {position: 'absolute', end: spacing.lg},
});
