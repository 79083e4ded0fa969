import {StyleSheet} from 'react-native';
import {colors, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function TextButton({
  label,
  icon,
  color = colors.primary,
  role,
  isDisabled,
  onPress,
  style,
}) {
  const contentColor = isDisabled ? colors.textMuted : color;
  return (
    <Touchable
      role={role}
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      {icon && <Icon name={icon} size={20} color={contentColor} />}
      <AppText variant="label" color={contentColor} style={styles.label}>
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
    gap: spacing.xs + 2,
    maxWidth: '100%',
  },
  label: {flexShrink: 1},
});
