import {runWithoutTriggers} from '../../../dev/emulators/runWithoutTriggers';
import {firestore} from '../../../functions/src/core/firebase';

const BATCH_SIZE = 500;

/** Writes each `{id, ...fields}` of documentsByCollection directly, with no points, counters or triggers. */
export function storeDocuments(documentsByCollection) {
  return runWithoutTriggers(async () => {
    for (const [name, documents] of Object.entries(documentsByCollection)) {
      for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
        const batch = firestore.batch();
        documents
          .slice(offset, offset + BATCH_SIZE)
          .forEach(({id, ...fields}) =>
            batch.set(firestore.collection(name).doc(id), fields),
          );
        await batch.commit();
      }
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
