import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {colors} from '../../theme';

export function EmptyThread({member}) {
  const {t} = useTranslation();

  if (member.isDeleted) {
    return (
      <EmptyState
        icon="account-off-outline"
        color={colors.textMuted}
        title={t('chat.thread.deletedTitle')}
        message={t('chat.thread.deletedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="hand-wave-outline"
      title={t('chat.thread.emptyTitle')}
      message={t('chat.thread.emptyMessage')}
    />
  );
}
