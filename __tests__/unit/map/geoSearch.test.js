import {getGeohash} from '@tidypin/domain';
import {DEMO_POSITION as center} from '../../../dev/seed/demoAccounts';
import {fetchNearestPage} from '../../../src/utils/geoSearch/fetchNearestPage';
import {estimateMatchCount} from '../../../src/utils/geoSearch/summaries';
import {summarizeArea} from '../../../src/utils/geoSearch/summarizeArea';
import {createDocument} from '../../support/geoSearch/createDocument';
import {createDocuments} from '../../support/geoSearch/createDocuments';
import {createMemoryIndex} from '../../support/geoSearch/createMemoryIndex';
import {fetchAllNearest} from '../../support/geoSearch/fetchAllNearest';
import {fetchPlainRanges} from '../../support/geoSearch/fetchPlainRanges';

const circle = {center, radiusMeters: 5000};
const denseDocuments = createDocuments(20_000, center, 10_000);

async function countReads(search, documents) {
  const index = createMemoryIndex(documents);
  await search(index, circle);
  return index.readCount;
}

describe('summarizeArea', () => {
  test('loads a sparse area outright', async () => {
    const index = createMemoryIndex(createDocuments(100, center, 4000));

    const {documents, cells} = await summarizeArea(index, circle);

    expect([documents.length, cells.length]).toEqual([100, 0]);
  });

  test('estimates the count of a dense circle within 5%', async () => {
    const index = createMemoryIndex(denseDocuments);

    const count = estimateMatchCount(await summarizeArea(index, circle));

    expect(Math.abs(count - 5000)).toBeLessThan(250);
  });

  test('finds the positions just inside the edge of the circle at 70° north', async () => {
    const area = {center: {lat: 70, lon: 22.5 - 0.5255}, radiusMeters: 20_000};
    const index = createMemoryIndex([
      createDocument('edge', area.center, 19_995, 90),
    ]);

    const {documents} = await summarizeArea(index, area);

    expect(documents).toHaveLength(1);
  });

  test('finds a position across the pole', async () => {
    const position = {lat: -89.99, lon: -120};
    const index = createMemoryIndex([
      {...position, geohash: getGeohash(position)},
    ]);

    const {documents} = await summarizeArea(index, {
      center: {lat: -89.99, lon: 60},
      radiusMeters: 5000,
    });

    expect(documents).toHaveLength(1);
  });

  test('counts every document in a box that spans the world', async () => {
    const index = createMemoryIndex(createDocuments(500, center, 4000));

    const summary = await summarizeArea(index, {box: [-180, -90, 180, 90]});

    expect(estimateMatchCount(summary)).toBe(500);
  });
});

describe('fetchNearestPage', () => {
  test.each([0, 10, 150, 400, 700])(
    'costs at most 20 reads more than the plain query among %i documents',
    async count => {
      const documents = createDocuments(count, center, 15_000);

      const readCount = await countReads(fetchNearestPage, documents);

      const baseline = await countReads(fetchPlainRanges, documents);
      expect(readCount).toBeLessThanOrEqual(baseline + 20);
    },
  );

  test.each([
    ['a dense city', denseDocuments],
    ['one position', createDocuments(3000, center, 0)],
    [
      'a ring around the user',
      Array.from({length: 5000}, (_, index) =>
        createDocument(`ring-${index}`, center, 3000, index * 0.072),
      ),
    ],
  ])('costs at most 280 reads for documents in %s', async (_, documents) => {
    expect(await countReads(fetchNearestPage, documents)).toBeLessThanOrEqual(
      280,
    );
  });

  test('returns a full first page in a dense city', async () => {
    const index = createMemoryIndex(denseDocuments);

    const {items} = await fetchNearestPage(index, circle);

    expect(items.slice(0, 20)).toMatchObject(denseDocuments.slice(0, 20));
  });

  test('lists every document of a cell that grew after it was counted', async () => {
    const documents = createDocuments(400, center, 4900);
    const firstPage = await fetchNearestPage(
      createMemoryIndex(documents),
      circle,
    );
    const cell = firstPage.nextCursor.cells.find(({count}) => count < 25);
    const grownIndex = createMemoryIndex([
      ...documents,
      ...createDocuments(100, cell, 10, 'late'),
    ]);

    const items = await fetchAllNearest(
      grownIndex,
      circle,
      firstPage.nextCursor,
    );

    expect(firstPage.items.length + items.length).toBe(500);
  });
});
