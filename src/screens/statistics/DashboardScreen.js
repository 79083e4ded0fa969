import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useQueryState} from '../../hooks/useQueryState';
import {useGetDashboardQuery} from '../../store/statisticsApi';
import {LastSyncedCaption} from './LastSyncedCaption';
import {MonthlyCard} from './MonthlyCard';
import {OwnTotals} from './OwnTotals';
import {WorldwideCard} from './WorldwideCard';

export function DashboardScreen() {
  const {t} = useTranslation();
  const query = useQueryState(useGetDashboardQuery(), {cacheKey: 'dashboard'});

  return (
    <Screen title={t('common.menu.dashboard')}>
      <QueryView query={query} skeletonShape="panels">
        {({months, worldwide}) => (
          <ScrollContent onRefresh={query.refetch}>
            <OwnTotals />
            <MonthlyCard months={months} />
            <WorldwideCard {...worldwide} />
            <LastSyncedCaption query={query} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
