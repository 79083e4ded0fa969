/** Returns `{value, title, description}` for each action of moderateTarget that applies to a target. */
export function getActionOptions(t, targetType, reportStatus) {
  const createSuspension = (value, title) => ({
    value,
    title,
    description: t('admin.moderation.suspendHelp'),
  });
  const createRemoval = (title, description) => ({
    value: 'removeContent',
    title,
    description,
  });
  const authorSuspension = createSuspension(
    'suspendAuthor',
    t('admin.moderation.suspendAuthor'),
  );

  if (targetType === 'user') {
    return [createSuspension('suspendAuthor', t('admin.users.suspend'))];
  }
  if (targetType === 'message') {
    return [
      createRemoval(
        t('admin.moderation.deleteMessage'),
        t('admin.moderation.deleteMessageHelp'),
      ),
      authorSuspension,
    ];
  }
  if (reportStatus === 'uncleaned') {
    return [
      createRemoval(
        t('admin.moderation.removeReport'),
        t('admin.moderation.removeReportHelp'),
      ),
      authorSuspension,
    ];
  }
  if (reportStatus === 'cleaned') {
    return [
      createRemoval(
        t('admin.moderation.stripReport'),
        t('admin.moderation.stripReportHelp'),
      ),
      authorSuspension,
      createSuspension('suspendCleaner', t('admin.moderation.suspendCleaner')),
    ];
  }
  return [authorSuspension];
}
