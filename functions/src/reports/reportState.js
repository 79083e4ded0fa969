// A report's state is `{report, contributions}`; `report` is undefined before it is stored.
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';
import {
  addCounts,
  getContributionCounts,
  getReportCounts,
  sumCounts,
} from '../statistics/counts.js';
import {incrementCounters} from '../statistics/incrementCounters.js';

export function getReportReference(reportId) {
  return firestore.doc(`reports/${reportId}`);
}

function getContributionReference({userId, reportId}) {
  return firestore.doc(`contributions/${userId}_${reportId}`);
}

export async function readReportState(transaction, reportId) {
  const snapshot = await transaction.get(getReportReference(reportId));
  if (!snapshot.exists) {
    return {report: undefined, contributions: []};
  }
  // Each change of a contribution also writes its report, so the report's lock covers this query.
  // Inside the transaction it would lock an index range (in the emulator, the whole collection).
  const {docs} = await firestore
    .collection('contributions')
    .where('reportId', '==', reportId)
    .get();
  return {
    report: snapshot.data(),
    contributions: docs.map(document => document.data()),
  };
}

export function findContribution(state, userId) {
  return state.contributions.find(
    contribution => contribution.userId === userId,
  );
}

/**
 * Returns `state` with `contribution` added or replaced. The report names the user in each of
 * their roles, unless they hide their name.
 */
export function applyContribution(state, contribution) {
  const {userId, isReporter, isCleaner, isNameHidden} = contribution;
  const publicId = isNameHidden ? null : userId;
  return {
    report: {
      ...state.report,
      ...(isReporter && {reporterId: publicId}),
      ...(isCleaner && {cleanerId: publicId}),
    },
    contributions: [
      ...state.contributions.filter(other => other.userId !== userId),
      contribution,
    ].map(fields => ({...fields, status: state.report.status})),
  };
}

async function readUsersById(transaction, contributions) {
  const usersById = new Map();
  const userIds = new Set(contributions.map(({userId}) => userId));
  for (const userId of userIds) {
    const snapshot = await transaction.get(firestore.doc(`users/${userId}`));
    usersById.set(userId, snapshot.data());
  }
  return usersById;
}

function getStateCounts({report, contributions}, usersById) {
  return sumCounts([
    getReportCounts(report),
    ...contributions.map(contribution =>
      getContributionCounts(contribution, usersById.get(contribution.userId)),
    ),
  ]);
}

/**
 * Stores nextState, and moves points, rankings and counters by its difference from `state`.
 * It reads the user documents, so it must precede the transaction's other writes.
 */
export async function writeReportState(transaction, state, nextState) {
  const usersById = await readUsersById(transaction, [
    ...state.contributions,
    ...nextState.contributions,
  ]);

  const {report} = nextState;
  transaction.set(getReportReference(report.clientId), report);
  for (const contribution of state.contributions) {
    if (!findContribution(nextState, contribution.userId)) {
      transaction.delete(getContributionReference(contribution));
    }
  }
  for (const contribution of nextState.contributions) {
    const {userId} = contribution;
    // An erasure that began after authorization would miss a new contribution.
    if (!usersById.get(userId) && !findContribution(state, userId)) {
      throw createRefusal('profile-missing', `users/${userId} was deleted`);
    }
    transaction.set(getContributionReference(contribution), contribution);
  }

  const difference = addCounts(
    getStateCounts(nextState, usersById),
    getStateCounts(state, usersById),
    -1,
  );
  incrementCounters(transaction, difference, usersById);
}
