import {readCollection} from '../../__tests__/support/emulators';
import {createDocuments} from '../../__tests__/support/geoSearch/createDocuments';
import {storeDocuments} from '../../__tests__/support/geoSearch/storeDocuments';

export const DENSE_CITY_POSITION = {lat: 45.76, lon: 4.84};
export const SHARED_POSITION = {lat: 43.26, lon: 5.37};

let preparation;

async function storeReports() {
  const templates = (await readCollection('reports')).filter(
    report => report.status === 'uncleaned',
  );
  const reports = [
    ...createDocuments(700, DENSE_CITY_POSITION, 5500, 'suburb'),
    ...createDocuments(500, DENSE_CITY_POSITION, 1700, 'centre'),
    ...createDocuments(24, SHARED_POSITION, 0, 'beach'),
  ].map((document, index) => ({
    ...templates[index % templates.length],
    ...document,
    clientId: document.id,
  }));
  await storeDocuments({reports});
}

/** A scenario's `prepare`: copies demo reports to two places that no other scenario shows. */
export function prepareDenseCity() {
  preparation ??= storeReports();
  return preparation;
}
