import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PullToRefresh} from '../../components/PullToRefresh';
import {useFormatters} from '../../hooks/useFormatters';
import {colors} from '../../theme';

export function EmptyRanking({
  rankingType,
  isCompetitionMissing,
  upcomingCompetition,
  onShowMonth,
  onRefresh,
}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const refreshControl = <PullToRefresh onRefresh={onRefresh} />;

  if (!isCompetitionMissing) {
    return (
      <EmptyState
        icon="podium"
        title={t('rankings.noPoints')}
        message={t(`rankings.joinHints.${rankingType}`)}
        refreshControl={refreshControl}
      />
    );
  }

  const content = upcomingCompetition
    ? {
        icon: 'calendar-clock',
        title: t('rankings.upcomingTitle'),
        message: t('rankings.upcomingMessage', {
          time: formatDateTime(upcomingCompetition.startAt),
        }),
      }
    : {
        icon: 'trophy-outline',
        title: t('rankings.noCompetitionTitle'),
        message: t('rankings.noCompetitionMessage'),
      };
  return (
    <EmptyState
      {...content}
      color={colors.rankFirst}
      actionLabel={t('rankings.showMonth')}
      onAction={onShowMonth}
      refreshControl={refreshControl}
    />
  );
}
