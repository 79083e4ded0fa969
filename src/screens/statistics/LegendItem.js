import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

/** spokenDetail is for screen readers only. */
export function LegendItem({color, label, valueText, spokenDetail}) {
  return (
    <View
      accessible
      aria-label={joinDetails(label, valueText, spokenDetail)}
      style={styles.item}>
      <View style={[styles.swatch, {backgroundColor: color}]} />
      <AppText variant="caption" color={colors.textMuted} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" weight="semibold">
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  swatch: {width: 8, height: 8, borderRadius: radii.round},
  label: {flexGrow: 1, flexShrink: 1},
});
