import {CompetitionDetailScreen} from './CompetitionDetailScreen';
import {RankingsScreen} from './RankingsScreen';

export const rankingsRoutes = [
  {name: 'Rankings', component: RankingsScreen},
  {name: 'CompetitionDetail', component: CompetitionDetailScreen},
];
