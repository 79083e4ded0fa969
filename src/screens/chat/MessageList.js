import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import {ActionBanner} from '../../components/ActionBanner';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/TextButton';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {MessageBubble} from './MessageBubble';
import {ReportLinkCard} from './ReportLinkCard';
import {UnsentMessage} from './UnsentMessage';

// A new message scrolls into view only if the user is near the end of the thread.
const SCROLL_ANCHORING = {minIndexForVisible: 0, autoscrollToTopThreshold: 120};

function OlderPageButton({action}) {
  const {t} = useTranslation();
  return (
    <View>
      <ActionBanner action={action} />
      {action.isPending ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      ) : (
        <TextButton label={t('chat.thread.showOlder')} onPress={action.run} />
      )}
    </View>
  );
}

/** The list is inverted, so the newest message stays above the composer when the keyboard opens. */
export function MessageList({
  ref,
  messages,
  member,
  olderPageAction,
  onOpenMenu,
}) {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatters();
  const [latestMessage] = messages;
  useAnnouncement(
    latestMessage.senderId === member.id &&
      joinDetails(member.name, latestMessage.text),
  );

  function renderMessage({item: message, index}) {
    const olderMessage = messages[index + 1];
    const startsDay =
      !olderMessage || !isSameDay(olderMessage.sentAt, message.sentAt);
    const isOwn = message.senderId !== member.id;

    return (
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {startsDay && (
          <AppText
            variant="caption"
            role="heading"
            color={colors.textMuted}
            style={styles.day}>
            {formatDay(message.sentAt)}
          </AppText>
        )}
        {message.reportId && (
          <ReportLinkCard reportId={message.reportId} style={styles.card} />
        )}
        {message.isUnsent ? (
          <UnsentMessage message={message} />
        ) : (
          <MessageBubble
            variant={isOwn ? 'sent' : 'received'}
            senderName={isOwn ? t('chat.message.you') : member.name}
            text={message.text}
            caption={formatTime(message.sentAt)}
            onPress={onOpenMenu && !isOwn ? () => onOpenMenu(message) : null}
          />
        )}
      </View>
    );
  }

  function handleEndReached() {
    // After a failure, only the button tries again.
    if (olderPageAction && !olderPageAction.error) {
      olderPageAction.run();
    }
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={renderMessage}
      initialNumToRender={15}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.3}
      ListFooterComponent={
        olderPageAction && <OlderPageButton action={olderPageAction} />
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  row: {alignItems: 'flex-start', gap: spacing.sm, paddingVertical: spacing.xs},
  ownRow: {alignItems: 'flex-end'},
  day: {alignSelf: 'center', marginTop: spacing.sm},
  card: {width: '86%'},
  spinner: {height: sizes.touchTarget},
});
