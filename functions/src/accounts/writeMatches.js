import {firestore} from '../core/firebase.js';
import {iteratePages} from '../core/iteratePages.js';
import {runTransaction} from '../core/runTransaction.js';

const PAGE_SIZE = 500;

export async function deleteMatches(query) {
  for await (const documents of iteratePages(query.select(), PAGE_SIZE)) {
    const batch = firestore.batch();
    documents.forEach(document => batch.delete(document.ref));
    await batch.commit();
  }
}

function writeChunk(references, write) {
  return runTransaction(async transaction => {
    for (const snapshot of await transaction.getAll(...references)) {
      if (snapshot.exists) {
        write(transaction, snapshot);
      }
    }
  });
}

/** Calls write(transaction, snapshot) for each match that still exists, chunkSize to a commit. */
export async function writeMatches(query, write, chunkSize = PAGE_SIZE) {
  for await (const documents of iteratePages(query.select(), PAGE_SIZE)) {
    const references = documents.map(document => document.ref);
    const commits = [];
    for (let index = 0; index < references.length; index += chunkSize) {
      commits.push(
        writeChunk(references.slice(index, index + chunkSize), write),
      );
    }
    await Promise.all(commits);
  }
}
