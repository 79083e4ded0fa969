import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppMap} from '../../components/AppMap';
import {BinMarker} from '../../components/BinMarker';
import {ClusteredMarkers} from '../../components/ClusteredMarkers';
import {CountMarker} from '../../components/CountMarker';
import {TerritoryOutline} from '../../components/TerritoryOutline';
import {useMapViewport} from '../../hooks/useMapViewport';
import {colors, radii} from '../../theme';
import {getBinsRegion} from './getBinsRegion';

const MAX_MARKER_COUNT = 12;

export function PreviewMap({bins, kind, territoryBBox}) {
  const {t} = useTranslation();
  const region = useMemo(
    () => getBinsRegion(bins, territoryBBox),
    [bins, territoryBBox],
  );
  const viewport = useMapViewport(region);
  const summary = useMemo(() => ({documents: bins, cells: []}), [bins]);

  return (
    <View style={styles.frame}>
      <AppMap {...viewport.mapProps}>
        <TerritoryOutline territoryBBox={territoryBBox} />
        <ClusteredMarkers
          summary={summary}
          viewport={viewport}
          maxCount={MAX_MARKER_COUNT}
          renderDocument={bin => (
            <BinMarker key={bin.rowKey} bin={{...bin, kind, active: true}} />
          )}
          renderCluster={cluster => (
            <CountMarker
              key={cluster.key}
              position={cluster.position}
              count={cluster.count}
              label={t('map.counts.bins', {count: cluster.count})}
              onPress={() => viewport.zoomToCluster(cluster)}
            />
          )}
        />
      </AppMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 240,
    borderRadius: radii.card,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
});
