import {ContributionsScreen} from './ContributionsScreen';

export const contributionsRoutes = [
  {name: 'Contributions', component: ContributionsScreen},
];
