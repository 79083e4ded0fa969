import {BIN_IMPORT_BATCH_SIZE} from '@tidypin/domain';
import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';
import {requireVerifiedMember} from '../organisations/requireVerifiedMember.js';
import {getImportReference} from './references.js';

/** Deletes one batch of an import's bins. The app repeats the call until isDone. */
async function handleUndoBinImport({caller, input: {importId}}) {
  const importReference = getImportReference(caller.orgId, importId);
  const importSnapshot = await importReference.get();
  if (!importSnapshot.exists) {
    throw createRefusal('not-found', `${importReference.path} does not exist`);
  }
  // From here on importBins refuses this import, so the query below misses no bin.
  await importReference.update({status: 'undoing'});

  const {docs} = await firestore
    .collection('bins')
    .where('orgId', '==', caller.orgId)
    .where('importId', '==', importId)
    .select()
    .limit(BIN_IMPORT_BATCH_SIZE)
    .get();
  const isDone = docs.length < BIN_IMPORT_BATCH_SIZE;
  const batch = firestore.batch();
  docs.forEach(document => batch.delete(document.ref));
  if (isDone) {
    batch.update(importReference, {status: 'undone'});
  }
  await batch.commit();
  return {deletedCount: docs.length, isDone};
}

export const undoBinImport = defineCallable({
  schema: z.strictObject({importId: z.uuid()}),
  authorize: requireVerifiedMember,
  handler: handleUndoBinImport,
});
