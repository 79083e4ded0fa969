import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {ChipRow} from './Chip';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {PressableCard} from './PressableCard';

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
    <PressableCard
      label={joinDetails(title, chipsText, caption)}
      onPress={onPress}>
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
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  details: {flex: 1, gap: spacing.xs},
});
