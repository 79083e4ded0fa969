import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconTile} from './IconTile';

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const {t} = useTranslation();
  useAnnouncement(title);

  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('common.dismiss')}
      contentContainerStyle={styles.dialog}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        contentContainerStyle={styles.content}>
        {icon && (
          <IconTile
            icon={icon}
            size={48}
            color={isDestructive ? colors.error : colors.primary}
          />
        )}
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color={colors.textMuted}>{message}</AppText>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    margin: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: {padding: spacing.xl, gap: spacing.md},
  actions: {marginTop: spacing.sm, gap: spacing.sm},
});
