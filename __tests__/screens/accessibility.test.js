import {screen, waitFor} from '@testing-library/react-native';
import {setUserAccess} from '../../functions/src/core/userAccess';
import {DETAIL_ROUTES, MENU_ROUTES} from '../../src/navigation/featureRoutes';
import {navigationRef} from '../../src/navigation/navigationRef';
import {storeCompetition} from '../support/admin';
import {resetEmulators} from '../support/emulators';
import {expectAccessibleControls} from '../support/expectAccessibleControls';
import {
  createBin,
  createIncident,
  createOrganisationMember,
} from '../support/organisations';
import {renderApp} from '../support/renderApp';
import {createReport} from '../support/reports';
import {createUser} from '../support/users';

// These receive the previous screen's state. The tests of their flows check them at every press.
const FLOW_ROUTE_NAMES = [
  'BinImportSteps',
  'CleanupSent',
  'ClusterList',
  'EditQueuedReport',
  'MarkCleaned',
  'PhotoViewer',
  'ReportSent',
  'SuitableBins',
];

const ROUTE_NAMES = [...MENU_ROUTES, ...DETAIL_ROUTES]
  .map(route => route.name)
  .filter(name => !FLOW_ROUTE_NAMES.includes(name));

let user;
let params;

beforeAll(async () => {
  await resetEmulators();
  user = await createOrganisationMember();
  await setUserAccess(user.id, {role: 'admin'});
  const reporter = await createUser();
  await createReport(user);
  params = {
    orgId: user.orgId,
    userId: reporter.id,
    competitionId: await storeCompetition(-1, 1),
    reportId: (await createReport(reporter)).id,
    binId: (await createBin(user)).id,
    incidentId: (await createIncident(user)).id,
  };
});

test.each(ROUTE_NAMES)(
  'every control of %s has a role and a name',
  async route => {
    await renderApp({user, route, params});

    await waitFor(() => {
      expect(navigationRef.getCurrentRoute().name).toBe(route);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    });

    expectAccessibleControls();
  },
);
