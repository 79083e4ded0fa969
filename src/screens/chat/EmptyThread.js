import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {selectIsSuspended} from '../../store/selectIsSuspended';
import {colors} from '../../theme';

export function EmptyThread({member, isBlocked}) {
  const {t} = useTranslation();
  const isSuspended = useSelector(selectIsSuspended);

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
  if (isBlocked || isSuspended) {
    return (
      <EmptyState
        icon="chat-outline"
        color={colors.textMuted}
        title={t('chat.thread.noMessages')}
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
