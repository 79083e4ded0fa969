import {ScrollView, StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useBottomInset} from '../hooks/useBottomInset';
import {applyOpacity, colors, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';

/** Fills a screen that has no content: an empty list, an error, or offline with no cache. */
export function EmptyState({
  icon,
  color = colors.primary,
  title,
  message,
  actionLabel,
  onAction,
  refreshControl,
}) {
  const bottomInset = useBottomInset();
  const haloStyle = [styles.halo, {backgroundColor: applyOpacity(color, 0.09)}];
  useAnnouncement(title);

  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottomInset + spacing.xl},
      ]}>
      <View style={haloStyle}>
        <View style={[haloStyle, styles.innerHalo]}>
          <Icon name={icon} size={48} color={color} />
        </View>
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color={colors.textMuted} isCentered>
          {message}
        </AppText>
      )}
      {onAction && (
        <Button
          variant="secondary"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  halo: {padding: 18, borderRadius: radii.round},
  innerHalo: {padding: 28},
  action: {marginTop: spacing.sm, minWidth: 180},
});
