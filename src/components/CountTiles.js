import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {colors, radii, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';

/** A row of large figures. `tiles` is a list of `{label, count, color}`. */
export function CountTiles({tiles}) {
  const {formatNumber} = useFormatters();

  return (
    <View style={styles.row}>
      {tiles.map(({label, count, color}) => (
        <View
          key={label}
          accessible
          aria-label={joinDetails(label, formatNumber(count))}
          style={styles.tile}>
          <AppText variant="display" color={color}>
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
