import {getDistanceMeters} from '@tidypin/domain';
import Supercluster from 'supercluster';
import {estimateMatchCount, mergeSummaries} from './summaries';

export const TILE_SIZE = 256;

// The map cannot zoom past MAX_ZOOM, so documents at one position always share a cluster.
const MAX_ZOOM = 22;
const CLUSTER_RADIUS = 40;
// The counts of a dense area are wider than pins.
const DENSE_CLUSTER_RADIUS = 56;

function createPoint({lat, lon}, summary) {
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lon, lat]},
    properties: summary,
  };
}

export function createClusterIndex({documents, cells}) {
  return new Supercluster({
    extent: TILE_SIZE,
    radius: cells.length > 0 ? DENSE_CLUSTER_RADIUS : CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load([
    ...documents.map(document =>
      createPoint(document, {documents: [document], cells: []}),
    ),
    // A cell that barely touches the area has no marker; zooming in and the list still reach it.
    ...cells
      .filter(cell => cell.estimatedCount > 0)
      .map(cell => createPoint(cell, {documents: [], cells: [cell]})),
  ]);
}

function createCluster(clusterIndex, feature) {
  const [lon, lat] = feature.geometry.coordinates;
  const points = feature.properties.cluster
    ? clusterIndex.getLeaves(feature.id, Infinity)
    : [feature];
  const summary = mergeSummaries(points.map(point => point.properties));
  const count = estimateMatchCount(summary);
  return {key: `${lat},${lon},${count}`, position: {lat, lon}, count, summary};
}

/** Returns `{key, position, count, summary}` for each cluster in `box`, merged until maxCount remain. */
export function getClusters(clusterIndex, {box, zoom, maxCount}) {
  let clusterZoom = Math.min(zoom, MAX_ZOOM);
  let features = clusterIndex.getClusters(box, clusterZoom);
  while (features.length > maxCount && clusterZoom > 0) {
    clusterZoom -= 1;
    features = clusterIndex.getClusters(box, clusterZoom);
  }
  return features.map(feature => createCluster(clusterIndex, feature));
}

/** Returns the radius in metres of a circle around the cluster's position that holds all of it. */
export function getClusterRadius({position, summary}) {
  const corners = summary.cells.flatMap(({box: [west, south, east, north]}) =>
    [south, north].flatMap(lat => [west, east].map(lon => ({lat, lon}))),
  );
  return Math.max(
    ...[...summary.documents, ...corners].map(member =>
      getDistanceMeters(position, member),
    ),
  );
}
