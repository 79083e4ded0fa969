import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {QueryList} from '../../../components/QueryList';
import {Screen} from '../../../components/Screen';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useGetAllCompetitionsInfiniteQuery} from '../../../store/adminApi';
import {CompetitionCard} from './CompetitionCard';

export function CompetitionListScreen({navigation}) {
  const {t} = useTranslation();
  const query = usePagedQueryState(useGetAllCompetitionsInfiniteQuery());

  return (
    <Screen
      title={t('admin.competitions.title')}
      footer={
        <Button
          icon="plus"
          label={t('admin.competitions.new')}
          onPress={() => navigation.navigate('CompetitionForm')}
        />
      }>
      <QueryList
        query={query}
        skeletonShape="cards"
        renderItem={({item}) => (
          <CompetitionCard
            competition={item}
            onPress={() =>
              navigation.navigate('AdminCompetition', {competitionId: item.id})
            }
          />
        )}
        emptyState={{
          icon: 'trophy-outline',
          title: t('admin.competitions.emptyTitle'),
          message: t('admin.competitions.emptyHelp'),
        }}
      />
    </Screen>
  );
}
