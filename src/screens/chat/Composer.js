import {MAX_MESSAGE_LENGTH} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet, TextInput, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {selectIsOnline} from '../../store/deviceSlice';
import {sendMessageDraft} from '../../store/messageThunks';
import {selectMessageDraft, setMessageDraft} from '../../store/outboxSlice';
import {
  colors,
  getFontStyle,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textVariants,
} from '../../theme';
import {ReportLinkCard} from './ReportLinkCard';

export function Composer({
  conversationId,
  attachedReportId,
  onDetachReport,
  onSend,
}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const draft = useSelector(state => selectMessageDraft(state, conversationId));
  const canSend = isOnline && draft.trim() !== '';

  function sendDraft() {
    dispatch(sendMessageDraft({conversationId, reportId: attachedReportId}));
    onSend();
  }

  return (
    <>
      {Boolean(attachedReportId) && (
        <ReportLinkCard
          reportId={attachedReportId}
          end={
            <IconButton
              icon="close"
              label={t('chat.link.remove')}
              color={colors.textMuted}
              onPress={onDetachReport}
            />
          }
          style={styles.attachment}
        />
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          value={draft}
          onChangeText={text =>
            dispatch(setMessageDraft({conversationId, text}))
          }
          multiline
          maxLength={MAX_MESSAGE_LENGTH}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            getFontStyle('regular', i18n.language),
            I18nManager.isRTL && styles.rightToLeft,
          ]}
        />
        <IconButton
          icon="send"
          label={t('chat.composer.send')}
          color={colors.onPrimary}
          isDisabled={!canSend}
          onPress={sendDraft}
          style={canSend ? styles.enabledButton : styles.disabledButton}
        />
      </View>
      <View style={styles.counter}>
        {draft !== '' && (
          <AppText
            variant="caption"
            color={
              draft.length < MAX_MESSAGE_LENGTH
                ? colors.textMuted
                : colors.warning
            }>
            {t('common.fraction', {
              value: draft.length,
              total: MAX_MESSAGE_LENGTH,
            })}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  attachment: {marginBottom: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 110,
    paddingHorizontal: 18,
    paddingTop: 13,
    paddingBottom: 13,
    borderRadius: radii.sheet,
    fontSize: textVariants.input.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  rightToLeft: {textAlign: 'right'},
  enabledButton: {backgroundColor: colors.primary},
  disabledButton: {backgroundColor: colors.surface},
  // The height is reserved, so that the first character does not move the composer.
  counter: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: 20,
    marginEnd: sizes.touchTarget + spacing.xl,
  },
});
