import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BinMarker} from '../../../components/BinMarker';
import {ClusteredMarkers} from '../../../components/ClusteredMarkers';
import {CountMarker} from '../../../components/CountMarker';
import {IncidentMarker} from '../../../components/IncidentMarker';
import {ReportMarker} from '../../../components/ReportMarker';
import {TileMarker} from '../../../components/TileMarker';
import {colors} from '../../../theme';
import {getClusterRadius} from '../../../utils/geoSearch/clusters';
import {BIN_ICONS} from '../../../utils/mapIcons';
import {useOpenDocument} from '../useOpenDocument';
import {moveClearOf} from './moveClearOf';

const USER_CLEARANCE_POINTS = 29;

// With the user's position, at most 150 markers are mounted.
const LAYER_MARKERS = {
  reports: {
    maxCount: 99,
    renderDocument: (report, onPress) => (
      <ReportMarker key={report.id} report={report} onPress={onPress} />
    ),
    renderCluster: (key, props) => <CountMarker key={key} {...props} />,
  },
  bins: {
    maxCount: 35,
    renderDocument: (bin, onPress) => (
      <BinMarker key={bin.id} bin={bin} onPress={onPress} />
    ),
    renderCluster: (key, props) => (
      <TileMarker key={key} icon={BIN_ICONS.bin} {...props} />
    ),
  },
  incidents: {
    maxCount: 15,
    renderDocument: (incident, onPress) => (
      <IncidentMarker key={incident.id} incident={incident} onPress={onPress} />
    ),
    renderCluster: (key, props) => (
      <TileMarker
        key={key}
        icon="alert"
        color={colors.warning}
        zIndex={4}
        {...props}
      />
    ),
  },
};

export function LayerMarkers({aroundMe, layer}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const {viewport, layers, mapLayers, location} = aroundMe;
  const {maxCount, renderDocument, renderCluster} = LAYER_MARKERS[layer];

  // A count has no exact position, so it gives way to the user's dot.
  function getMarkerPosition({position}) {
    const clearanceMeters = USER_CLEARANCE_POINTS * viewport.metersPerPoint;
    return location.position
      ? moveClearOf(position, location.position, clearanceMeters)
      : position;
  }

  function openCluster(cluster) {
    if (viewport.canSeparate(cluster)) {
      viewport.zoomToCluster(cluster);
      return;
    }
    navigation.navigate('ClusterList', {
      search: {
        ...layers[layer].search,
        center: cluster.position,
        radiusMeters: getClusterRadius(cluster) + 1,
      },
      summary: {...cluster.summary, requestedAt: Date.now()},
      syncedAt: layers[layer].query.syncedAt,
    });
  }

  return (
    <ClusteredMarkers
      summary={mapLayers[layer].summary}
      viewport={viewport}
      maxCount={maxCount}
      renderDocument={document =>
        renderDocument(document, () => openDocument(layer, document))
      }
      renderCluster={cluster =>
        renderCluster(cluster.key, {
          position: getMarkerPosition(cluster),
          count: cluster.count,
          label: t(`map.counts.${layer}`, {count: cluster.count}),
          onPress: () => openCluster(cluster),
        })
      }
    />
  );
}
