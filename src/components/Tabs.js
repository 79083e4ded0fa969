import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, spacing} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** `options` is a list of `{value, label}`. The row scrolls if the labels do not fit. */
export function Tabs({options, value, onChange}) {
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? colors.primary : colors.textMuted}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  content: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 72,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: colors.primary},
});
