import {DEMO_POSITION as center} from '../../../dev/seed/demoAccounts';
import {getRegionBox} from '../../../src/utils/boundingBoxes';
import {getRegionAround} from '../../../src/utils/coordinates';
import {
  createClusterIndex,
  getClusterRadius,
  getClusters,
} from '../../../src/utils/geoSearch/clusters';
import {sumField} from '../../../src/utils/geoSearch/summaries';
import {createDocument} from '../../support/geoSearch/createDocument';
import {createDocuments} from '../../support/geoSearch/createDocuments';

function clusterSummary(summary, {origin = center, zoom, maxCount = 99}) {
  return getClusters(createClusterIndex({cells: [], ...summary}), {
    box: getRegionBox(getRegionAround(origin, 5000)),
    zoom,
    maxCount,
  });
}

test('merges markers down to maxCount and drops no document', () => {
  const documents = createDocuments(500, center, 4000);

  const clusters = clusterSummary({documents}, {zoom: 18, maxCount: 30});

  expect(clusters.length).toBeLessThanOrEqual(30);
  expect(sumField(clusters, 'count')).toBe(500);
});

test('keeps documents at one position in one cluster at any zoom', () => {
  const documents = createDocuments(24, center, 0);

  const clusters = clusterSummary({documents}, {zoom: 30});

  expect(clusters.map(({count}) => count)).toEqual([24]);
});

test("adds a cell's estimate to the documents beside it", () => {
  const summary = {
    documents: createDocuments(2, center, 10),
    cells: [{...center, estimatedCount: 40}],
  };

  const clusters = clusterSummary(summary, {zoom: 12});

  expect(clusters.map(({count}) => count)).toEqual([42]);
});

test('draws both sides of the antimeridian', () => {
  const origin = {lat: -16.8, lon: 180};
  const documents = [
    createDocument('east', origin, 2000, 90),
    createDocument('west', origin, 2000, 270),
  ];

  expect(clusterSummary({documents}, {origin, zoom: 12})).toHaveLength(2);
});

test("a cluster's radius reaches the corners of its cells", () => {
  const cluster = {
    position: {lat: 0, lon: 0},
    summary: {documents: [], cells: [{box: [0, 0, 0.003, 0.004]}]},
  };

  expect(getClusterRadius(cluster)).toBeCloseTo(556, 0);
});
