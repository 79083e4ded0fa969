import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useFeaturedCompetitions} from './useFeaturedCompetitions';
import {CompetitionDetails} from './CompetitionDetails';

export function CompetitionDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const query = useFeaturedCompetitions();
  const competition = Object.values(query.data ?? {}).find(
    featured => featured?.id === route.params.competitionId,
  );

  return (
    <Screen title={t('rankings.periods.competition')}>
      <QueryView query={query} skeletonShape="panels">
        {() =>
          competition ? (
            <CompetitionDetails
              competition={competition}
              onRefresh={query.refetch}
            />
          ) : (
            <EmptyState
              icon="trophy-outline"
              title={t('rankings.competitionGone')}
              actionLabel={t('common.menu.rankings')}
              onAction={navigation.goBack}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
