import {getDistanceMeters, isInsideBoundingBox} from '@tidypin/domain';
import fc from 'fast-check';
import {createRandom} from '../../../dev/seed/createRandom';
import {SEARCH_RADII_METERS} from '../../../src/screens/map/search/searchRadii';
import {getRegionBox} from '../../../src/utils/boundingBoxes';
import {getRegionAround} from '../../../src/utils/coordinates';
import {DISTANCE_TOLERANCE_METERS} from '../../../src/utils/geoSearch/fetchNearestPage';
import {getCellRange} from '../../../src/utils/geoSearch/geohashCells';
import {summarizeArea} from '../../../src/utils/geoSearch/summarizeArea';
import {createDocument} from '../../support/geoSearch/createDocument';
import {createMemoryIndex} from '../../support/geoSearch/createMemoryIndex';
import {fetchAllNearest} from '../../support/geoSearch/fetchAllNearest';

const PARAMETERS = {seed: 4, numRuns: 8};

const CENTERS = {
  'the equator': {lat: 0, lon: 0},
  '70° north': {lat: 70, lon: 22.5},
  'the antimeridian': {lat: -16.8, lon: 180},
};

const CASES = Object.keys(CENTERS).flatMap(centerName =>
  SEARCH_RADII_METERS.map(radiusMeters => ({centerName, radiusMeters})),
);

// Distances are percentages of the radius. A spread of 0 stacks a group at one position.
const groupArbitrary = fc.record({
  count: fc.integer({min: 1, max: 250}),
  distancePercent: fc.oneof(fc.constant(100), fc.integer({min: 0, max: 130})),
  bearingDegrees: fc.integer({min: 0, max: 359}),
  spreadPercent: fc.constantFrom(0, 0.01, 1, 20, 150),
});

const scenarioArbitrary = fc.record({
  seed: fc.integer({min: 1, max: 1_000_000}),
  groups: fc.array(groupArbitrary, {minLength: 1, maxLength: 5}),
});

function createScenario({centerName, radiusMeters}, {seed, groups}) {
  const random = createRandom(seed);
  const toMeters = percent => (radiusMeters * percent) / 100;
  const createRandomDocument = (id, origin, percent) =>
    createDocument(
      id,
      origin,
      random.getNumber(0, toMeters(percent)),
      random.getNumber(0, 360),
    );

  const center = createRandomDocument('center', CENTERS[centerName], 50);
  const documents = groups.flatMap((group, groupIndex) => {
    const origin = createDocument(
      'origin',
      center,
      toMeters(group.distancePercent),
      group.bearingDegrees,
    );
    return Array.from({length: group.count}, (_, index) =>
      createRandomDocument(
        `${groupIndex}-${index}`,
        origin,
        group.spreadPercent,
      ),
    );
  });
  const viewportRegion = getRegionAround(
    random.pickItem(documents),
    toMeters(random.pickItem([2, 20, 60])),
  );

  return {
    index: createMemoryIndex(documents),
    circle: {center, radiusMeters},
    box: getRegionBox(viewportRegion),
    documentsInCircle: documents.filter(
      document => getDistanceMeters(center, document) <= radiusMeters,
    ),
  };
}

const getSortedIds = documents => documents.map(({id}) => id).sort();

/** Returns the summary's documents, and each candidate once for every cell that counts it. */
function expandSummary({documents, cells}, candidates) {
  const countedDocuments = cells
    .map(getCellRange)
    .flatMap(([start, end]) =>
      candidates.filter(({geohash}) => geohash >= start && geohash < end),
    );
  return [...documents, ...countedDocuments];
}

describe.each(CASES)('$radiusMeters m at $centerName', testCase => {
  function assertForEachScenario(check) {
    return fc.assert(
      fc.asyncProperty(scenarioArbitrary, scenario =>
        check(createScenario(testCase, scenario)),
      ),
      PARAMETERS,
    );
  }

  test('the pages list what brute force finds, nearest first', () =>
    assertForEachScenario(async ({index, circle, documentsInCircle}) => {
      const items = await fetchAllNearest(index, circle);

      expect(getSortedIds(items)).toEqual(getSortedIds(documentsInCircle));
      const distances = items.map(item =>
        getDistanceMeters(circle.center, item),
      );
      const misorderedDistances = distances.filter(
        (distance, itemIndex) =>
          distance < distances[itemIndex - 1] - DISTANCE_TOLERANCE_METERS,
      );
      expect(misorderedDistances).toEqual([]);
    }));

  test('the summary of the circle holds each match exactly once', () =>
    assertForEachScenario(async ({index, circle, documentsInCircle}) => {
      const summary = await summarizeArea(index, circle);

      expect(getSortedIds(expandSummary(summary, documentsInCircle))).toEqual(
        getSortedIds(documentsInCircle),
      );
    }));

  test('the summary of a viewport holds each match exactly once', () =>
    assertForEachScenario(async ({index, circle, box, documentsInCircle}) => {
      const expected = documentsInCircle.filter(document =>
        isInsideBoundingBox(document, box),
      );

      const summary = await summarizeArea(index, {...circle, box});

      expect(getSortedIds(expandSummary(summary, expected))).toEqual(
        getSortedIds(expected),
      );
    }));
});
