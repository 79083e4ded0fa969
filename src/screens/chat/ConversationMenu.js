import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components/ActionSheet';
import {AppText} from '../../components/AppText';
import {ReportAbuseSheet} from '../../components/ReportAbuseSheet';
import {colors} from '../../theme';

/** `target` is `{targetType, targetId}` for the member, with `text` for a message; null hides the menu. */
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
    onPress: () =>
      setAbuseTarget({
        targetType: target.targetType,
        targetId: target.targetId,
      }),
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
        actions={[flagItem, blocking.isBlocked ? unblockItem : blockItem]}>
        {/* A press on a received bubble opens this menu, so its text can be copied only here. */}
        {target?.targetType === 'message' && (
          <AppText selectable color={colors.textMuted}>
            {target.text}
          </AppText>
        )}
      </ActionSheet>
      <ReportAbuseSheet
        isVisible={abuseTarget !== null}
        onDismiss={() => setAbuseTarget(null)}
        conversationId={conversationId}
        {...abuseTarget}
      />
    </>
  );
}
