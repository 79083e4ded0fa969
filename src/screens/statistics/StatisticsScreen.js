import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PullToRefresh} from '../../components/PullToRefresh';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useQueryState} from '../../hooks/useQueryState';
import {useGetGlobalCountsQuery} from '../../store/statisticsApi';
import {CategoryCard} from './CategoryCard';
import {CountryCard} from './CountryCard';
import {LastSyncedCaption} from './LastSyncedCaption';

export function StatisticsScreen() {
  const {t} = useTranslation();
  const query = useQueryState(useGetGlobalCountsQuery(), {
    cacheKey: 'statistics',
  });

  return (
    <Screen title={t('common.menu.statistics')}>
      <QueryView query={query} skeletonShape="panels">
        {({registeredCount, categories, countries}) =>
          registeredCount === 0 ? (
            <EmptyState
              icon="chart-donut"
              title={t('statistics.emptyTitle')}
              message={t('statistics.emptyMessage')}
              refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <CategoryCard
                reportCount={registeredCount}
                categoryCounts={categories}
              />
              <CountryCard countryCounts={countries} />
              <LastSyncedCaption query={query} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
