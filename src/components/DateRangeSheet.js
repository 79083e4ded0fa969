import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useDateRangeText} from '../hooks/useDateRangeText';
import {useFormatters} from '../hooks/useFormatters';
import {colors} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {CalendarMonth} from './CalendarMonth';
import {IconButton} from './IconButton';
import {Sheet} from './Sheet';

function getMonthStart(date, monthOffset = 0) {
  return new Date(date.getFullYear(), date.getMonth() + monthOffset, 1);
}

function VisibleDateRangeSheet({
  title,
  value,
  onChange,
  onDismiss,
  minDate,
  maxDate,
  isStartLocked,
}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const [dateRange, setDateRange] = useState(value ?? {});
  const {startDate, endDate} = dateRange;
  const [month, setMonth] = useState(
    getMonthStart(endDate ? parseISO(endDate) : new Date()),
  );
  const rangeText = useDateRangeText(dateRange);
  const monthText = formatDate(month, {month: 'long', year: 'numeric'});
  const nextMonth = getMonthStart(month, 1);
  const promptText = startDate
    ? t('organisation.dates.pickEnd')
    : t('organisation.dates.pickStart');
  const statusText = endDate ? rangeText : promptText;
  useAnnouncement(statusText);
  useAnnouncement(monthText);

  function selectDay(dayId) {
    const isEndDate = isStartLocked || (!endDate && dayId >= startDate);
    setDateRange(isEndDate ? {startDate, endDate: dayId} : {startDate: dayId});
  }

  function confirmRange() {
    onDismiss();
    onChange({startDate, endDate: endDate ?? startDate});
  }

  return (
    <Sheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!startDate}
          onPress={confirmRange}
        />
      }>
      <AppText
        variant="label"
        color={endDate ? colors.primary : colors.textMuted}>
        {statusText}
      </AppText>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          label={t('organisation.dates.previousMonth')}
          isDisabled={Boolean(minDate) && month <= parseISO(minDate)}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <AppText variant="title" role="heading" isCentered style={styles.month}>
          {monthText}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('organisation.dates.nextMonth')}
          isDisabled={Boolean(maxDate) && nextMonth > parseISO(maxDate)}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <CalendarMonth
        month={month}
        dateRange={dateRange}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={selectDay}
      />
    </Sheet>
  );
}

/**
 * Picks `value`: null, or `{startDate, endDate}` as inclusive YYYY-MM-DD strings between the optional
 * minDate and maxDate. isStartLocked changes only endDate, and needs minDate >= startDate.
 */
export function DateRangeSheet({isVisible, ...sheetProps}) {
  // Unmounting discards a selection that was not confirmed.
  return isVisible ? <VisibleDateRangeSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  monthRow: {flexDirection: 'row', alignItems: 'center'},
  month: {flex: 1},
});
