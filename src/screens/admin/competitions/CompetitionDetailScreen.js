import {getCompetitionStatus} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {MissingRecord} from '../../../components/MissingRecord';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useQueryState} from '../../../hooks/useQueryState';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {
  useDeleteCompetitionMutation,
  useGetCompetitionDetailsQuery,
} from '../../../store/adminApi';
import {ActionButton} from '../ActionButton';
import {CompetitionCard} from './CompetitionCard';
import {SponsorList} from './SponsorList';
import {WinnerList} from './WinnerList';

export function CompetitionDetailScreen({navigation, route}) {
  const {competitionId} = route.params;
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const query = useQueryState(useGetCompetitionDetailsQuery(competitionId));
  const [deleteCompetition] = useDeleteCompetitionMutation();
  const competition = query.data;

  async function submitDeletion() {
    await deleteCompetition({competitionId}).unwrap();
    showSnackbar(t('admin.audit.actions.competitionDeleted'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderDetails() {
    const {title, winners, prizes, rules} = competition;
    return (
      <ScrollContent onRefresh={query.refetch}>
        <CompetitionCard competition={competition} />
        {winners && <WinnerList winners={winners} />}
        <SponsorList competition={competition} />
        {Boolean(prizes) && (
          <Card title={t('rankings.prizes')}>
            <AppText>{prizes}</AppText>
          </Card>
        )}
        {Boolean(rules) && (
          <Card title={t('rankings.rules')}>
            <AppText>{rules}</AppText>
          </Card>
        )}
        {getCompetitionStatus(competition, Date.now()) === 'upcoming' && (
          <ActionButton
            icon="delete-outline"
            label={t('common.delete')}
            confirmation={{
              title: t('admin.deleteTitle', {name: title}),
              message: t('admin.competitions.deleteHelp'),
              isDestructive: true,
            }}
            perform={submitDeletion}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title={t('rankings.periods.competition')}
      headerEnd={
        competition && (
          <IconButton
            icon="pencil-outline"
            label={t('admin.competitions.edit')}
            onPress={() =>
              navigation.navigate('CompetitionForm', {competition})
            }
          />
        )
      }>
      <QueryView query={query} skeletonShape="cards">
        {() => (competition ? renderDetails() : <MissingRecord />)}
      </QueryView>
    </Screen>
  );
}
