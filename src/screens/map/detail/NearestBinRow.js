import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {useCategoryText} from '../../../hooks/useCategoryText';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useGetNearestInfiniteQuery} from '../../../store/mapApi';
import {
  getMatchingCategoryIds,
  getSuitableBinSearch,
  MAX_BIN_DISTANCE_METERS,
} from './suitableBins';

export function NearestBinRow({report}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance, formatList} = useFormatters();
  const {data: bins, hasNextPage} = usePagedQueryState(
    useGetNearestInfiniteQuery(getSuitableBinSearch(report)),
  );
  const bin = bins?.[0];
  const categoryText = useCategoryText(
    bin ? getMatchingCategoryIds(bin, report) : [],
  );

  function getDescription() {
    if (bin) {
      const distance = formatDistance(bin.distanceMeters);
      return formatList([categoryText, t('map.bins.distance', {distance})]);
    }
    const distance = formatDistance(MAX_BIN_DISTANCE_METERS);
    return bins && !hasNextPage
      ? t('map.bins.none', {distance})
      : t('map.bins.range', {distance});
  }

  return (
    <ListRow
      icon="trash-can-outline"
      title={t('map.bins.nearest')}
      description={getDescription()}
      onPress={() => navigation.navigate('SuitableBins', {report})}
    />
  );
}
