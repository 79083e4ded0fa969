import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Tabs} from '../../components/Tabs';
import {spacing} from '../../theme';
import {CompetitionBanner} from './CompetitionBanner';
import {EmptyRanking} from './EmptyRanking';
import {RankingList} from './RankingList';
import {useRanking} from './useRanking';

export function RankingsScreen() {
  const {t} = useTranslation();
  const [rankingType, setRankingType] = useState('cleaner');
  const [chosenPeriod, setChosenPeriod] = useState(null);
  const {query, period, bannerCompetitions, isCompetitionMissing} = useRanking(
    rankingType,
    chosenPeriod,
  );
  const banners = (
    <>
      {bannerCompetitions.map(competition => (
        <CompetitionBanner key={competition.id} competition={competition} />
      ))}
    </>
  );

  return (
    <Screen title={t('common.menu.rankings')}>
      <Tabs
        options={['cleaner', 'locator'].map(value => ({
          value,
          label: t(`rankings.types.${value}`),
        }))}
        value={rankingType}
        onChange={setRankingType}
      />
      <SegmentedControl
        label={t('rankings.period')}
        options={['competition', 'month', 'allTime'].map(value => ({
          value,
          label: t(`rankings.periods.${value}`),
        }))}
        value={period}
        onChange={setChosenPeriod}
        style={styles.periods}
      />
      <QueryView query={query} skeletonShape="rows">
        {ranking => (
          <View style={styles.content}>
            {ranking.entries.length > 0 ? (
              <RankingList
                key={`${rankingType}-${period}`}
                ranking={ranking}
                rankingType={rankingType}
                header={banners}
                onRefresh={query.refetch}
              />
            ) : (
              <>
                {banners}
                <EmptyRanking
                  rankingType={rankingType}
                  isCompetitionMissing={isCompetitionMissing}
                  upcomingCompetition={
                    isCompetitionMissing && bannerCompetitions[0]
                  }
                  onShowMonth={() => setChosenPeriod('month')}
                  onRefresh={query.refetch}
                />
              </>
            )}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: {marginTop: spacing.md, marginHorizontal: spacing.lg},
  content: {flex: 1, marginTop: spacing.sm},
});
