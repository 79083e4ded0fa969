import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StatTiles} from '../../components/StatTiles';
import {useQueryState} from '../../hooks/useQueryState';
import {selectProfile} from '../../store/sessionSlice';
import {useGetDashboardQuery} from '../../store/statisticsApi';
import {LastSyncedCaption} from './LastSyncedCaption';
import {MonthlyCard} from './MonthlyCard';
import {WorldwideCard} from './WorldwideCard';

export function DashboardScreen() {
  const {t} = useTranslation();
  const profile = useSelector(selectProfile);
  const query = useQueryState(useGetDashboardQuery(), {cacheKey: 'dashboard'});

  return (
    <Screen title={t('common.menu.dashboard')}>
      <QueryView query={query} skeletonShape="panels">
        {({months, worldwide}) => (
          <ScrollContent onRefresh={query.refetch}>
            <StatTiles
              registeredCount={profile.registeredCount}
              cleanedCount={profile.cleanedCount}
              uncleanedCount={profile.uncleanedCount}
            />
            <MonthlyCard months={months} />
            <WorldwideCard {...worldwide} />
            <LastSyncedCaption query={query} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
