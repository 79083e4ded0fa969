import {firestore} from '../core/firebase.js';

export function getImportReference(orgId, importId) {
  return firestore.doc(`organisations/${orgId}/binImports/${importId}`);
}

/** A row always maps to the same document, which is what makes an import idempotent. */
export function getBinReference(orgId, rowKey) {
  return firestore.doc(`bins/${rowKey}_${orgId}`);
}

/** Returns the bins that have no document yet. `reader` is Firestore or a transaction. */
export async function filterNewBins(reader, orgId, bins) {
  if (bins.length === 0) {
    return [];
  }
  const references = bins.map(bin => getBinReference(orgId, bin.rowKey));
  const snapshots = await reader.getAll(...references, {fieldMask: ['orgId']});
  return bins.filter((_, index) => !snapshots[index].exists);
}
