import {deleteMessage} from '../../chat/deleteMessage.js';
import {firestore} from '../../core/firebase.js';
import {getTargetPath} from '../../flags/getTargetPath.js';
import {removeReportById} from '../../reports/removeReportById.js';
import {stripReportContent} from '../../reports/stripReportContent.js';
import {sendModerationNotice} from '../sendModerationNotice.js';

const REMOVERS = {
  messageDeleted: ({conversationId, targetId, addWrites}) =>
    deleteMessage({conversationId, messageId: targetId, addWrites}),
  reportRemoved: ({targetId, now, addWrites}) =>
    removeReportById({reportId: targetId, now, addWrites}),
  reportStripped: ({targetId, addWrites}) =>
    stripReportContent({reportId: targetId, addWrites}),
};

/** Returns the key of REMOVERS for the stored `content`, or null if nothing is left to remove. */
function selectAction(targetType, content) {
  if (!content) {
    return null;
  }
  if (targetType === 'message') {
    return 'messageDeleted';
  }
  if (content.status === 'uncleaned') {
    return 'reportRemoved';
  }
  const {photoUrls = [], cleanPhotoUrl, comment} = content;
  return photoUrls.length > 0 || cleanPhotoUrl || comment
    ? 'reportStripped'
    : null;
}

/** Returns the target's latest logged removal, or undefined if no admin removed it. */
async function readLoggedRemoval({targetType, targetId}) {
  const {docs} = await firestore
    .collection('auditLog')
    .where('targetId', '==', targetId)
    .get();
  const [entry] = docs
    .map(document => document.data())
    .filter(
      ({action, details}) =>
        action in REMOVERS && details.targetType === targetType,
    )
    .sort(
      (first, second) =>
        second.createdAt.toMillis() - first.createdAt.toMillis(),
    );
  return entry;
}

/** Removes a report's or message's content, notifies its contributors, and returns whether it had any. */
export async function removeContent({
  input,
  authorId,
  cleanerId,
  now,
  logAction,
}) {
  const {targetType, targetId, reason} = input;
  const snapshot = await firestore.doc(getTargetPath(input)).get();
  const action = selectAction(targetType, snapshot.data());
  if (action) {
    await REMOVERS[action]({
      ...input,
      now,
      addWrites: transaction =>
        logAction(transaction, {
          action,
          targetId,
          targetUserId: (reason === 'notCleaned' && cleanerId) || authorId,
          details: {targetType, reason},
        }),
    });
  }

  // Notices derive from the audit entry, so a retry sends those of a call that failed after its commit.
  const entry = await readLoggedRemoval(input);
  const userIds = entry ? [authorId ?? entry.targetUserId, cleanerId] : [];
  for (const userId of new Set(userIds.filter(Boolean))) {
    await sendModerationNotice({
      userId,
      targetId,
      action: entry.action,
      reason: entry.details.reason,
      decidedAt: entry.createdAt.toDate(),
    });
  }
  return action !== null;
}
