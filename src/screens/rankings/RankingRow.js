import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {GradientFill} from '../../components/GradientFill';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {colors, spacing} from '../../theme';
import {useEntryDisplay} from './useEntryDisplay';

const UNRANKED_MARK = '–';

export function RankingRow({entry, hint, isShaded}) {
  const {formatNumber} = useFormatters();
  const isLargeText = useIsLargeText();
  const {isOwn, name, Container, containerProps} = useEntryDisplay(entry, hint);

  return (
    <Container
      {...containerProps}
      style={[styles.row, isShaded && styles.shaded]}>
      {isOwn && <GradientFill color={colors.primary} opacity={0.22} />}
      <AppText
        weight={isOwn ? 'semibold' : 'regular'}
        color={isOwn ? colors.primary : colors.textMuted}
        style={styles.rank}>
        {entry.rank ? formatNumber(entry.rank) : UNRANKED_MARK}
      </AppText>
      {!isLargeText && (
        <Avatar
          name={entry.displayName}
          size={34}
          color={isOwn ? colors.primary : colors.text}
        />
      )}
      <View style={styles.texts}>
        <AppText weight={isOwn ? 'semibold' : 'regular'} numberOfLines={1}>
          {name}
        </AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color={colors.textMuted}>
            {hint}
          </AppText>
        )}
      </View>
      <AppText variant="label">{formatNumber(entry.points)}</AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
  },
  shaded: {backgroundColor: colors.surface},
  rank: {minWidth: 24},
  texts: {flex: 1},
});
