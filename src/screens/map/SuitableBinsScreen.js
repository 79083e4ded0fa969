import {useTranslation} from 'react-i18next';
import {BinCard} from '../../components/BinCard';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedQueryState} from '../../hooks/usePagedQueryState';
import {useGetNearestInfiniteQuery} from '../../store/mapApi';
import {joinDetails} from '../../utils/joinDetails';
import {
  getMatchingCategoryIds,
  getSuitableBinSearch,
  MAX_BIN_DISTANCE_METERS,
} from './detail/suitableBins';

export function SuitableBinsScreen({navigation, route}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {report} = route.params;
  const query = usePagedQueryState(
    useGetNearestInfiniteQuery(getSuitableBinSearch(report)),
    {cacheKey: `suitableBins/${report.id}`},
  );

  function renderBin({item: bin}) {
    const distance = formatDistance(bin.distanceMeters);
    return (
      <BinCard
        bin={bin}
        categoryIds={getMatchingCategoryIds(bin, report)}
        caption={joinDetails(t('map.bins.distance', {distance}), bin.note)}
        onPress={() => navigation.navigate('BinDetail', {binId: bin.id})}
      />
    );
  }

  return (
    <Screen title={t('map.bins.nearest')}>
      <QueryList
        query={query}
        skeletonShape="cards"
        emptyState={{
          icon: 'trash-can-outline',
          title: t('map.bins.none', {
            distance: formatDistance(MAX_BIN_DISTANCE_METERS),
          }),
          message: t('map.bins.noneHelp'),
          actionLabel: t('map.bins.backToReport'),
          onAction: navigation.goBack,
        }}
        renderItem={renderBin}
      />
    </Screen>
  );
}
