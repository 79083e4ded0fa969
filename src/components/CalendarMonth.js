import {getDayId} from '@tidypin/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {applyOpacity, colors, radii, sizes} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const DAYS_PER_WEEK = 7;

// Six rows fit every month, so the month buttons stay under the user's finger.
const CELL_COUNT = 6 * DAYS_PER_WEEK;

// 0 is Sunday. The other languages start the week on Monday.
const FIRST_WEEKDAYS = {pt: 0, ar: 6};

function getCells(month, firstWeekday, formatDate) {
  const year = month.getFullYear();
  const monthIndex = month.getMonth();
  const offset =
    (month.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({length: CELL_COUNT}, (_, index) => {
    const dayNumber = index - offset + 1;
    const date = new Date(year, monthIndex, dayNumber);
    return {
      date,
      dayId: getDayId(Date.UTC(year, monthIndex, dayNumber)),
      isInMonth: date.getMonth() === monthIndex,
      label: formatDate(date, {day: 'numeric', month: 'long', year: 'numeric'}),
    };
  });
}

/** The days of `month`, a Date on its first day. The other dates are YYYY-MM-DD strings. */
export function CalendarMonth({month, dateRange, minDate, maxDate, onSelect}) {
  const {i18n} = useTranslation();
  const {formatDate} = useFormatters();
  const {startDate, endDate} = dateRange;
  const cells = useMemo(
    () => getCells(month, FIRST_WEEKDAYS[i18n.language] ?? 1, formatDate),
    [month, i18n.language, formatDate],
  );

  function renderDay({date, dayId, isInMonth, label}) {
    if (!isInMonth) {
      return <View key={dayId} style={[styles.column, styles.day]} />;
    }
    const isEdge = dayId === startDate || dayId === endDate;
    const isInRange = dayId >= startDate && dayId <= endDate;
    const isDisabled = dayId < minDate || dayId > maxDate;
    const color = isDisabled ? colors.outline : colors.text;
    return (
      <Touchable
        key={dayId}
        label={label}
        aria-selected={isEdge || isInRange}
        isDisabled={isDisabled}
        onPress={() => onSelect(dayId)}
        style={[
          styles.column,
          styles.day,
          isInRange && styles.range,
          dayId === startDate && styles.rangeStart,
          dayId === endDate && styles.rangeEnd,
        ]}>
        <View style={[styles.disc, isEdge && styles.edge]}>
          <AppText
            variant="label"
            color={isEdge ? colors.onPrimary : color}
            isCentered
            maxFontSizeMultiplier={1.5}>
            {date.getDate()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {cells.slice(0, DAYS_PER_WEEK).map(({date}) => (
        <AppText
          key={date.getDay()}
          aria-hidden
          variant="caption"
          color={colors.textMuted}
          isCentered
          style={styles.column}>
          {formatDate(date, {weekday: 'narrow'})}
        </AppText>
      ))}
      {cells.map(renderDay)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 2},
  // Just under a seventh, so that rounding never wraps a week.
  column: {width: '14.28%'},
  day: {minWidth: 0, height: sizes.touchTarget},
  range: {backgroundColor: applyOpacity(colors.primary, 0.16)},
  rangeStart: {
    borderTopStartRadius: radii.sheet,
    borderBottomStartRadius: radii.sheet,
  },
  rangeEnd: {
    borderTopEndRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
  },
  disc: {flex: 1, justifyContent: 'center', borderRadius: radii.sheet},
  edge: {backgroundColor: colors.primary},
});
