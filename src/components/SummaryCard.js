import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {ChipRow} from './Chip';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

/** A pressable card with an icon. `children` are its chips, and chipsText reads them aloud. */
export function SummaryCard({
  icon,
  color,
  title,
  chipsText,
  caption,
  onPress,
  children,
}) {
  return (
    <Touchable
      label={joinDetails(title, chipsText, caption)}
      onPress={() => onPress()}
      style={styles.card}>
      <IconTile icon={icon} color={color} size={48} />
      <View style={styles.details}>
        <AppText variant="title">{title}</AppText>
        <ChipRow>{children}</ChipRow>
        {Boolean(caption) && (
          <AppText variant="caption" color={colors.textMuted} numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" size={20} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  details: {flex: 1, gap: spacing.xs},
});
