import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {TextButton} from '../../components/TextButton';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useConfirm} from '../../hooks/useConfirm';
import {useIsSlow} from '../../hooks/useIsSlow';
import {selectSendAttemptId} from '../../store/chatSlice';
import {selectIsOnline} from '../../store/deviceSlice';
import {sendUnsentMessage} from '../../store/messageThunks';
import {removeUnsentMessage} from '../../store/outboxSlice';
import {colors, spacing} from '../../theme';
import {MessageBubble} from './MessageBubble';

/** A message that is being sent or has failed. A slow one can still arrive, so it cannot be deleted. */
export function UnsentMessage({message}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isOnline = useSelector(selectIsOnline);
  const attemptId = useSelector(state =>
    selectSendAttemptId(state, message.id),
  );
  const hasFailed = attemptId === undefined;
  const isSlow = useIsSlow(!hasFailed, attemptId);
  const sendingCaption = isSlow ? t('common.slow') : t('chat.message.sending');
  const caption = hasFailed ? t('chat.message.notDelivered') : sendingCaption;
  useAnnouncement(caption);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('chat.message.deleteTitle'),
      message: t('chat.message.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(removeUnsentMessage(message.id));
    }
  }

  return (
    <>
      <MessageBubble
        variant={hasFailed ? 'failed' : 'sent'}
        senderName={t('chat.message.you')}
        text={message.text}
        caption={caption}
      />
      {(hasFailed || isSlow) && (
        <View style={styles.actions}>
          {hasFailed && (
            <TextButton
              icon="delete-outline"
              label={t('common.delete')}
              color={colors.textMuted}
              onPress={confirmDeletion}
            />
          )}
          <TextButton
            icon="refresh"
            label={t('common.tryAgain')}
            isDisabled={!isOnline}
            onPress={() => dispatch(sendUnsentMessage(message))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
    maxWidth: '100%',
    marginTop: -spacing.sm,
  },
});
