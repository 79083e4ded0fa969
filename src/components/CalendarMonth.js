import {getDayId} from '@tidypin/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {colors, sizes} from '../theme';
import {AppText} from './AppText';
import {CalendarDay} from './CalendarDay';

const DAYS_PER_WEEK = 7;

// Six rows fit every month, so the month buttons stay under the user's finger.
const WEEK_COUNT = 6;

// 0 is Sunday. The other languages start the week on Monday.
const FIRST_WEEKDAYS = {pt: 0, ar: 6};

function getWeeks(month, firstWeekday, formatDate) {
  const year = month.getFullYear();
  const monthIndex = month.getMonth();
  const offset =
    (month.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;

  function createDay(dayNumber) {
    const date = new Date(year, monthIndex, dayNumber);
    return {
      date,
      dayId: getDayId(Date.UTC(year, monthIndex, dayNumber)),
      isInMonth: date.getMonth() === monthIndex,
      label: formatDate(date, {day: 'numeric', month: 'long', year: 'numeric'}),
    };
  }

  return Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) =>
      createDay(weekIndex * DAYS_PER_WEEK + dayIndex - offset + 1),
    ),
  );
}

/** The days of `month`, a Date on its first day. The other dates are YYYY-MM-DD strings. */
export function CalendarMonth({month, dateRange, minDate, maxDate, onSelect}) {
  const {i18n} = useTranslation();
  const {formatDate} = useFormatters();
  const {width} = useWindowDimensions();
  const weeks = useMemo(
    () => getWeeks(month, FIRST_WEEKDAYS[i18n.language] ?? 1, formatDate),
    [month, i18n.language, formatDate],
  );
  // On a narrow screen, the grid extends into the gutters to widen its touch targets.
  const minWidth = Math.min(DAYS_PER_WEEK * sizes.touchTarget, width);

  const renderDay = day =>
    day.isInMonth ? (
      <CalendarDay
        key={day.dayId}
        day={day}
        dateRange={dateRange}
        isDisabled={day.dayId < minDate || day.dayId > maxDate}
        onPress={() => onSelect(day.dayId)}
      />
    ) : (
      <View key={day.dayId} style={styles.column} />
    );

  return (
    <View style={[styles.grid, {minWidth}]}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map(({date}) => (
          <AppText
            key={date.getDay()}
            variant="caption"
            color={colors.textMuted}
            isCentered
            style={styles.column}>
            {formatDate(date, {weekday: 'narrow'})}
          </AppText>
        ))}
      </View>
      {weeks.map(days => (
        <View key={days[0].dayId} style={styles.week}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {width: '100%', alignSelf: 'center', gap: 2},
  weekdays: {flexDirection: 'row'},
  week: {flexDirection: 'row', height: sizes.touchTarget},
  column: {flex: 1},
});
