import {firestore} from '../../functions/src/core/firebase';
import {sumCounts} from '../../functions/src/statistics/counts';

/** Returns the sum of the globalCounts shards. */
export async function readGlobalCounts() {
  const {docs} = await firestore.collection('globalCounts').get();
  return sumCounts(docs.map(shard => shard.data()));
}
