import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {colors, radii, sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** `options` is a list of `{value, label}`; `label` names the group for screen readers. */
export function SegmentedControl({label, options, value, onChange, style}) {
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrapping, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? colors.onPrimary : colors.textMuted}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  wrapping: {flexWrap: 'wrap'},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  pill: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sheet - spacing.xs,
  },
  selected: {backgroundColor: colors.primary},
});
