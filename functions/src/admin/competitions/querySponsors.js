import {firestore} from '../../core/firebase.js';

export function querySponsors(competitionId) {
  return firestore
    .collection('sponsors')
    .where('competitionId', '==', competitionId);
}
