import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';

/** `fraction` runs from 0 to 1. Without a label, the bar is decorative. */
export function ProgressBar({fraction, color = colors.primary, label}) {
  const percent = Math.min(fraction, 1) * 100;
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      }
    : {'aria-hidden': true};

  return (
    <View {...accessibilityProps} style={styles.track}>
      {percent > 0 && (
        <View
          style={[styles.fill, {width: `${percent}%`, backgroundColor: color}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: radii.round, backgroundColor: colors.track},
  fill: {height: 6, minWidth: 6, borderRadius: radii.round},
});
