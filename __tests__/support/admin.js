import {randomUUID} from 'node:crypto';
import {DAY_MS, getDayId, LANGUAGES} from '@tidypin/domain';
import {firestore} from '../../functions/src/core/firebase';

/** Returns a valid saveCategory input with `label` in every language. */
export function createCategoryInput({
  label = 'Fishing gear',
  ...overrides
} = {}) {
  return {
    labels: Object.fromEntries(LANGUAGES.map(language => [language, label])),
    color: '#7FDBFF',
    icon: 'hook',
    hazardous: false,
    ...overrides,
  };
}

/** Returns the UTC day dayOffset days from today as YYYY-MM-DD. */
export function getRelativeDayId(dayOffset) {
  return getDayId(Date.now() + dayOffset * DAY_MS);
}

/** Stores a competition directly, so that its inclusive day offsets can be in the past. */
export async function storeCompetition(
  startDayOffset,
  endDayOffset,
  title = 'City Sweep',
) {
  const competitionId = randomUUID();
  await firestore.doc(`competitions/${competitionId}`).set({
    title,
    rules: null,
    prizes: null,
    startAt: new Date(getRelativeDayId(startDayOffset)),
    endAt: new Date(getRelativeDayId(endDayOffset + 1)),
  });
  return competitionId;
}

export function getReportTarget(report) {
  return {targetType: 'report', targetId: report.id};
}

export function getMessageTarget({id, conversationId}) {
  return {targetType: 'message', targetId: id, conversationId};
}

export function flagTarget(user, target, reason = 'offensive') {
  return user.call('flagAbuse', {...target, reason});
}

/** Returns the audit entries, oldest first. */
export async function readAuditLog() {
  const {docs} = await firestore
    .collection('auditLog')
    .orderBy('createdAt')
    .get();
  return docs.map(document => document.data());
}

export async function readAuditActions() {
  return (await readAuditLog()).map(entry => entry.action);
}
