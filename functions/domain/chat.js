export const MAX_MESSAGE_LENGTH = 1000;

/** Both members derive the same id, so a pair has one conversation whoever writes first. */
export function getConversationId(firstUserId, secondUserId) {
  return [firstUserId, secondUserId].sort().join('_');
}

export function getMemberIds(conversationId) {
  return conversationId.split('_');
}

export function getOtherMemberId(conversationId, userId) {
  return getMemberIds(conversationId).find(memberId => memberId !== userId);
}
