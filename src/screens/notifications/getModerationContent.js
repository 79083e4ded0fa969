/** Returns the `{title, body}` that tell an author what a moderator did, and why. */
export function getModerationContent(t, {action, reason}) {
  return {
    title: t(`admin.notices.${action}`),
    body: reason
      ? t('admin.noticeReason', {reason: t(`admin.reasons.${reason}`)})
      : '',
  };
}
