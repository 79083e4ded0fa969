/** A message id is unique only within its conversation, so flags are grouped by this path. */
export function getTargetPath({targetType, targetId, conversationId}) {
  const collectionPaths = {
    report: 'reports',
    message: `conversations/${conversationId}/messages`,
    user: 'users',
  };
  return `${collectionPaths[targetType]}/${targetId}`;
}
