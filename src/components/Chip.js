import {StyleSheet, View} from 'react-native';
import {applyOpacity, colors, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** A label that cannot be pressed: tinted for a category, outlined for a status. */
export function Chip({label, icon, color = colors.textMuted, isOutlined}) {
  const colorStyle = isOutlined
    ? {borderColor: applyOpacity(color, 0.55)}
    : {backgroundColor: applyOpacity(color, 0.12)};

  return (
    <View style={[styles.chip, colorStyle]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChipRow({children, style}) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
});
