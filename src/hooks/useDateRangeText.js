import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';

const NO_BREAK_SPACE = '\u00A0';

/** Formats `{startDate, endDate}` as "9 Dec 2026 – 8 Jan 2027", or returns '' without a startDate. */
export function useDateRangeText(dateRange) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {startDate, endDate} = dateRange ?? {};

  if (!startDate) {
    return '';
  }
  // parseISO returns local midnight; `new Date` would show the previous day west of Greenwich.
  const formatDayId = dayId =>
    formatDate(parseISO(dayId)).replaceAll(' ', NO_BREAK_SPACE);
  const start = formatDayId(startDate);
  return endDate && endDate !== startDate
    ? t('organisation.dates.range', {start, end: formatDayId(endDate)})
    : start;
}
