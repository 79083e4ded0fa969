import {setTimeout as sleep} from 'node:timers/promises';
import {firestore} from '../../../functions/src/core/firebase';
import {createRefusal} from '../../../functions/src/core/refusal';
import {runTransaction} from '../../../functions/src/core/runTransaction';
import {resetEmulators} from '../../support/emulators';

const WRITE_DELAYS_MS = [0, 300, 600];
const WRITE_ARRIVAL_MS = 100;

beforeEach(resetEmulators);

test('retries an attempt that is aborted during its second read', async () => {
  const collection = firestore.collection('locks');
  const reference = collection.doc('contended');
  await reference.set({delayMs: null});
  let writes;

  const documentCount = await runTransaction(async transaction => {
    await transaction.get(reference);
    // Each write locks the collection and waits for the document, so the query deadlocks.
    writes ??= WRITE_DELAYS_MS.map(async delayMs => {
      await sleep(delayMs);
      await reference.update({delayMs});
    });
    await sleep(WRITE_ARRIVAL_MS);
    return (await transaction.get(collection)).size;
  });
  await Promise.all(writes);

  expect(documentCount).toBe(1);
});

test('does not retry an attempt that throws a refusal', async () => {
  const refusal = createRefusal('not-found', 'locks/missing does not exist');
  const update = jest.fn().mockRejectedValue(refusal);

  await expect(runTransaction(update)).rejects.toBe(refusal);

  expect(update).toHaveBeenCalledTimes(1);
});
