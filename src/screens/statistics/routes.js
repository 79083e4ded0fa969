import {DashboardScreen} from './DashboardScreen';
import {StatisticsScreen} from './StatisticsScreen';

export const statisticsRoutes = [
  {name: 'Dashboard', component: DashboardScreen},
  {name: 'Statistics', component: StatisticsScreen},
];
