import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BinCard} from '../../../components/BinCard';
import {OptionSheet} from '../../../components/OptionSheet';
import {QueryList} from '../../../components/QueryList';
import {TextButton} from '../../../components/TextButton';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useQueryState} from '../../../hooks/useQueryState';
import {
  useGetOrganisationBinCountQuery,
  useGetOrganisationBinsInfiniteQuery,
} from '../../../store/organisationBinsApi';
import {spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {useDistanceCaption} from '../useDistanceCaption';

export function BinList({orgId, onSelect}) {
  const {t} = useTranslation();
  const getDistanceCaption = useDistanceCaption();
  const [isInactiveOnly, setIsInactiveOnly] = useState(false);
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  const filter = {orgId, isInactiveOnly};
  const listQuery = usePagedQueryState(
    useGetOrganisationBinsInfiniteQuery(filter),
    {cacheKey: `organisationBins/${orgId}/${isInactiveOnly}`},
  );
  const countQuery = useQueryState(useGetOrganisationBinCountQuery(filter), {
    cacheKey: `organisationBinCount/${orgId}/${isInactiveOnly}`,
  });
  const refetch = () =>
    Promise.all([listQuery.refetch(), countQuery.refetch()]);

  return (
    <>
      {(isInactiveOnly || listQuery.data?.length > 0) && (
        <View style={styles.toolbar}>
          <AppText variant="title" style={styles.count}>
            {countQuery.data !== undefined &&
              t('map.counts.bins', {count: countQuery.data})}
          </AppText>
          <TextButton
            icon={isInactiveOnly ? 'filter' : 'filter-outline'}
            label={isInactiveOnly ? t('map.inactive') : t('map.filter.title')}
            onPress={() => setIsFilterVisible(true)}
          />
        </View>
      )}
      <QueryList
        query={{...listQuery, refetch}}
        skeletonShape="cards"
        emptyState={{
          icon: 'trash-can-outline',
          title: isInactiveOnly
            ? t('organisation.bins.noneInactive')
            : t('organisation.bins.emptyTitle'),
          message: !isInactiveOnly && t('organisation.intro.features.bins'),
        }}
        renderItem={({item}) => (
          <BinCard
            bin={item}
            caption={joinDetails(getDistanceCaption(item), item.note)}
            onPress={() => onSelect(item)}
          />
        )}
      />
      <OptionSheet
        isVisible={isFilterVisible}
        onDismiss={() => setIsFilterVisible(false)}
        title={t('map.filter.title')}
        options={[
          {value: false, label: t('map.filter.showAll')},
          {value: true, label: t('map.inactive')},
        ]}
        value={isInactiveOnly}
        onChange={setIsInactiveOnly}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
  },
  count: {flexGrow: 1},
});
