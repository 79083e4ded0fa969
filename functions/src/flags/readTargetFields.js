import {firestore} from '../core/firebase.js';
import {readExistingDocument} from '../core/readExistingDocument.js';
import {createFieldRefusal, createRefusal} from '../core/refusal.js';
import {assertPublished} from '../reports/reportAssertions.js';
import {readReportState} from '../reports/reportState.js';
import {getTargetPath} from './getTargetPath.js';

async function readReportFields(transaction, {targetId, reason}) {
  const {report, contributions} = await readReportState(transaction, targetId);
  assertPublished(report, targetId);
  const concernsCleaner = reason === 'notCleaned';
  if (concernsCleaner && report.status !== 'cleaned') {
    throw createFieldRefusal('reason', 'notCleaned needs a cleaned report');
  }
  // Contributions also identify a user who hides their name.
  const contribution = contributions.find(({isReporter, isCleaner}) =>
    concernsCleaner ? isCleaner : isReporter,
  );
  return {targetUserId: contribution?.userId ?? null};
}

async function readMessageFields(transaction, target, callerId) {
  const conversation = await transaction.get(
    firestore.doc(`conversations/${target.conversationId}`),
  );
  if (!conversation.get('memberIds')?.includes(callerId)) {
    throw createRefusal(
      'permission-denied',
      `The caller is not a member of ${conversation.ref.path}`,
    );
  }
  const message = await readExistingDocument(
    transaction,
    getTargetPath(target),
  );
  const {senderId, text} = message.data();
  if (senderId === callerId) {
    throw createFieldRefusal('targetId', 'the caller sent this message');
  }
  // Admins cannot read conversations, so the flag holds a copy of this one message.
  return {targetUserId: senderId, messageText: text};
}

async function readUserFields(transaction, target, callerId) {
  if (target.targetId === callerId) {
    throw createFieldRefusal(
      'targetId',
      'expected a user other than the caller',
    );
  }
  await readExistingDocument(transaction, getTargetPath(target));
  return {targetUserId: target.targetId};
}

const READERS = {
  report: readReportFields,
  message: readMessageFields,
  user: readUserFields,
};

/** Checks that callerId may flag the target of `input`, and returns the flag's fields about it. */
export function readTargetFields(transaction, input, callerId) {
  return READERS[input.targetType](transaction, input, callerId);
}
