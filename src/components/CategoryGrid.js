import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCategories} from '../hooks/useCategories';
import {colors, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

const MIN_TWO_COLUMN_WIDTH = 340;

/** Tick boxes for categories. `value` is the list of ticked ids; an archived one shows only if ticked. */
export function CategoryGrid({value, onChange}) {
  const {categories} = useCategories();
  const {width, fontScale} = useWindowDimensions();
  const cellStyle =
    width / fontScale < MIN_TWO_COLUMN_WIDTH
      ? styles.fullCell
      : styles.halfCell;
  const visibleCategories = categories.filter(
    ({id, isArchived}) => !isArchived || value.includes(id),
  );

  return (
    <View style={styles.grid}>
      {visibleCategories.map(({id, label, icon, color}) => {
        const isSelected = value.includes(id);
        return (
          <View key={id} style={cellStyle}>
            <Touchable
              role="checkbox"
              label={label}
              aria-checked={isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? value.filter(otherId => otherId !== id)
                    : [...value, id],
                )
              }
              style={[styles.tile, isSelected && {borderColor: color}]}>
              <IconTile icon={icon} color={color} isFilled={isSelected} />
              <AppText variant="label" style={styles.label}>
                {label}
              </AppText>
              <View style={styles.tick}>
                {isSelected && (
                  <Icon name="check-circle" size={18} color={color} />
                )}
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  halfCell: {width: '50%', padding: spacing.xs},
  fullCell: {width: '100%', padding: spacing.xs},
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  label: {flex: 1},
  tick: {position: 'absolute', top: 6, end: 6},
});
