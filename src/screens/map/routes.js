import {AroundMeScreen} from './AroundMeScreen';

export const mapRoutes = [{name: 'AroundMe', component: AroundMeScreen}];
