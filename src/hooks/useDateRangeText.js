import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';

/** Words `{startDate, endDate}` as "9 Dec 2026 – 8 Jan 2027", or returns '' without a startDate. */
export function useDateRangeText(dateRange) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {startDate, endDate} = dateRange ?? {};

  if (!startDate) {
    return '';
  }
  // parseISO returns local midnight; `new Date` would show the previous day west of Greenwich.
  const start = formatDate(parseISO(startDate));
  return endDate && endDate !== startDate
    ? t('organisation.dates.range', {start, end: formatDate(parseISO(endDate))})
    : start;
}
