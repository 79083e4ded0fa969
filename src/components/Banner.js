import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {applyOpacity, colors, radii, sizes, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TextButton} from './TextButton';

// With less room for the text, the action wraps onto its own line.
const MIN_CONTENT_WIDTH = 220;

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
  const {fontScale} = useWindowDimensions();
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
        <View
          accessible
          role="alert"
          style={[styles.content, {flexBasis: MIN_CONTENT_WIDTH * fontScale}]}>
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
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
