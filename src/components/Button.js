import {ActivityIndicator, StyleSheet} from 'react-native';
import {applyOpacity, colors, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {color: colors.onPrimary, backgroundColor: colors.primary},
  secondary: {
    color: colors.primary,
    backgroundColor: applyOpacity(colors.primary, 0.12),
    borderColor: colors.primary,
    borderWidth: 1,
  },
  neutral: {color: colors.text, borderColor: colors.outline, borderWidth: 1},
  danger: {color: colors.onPrimary, backgroundColor: colors.error},
  disabled: {color: colors.textMuted, backgroundColor: colors.track},
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const {color, ...variantStyle} = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, style]}>
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="title"
        weight="bold"
        color={color}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: {flexShrink: 1},
});
