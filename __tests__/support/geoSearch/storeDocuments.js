import {runWithoutTriggers} from '../../../dev/emulators/runWithoutTriggers';
import {writeDocuments} from '../writeDocuments';

/** Writes each `{id, ...fields}` of documentsByCollection directly, with no points, counters or triggers. */
export function storeDocuments(documentsByCollection) {
  return runWithoutTriggers(async () => {
    for (const [name, documents] of Object.entries(documentsByCollection)) {
      await writeDocuments(
        documents.map(({id, ...fields}) => [`${name}/${id}`, fields]),
      );
    }
  });
}

/** Completes `{id, lat, lon, geohash}` to an anonymous, uncleaned report titled by its id. */
export function addReportFields(document) {
  return {
    clientId: document.id,
    reporterId: null,
    photoUrls: [],
    cleanPhotoUrl: null,
    categoryIds: ['plastic'],
    isHazardous: false,
    comment: document.id,
    countryCode: null,
    status: 'uncleaned',
    cleanerId: null,
    createdAt: new Date(),
    capturedAt: new Date(),
    cleanedAt: null,
    ...document,
  };
}
