import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {colors, radii, spacing} from '../../theme';

export function PhotoSourceTile({
  icon,
  iconSize,
  label,
  isDisabled,
  onPress,
  style,
}) {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, style]}>
      <Icon
        name={icon}
        size={iconSize}
        color={isDisabled ? colors.outline : colors.primary}
      />
      <AppText variant="label" isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  label: {flexShrink: 1},
});
