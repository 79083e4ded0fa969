import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {ActionBanner} from '../../components/ActionBanner';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {selectIsSuspended} from '../../store/selectIsSuspended';
import {spacing} from '../../theme';
import {Composer} from './Composer';
import {ConversationFooter} from './ConversationFooter';
import {ConversationHeader} from './ConversationHeader';
import {ConversationMenu} from './ConversationMenu';
import {EmptyThread} from './EmptyThread';
import {MessageList} from './MessageList';
import {useBlocking} from './useBlocking';
import {useMarkAsRead} from './useMarkAsRead';
import {useMember} from './useMember';
import {useMessages} from './useMessages';

export function Conversation({
  conversationId,
  memberId,
  attachedReportId,
  onDetachReport,
}) {
  const {t} = useTranslation();
  const member = useMember(memberId);
  const blocking = useBlocking(member);
  const {query, olderPageAction} = useMessages(conversationId);
  // Each menu item is a write, which the server refuses from a suspended user.
  const hasMenu = !useSelector(selectIsSuspended);
  const [menuTarget, setMenuTarget] = useState(null);
  const listRef = useRef(null);
  useMarkAsRead(conversationId, query.data !== undefined);

  function openMenu(targetType, targetId, text) {
    Keyboard.dismiss();
    setMenuTarget({targetType, targetId, text});
  }

  function handleSend() {
    onDetachReport();
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <Screen
      header={
        <ConversationHeader
          member={member}
          onOpenMenu={hasMenu ? () => openMenu('user', memberId) : null}
        />
      }>
      <ActionBanner action={blocking.blockAction} style={styles.banner} />
      <ActionBanner action={blocking.unblockAction} style={styles.banner} />
      <QueryView
        query={{...query, offlineMessage: t('chat.offline')}}
        offlineTitle={t('chat.offline')}
        skeletonShape="bubbles">
        {messages =>
          messages.length === 0 ? (
            <EmptyThread member={member} isBlocked={blocking.isBlocked} />
          ) : (
            <MessageList
              ref={listRef}
              messages={messages}
              member={member}
              olderPageAction={olderPageAction}
              onOpenMenu={
                hasMenu ? ({id, text}) => openMenu('message', id, text) : null
              }
            />
          )
        }
      </QueryView>
      {!member.isDeleted && (
        <ConversationFooter member={member} blocking={blocking}>
          <Composer
            conversationId={conversationId}
            attachedReportId={attachedReportId}
            onDetachReport={onDetachReport}
            onSend={handleSend}
          />
        </ConversationFooter>
      )}
      <ConversationMenu
        target={menuTarget}
        onDismiss={() => setMenuTarget(null)}
        conversationId={conversationId}
        member={member}
        blocking={blocking}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
