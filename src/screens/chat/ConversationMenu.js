import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components/ActionSheet';
import {ReportAbuseSheet} from '../../components/ReportAbuseSheet';

/** `target` is the `{targetType, targetId}` of the member or of one of their messages; null hides the menu. */
export function ConversationMenu({
  target,
  onDismiss,
  conversationId,
  member,
  blocking,
}) {
  const {t} = useTranslation();
  const [abuseTarget, setAbuseTarget] = useState(null);

  const flagItem = {
    label: t('chat.thread.reportAbuse'),
    icon: 'flag-outline',
    onPress: () => setAbuseTarget(target),
  };
  const blockItem = {
    label: t('chat.block.block'),
    icon: 'cancel',
    isDestructive: true,
    onPress: blocking.confirmBlock,
  };
  const unblockItem = {
    label: t('chat.block.unblock'),
    icon: 'account-check-outline',
    onPress: blocking.unblockAction.run,
  };

  return (
    <>
      <ActionSheet
        isVisible={target !== null}
        onDismiss={onDismiss}
        title={
          target?.targetType === 'message'
            ? t('chat.message.menuTitle', {name: member.name})
            : member.name
        }
        actions={[flagItem, blocking.isBlocked ? unblockItem : blockItem]}
      />
      <ReportAbuseSheet
        isVisible={abuseTarget !== null}
        onDismiss={() => setAbuseTarget(null)}
        conversationId={conversationId}
        {...abuseTarget}
      />
    </>
  );
}
