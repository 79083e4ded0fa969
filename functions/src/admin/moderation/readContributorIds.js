import {firestore} from '../../core/firebase.js';
import {createRefusal} from '../../core/refusal.js';
import {getTargetPath} from '../../flags/getTargetPath.js';
import {queryFlags} from './queryFlags.js';

async function readAnyFlag(target) {
  const {docs} = await queryFlags(target).limit(1).get();
  return docs[0]?.data();
}

async function readReportContributorIds(target) {
  const {docs} = await firestore
    .collection('contributions')
    .where('reportId', '==', target.targetId)
    .get();
  if (docs.length === 0) {
    // An author who deletes a flagged report leaves no contribution, but can still be suspended.
    return {authorId: (await readAnyFlag(target))?.targetUserId};
  }
  const findUserId = roleField =>
    docs.find(document => document.get(roleField))?.get('userId');
  return {
    authorId: findUserId('isReporter'),
    cleanerId: findUserId('isCleaner'),
  };
}

async function readMessageContributorIds(target) {
  const flag = await readAnyFlag(target);
  if (!flag) {
    throw createRefusal('not-found', `${getTargetPath(target)} has no flag`);
  }
  return {authorId: flag.targetUserId};
}

const READERS = {
  report: readReportContributorIds,
  message: readMessageContributorIds,
  user: async ({targetId}) => ({authorId: targetId}),
};

/** Returns `{authorId, cleanerId}`, hidden names included. A deleted account has no id. */
export function readContributorIds(target) {
  return READERS[target.targetType](target);
}
