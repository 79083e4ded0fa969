import {assertFails} from '@firebase/rules-unit-testing';
import {createGeoIndex} from '../../src/services/firebase/geoIndex';
import {createDocument} from '../support/geoSearch/createDocument';
import {createDocuments} from '../support/geoSearch/createDocuments';
import {fetchAllNearest} from '../support/geoSearch/fetchAllNearest';
import {setUpRules} from '../support/rules';

const {seedDocument, signIn, getSignedOutFirestore} = setUpRules();

const center = {lat: -16.8, lon: 180};
const circle = {center, radiusMeters: 1000};

function seedCollection(collectionName, documents, fields) {
  return Promise.all(
    documents.map(({id, ...position}) =>
      seedDocument(`${collectionName}/${id}`, {...position, ...fields}),
    ),
  );
}

async function searchIds(firestore, search, limits) {
  const index = createGeoIndex({firestore}, search);
  const items = await fetchAllNearest(
    {...index, limits: {...index.limits, ...limits}},
    circle,
  );
  return items.map(({id}) => id);
}

describe.each([
  ['reports', {status: 'uncleaned'}, {status: 'cleaned'}],
  ['bins', {active: true}, {active: false}],
  ['incidents', {status: 'open'}, {status: 'closed'}],
])('the search of %s', (layer, listedFields, unlistedFields) => {
  test(`lists those with ${JSON.stringify(listedFields)} for a signed-in user`, async () => {
    const listedDocuments = [
      createDocument('west', center, 900, 270),
      createDocument('east', center, 300, 90),
      createDocument('outside', center, 1010, 45),
    ];
    await seedCollection(layer, listedDocuments, listedFields);
    await seedCollection(layer, [createDocument('x', center)], unlistedFields);

    const ids = await searchIds(await signIn('maya'), {layer});

    expect(ids).toEqual(['east', 'west']);
  });

  test('is denied to a signed-out user', async () => {
    await assertFails(searchIds(getSignedOutFirestore(), {layer}));
  });
});

test('a filter lists a report once, however many of its categories match', async () => {
  const seedReport = (id, categoryIds) =>
    seedCollection('reports', [createDocument(id, center)], {
      status: 'uncleaned',
      categoryIds,
    });
  await seedReport('both', ['glass', 'metal']);
  await seedReport('neither', ['paper']);

  const ids = await searchIds(await signIn('maya'), {
    layer: 'reports',
    categoryIds: ['glass', 'metal'],
  });

  expect(ids).toEqual(['both']);
});

test('cursors page through reports that share one geohash', async () => {
  const reports = createDocuments(30, center, 0);
  await seedCollection('reports', reports, {status: 'uncleaned'});

  const ids = await searchIds(
    await signIn('maya'),
    {layer: 'reports'},
    {readBudget: 10},
  );

  expect(ids).toEqual(reports.map(({id}) => id).sort());
});
