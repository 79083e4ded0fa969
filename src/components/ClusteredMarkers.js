import {useMemo} from 'react';
import {createClusterIndex, getClusters} from '../utils/geoSearch/clusters';
import {EMPTY_SUMMARY} from '../utils/geoSearch/summaries';

/**
 * Draws a search summary within a useMapViewport as at most maxCount markers. Both render functions
 * return a keyed marker; renderCluster receives `{key, position, count, summary}`.
 */
export function ClusteredMarkers({
  summary = EMPTY_SUMMARY,
  viewport: {box, zoom},
  maxCount,
  renderDocument,
  renderCluster,
}) {
  const clusterIndex = useMemo(() => createClusterIndex(summary), [summary]);
  const clusters = useMemo(
    () => getClusters(clusterIndex, {box, zoom, maxCount}),
    [clusterIndex, box, zoom, maxCount],
  );

  return clusters.map(cluster => {
    const {documents, cells} = cluster.summary;
    return documents.length === 1 && cells.length === 0
      ? renderDocument(documents[0])
      : renderCluster(cluster);
  });
}
