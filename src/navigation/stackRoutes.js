import {
  legalRoute,
  profileRoute,
  signedOutRoutes,
} from '../screens/auth/routes';
import {DrawerNavigator} from './DrawerNavigator';
import {DETAIL_ROUTES} from './featureRoutes';

/** The root stack's routes at each stage of the session. The first of each is its initial route. */
export const STACK_ROUTES = {
  signedOut: [...signedOutRoutes, legalRoute],
  awaitingProfile: [profileRoute, legalRoute],
  signedIn: [
    {name: 'Main', component: DrawerNavigator},
    ...DETAIL_ROUTES,
    legalRoute,
  ],
};
