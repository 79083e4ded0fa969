import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks/useFormatters';
import {MAX_RANGE_COUNT} from '../../../services/firebase/geoIndex';
import {estimateMatchCount} from '../../../utils/geoSearch/summaries';

const ESTIMATE_DIGIT_COUNT = 2;

/** Words the number of reports in a useNearbyLayer, which is an estimate while it has cells. */
export function useCountTitle({search, summary, isKnown}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();

  if (!isKnown) {
    return t('map.title');
  }
  const distance = formatDistance(search.radiusMeters);
  const count = estimateMatchCount(summary);
  if (summary.cells.length === 0) {
    return t('map.total.exact', {total: count, distance});
  }
  const total = Number(count.toPrecision(ESTIMATE_DIGIT_COUNT));
  return summary.cells.some(cell => cell.count === MAX_RANGE_COUNT)
    ? t('map.total.minimum', {total, distance})
    : t('map.total.estimate', {total, distance});
}
