import {StyleSheet, View} from 'react-native';
import {applyOpacity, colors, radii, sizes} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** A cell of CalendarMonth. Discs mark both ends of dateRange, and a band joins their centres. */
export function CalendarDay({
  day: {date, dayId, label},
  dateRange: {startDate, endDate},
  isDisabled,
  onPress,
}) {
  const isEdge = dayId === startDate || dayId === endDate;
  const isInRange = dayId >= startDate && dayId <= endDate;
  const color = isDisabled ? colors.outline : colors.text;

  return (
    <Touchable
      label={label}
      aria-selected={isEdge || isInRange}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.cell}>
      {isInRange && (
        <View
          style={[
            styles.band,
            dayId === startDate && styles.bandStart,
            dayId === endDate && styles.bandEnd,
          ]}
        />
      )}
      <View style={[styles.disc, isEdge && styles.edge]}>
        <AppText
          variant="label"
          color={isEdge ? colors.onPrimary : color}
          isCentered>
          {date.getDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, minWidth: 0, alignItems: 'center'},
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    backgroundColor: applyOpacity(colors.primary, 0.16),
  },
  bandStart: {start: '50%'},
  bandEnd: {end: '50%'},
  disc: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  edge: {backgroundColor: colors.primary},
});
