import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

/** A label and its figure above a bar. `prefix` is a rank; pass '' to keep its column empty. */
export function BarRow({prefix, label, valueText, fraction, color}) {
  return (
    <View
      accessible
      aria-label={joinDetails(prefix, label, valueText)}
      style={styles.container}>
      <View style={styles.texts}>
        {prefix !== undefined && (
          <AppText color={colors.textMuted} style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="label">{valueText}</AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  texts: {flexDirection: 'row', gap: spacing.sm},
  prefix: {minWidth: 16},
  label: {flex: 1},
});
