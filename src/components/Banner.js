import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {applyOpacity, colors, radii, sizes, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TextButton} from './TextButton';

const TONES = {
  info: {
    color: colors.textMuted,
    actionColor: colors.heading,
    icon: 'information-outline',
  },
  success: {color: colors.primary, icon: 'check-circle-outline'},
  warning: {color: colors.warning, icon: 'alert-outline'},
  error: {color: colors.error, icon: 'alert-circle-outline'},
};

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const {color, actionColor = color, icon: defaultIcon} = TONES[tone];
  useAnnouncement(joinDetails(title, message));

  return (
    <View style={[styles.base, style]}>
      <View
        style={[
          styles.banner,
          {
            borderColor: applyOpacity(color, 0.45),
            backgroundColor: applyOpacity(color, 0.12),
          },
        ]}>
        <View accessible role="alert" style={styles.content}>
          <Icon name={icon ?? defaultIcon} size={20} color={color} />
          <View style={styles.texts}>
            {Boolean(title) && <AppText variant="label">{title}</AppText>}
            {Boolean(message) && <AppText>{message}</AppText>}
          </View>
        </View>
        {onAction && (
          <TextButton
            label={actionLabel}
            color={actionColor}
            onPress={onAction}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An opaque base keeps the tint readable above a map.
  base: {borderRadius: radii.card, backgroundColor: colors.background},
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  // Below this basis, the action wraps onto its own line.
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
