import {adminRoutes} from '../screens/admin/routes';
import {binImportRoutes} from '../screens/binImport/routes';
import {chatRoutes} from '../screens/chat/routes';
import {contributionsRoutes} from '../screens/contributions/routes';
import {mapRoutes} from '../screens/map/routes';
import {organisationRoutes} from '../screens/organisation/routes';
import {rankingsRoutes} from '../screens/rankings/routes';
import {reportRoutes} from '../screens/report/routes';
import {settingsRoutes} from '../screens/settings/routes';
import {statisticsRoutes} from '../screens/statistics/routes';
import {MENU_ITEMS} from './menuItems';

const FEATURE_ROUTES = [
  ...mapRoutes,
  ...reportRoutes,
  ...contributionsRoutes,
  ...statisticsRoutes,
  ...rankingsRoutes,
  ...chatRoutes,
  ...organisationRoutes,
  ...binImportRoutes,
  ...adminRoutes,
  ...settingsRoutes,
];

/** A route that the side menu lists belongs to the drawer; every other opens above it. */
export const MENU_ROUTES = FEATURE_ROUTES.filter(
  route => route.name in MENU_ITEMS,
);
export const DETAIL_ROUTES = FEATURE_ROUTES.filter(
  route => !(route.name in MENU_ITEMS),
);
