import {
  createBin,
  createOrganisationMember,
  inviteColleague,
} from '../../../__tests__/support/organisations';
import {DEMO_ACCOUNTS, DEMO_REPORT_IDS} from '../../seed/demoAccounts';
import {DEMO_BIN_IDS, DEMO_INCIDENT_IDS} from '../../seed/demoOrganisationIds';

// Lyon, where the demo data has nothing.
const EMPTY_TERRITORY_BBOX = [4.77, 45.72, 4.91, 45.79];

const CITIZEN = {account: DEMO_ACCOUNTS.citizen, route: 'Organisation'};
const APPLICANT = {account: DEMO_ACCOUNTS.applicant, route: 'Organisation'};
const MEMBER = {account: DEMO_ACCOUNTS.authority, route: 'Organisation'};

/** Returns the scenario fields of a new organisation, which addData(member) can fill. */
function defineOrganisation(fields, addData) {
  return {
    route: 'Organisation',
    async prepare() {
      const account = await createOrganisationMember({
        name: 'Confluence District',
        territoryBBox: EMPTY_TERRITORY_BBOX,
        ...fields,
      });
      await addData?.(account);
      return {account};
    },
  };
}

/** Returns steps that press each `[role, name]` in turn. */
function pressEach(...controls) {
  return async ({press}) => {
    for (const control of controls) {
      await press(...control);
    }
  };
}

const BINS_TAB = ['tab', 'organisation.tabs.bins'];
const INCIDENTS_TAB = ['tab', 'organisation.tabs.incidents'];
const TERRITORY_TAB = ['tab', 'organisation.tabs.territory'];
const MAP_SEGMENT = ['radio', 'organisation.bins.map'];
// The button's name holds a date range in every language.
const PERIOD_BUTTON = ['button', / – /];

/** Returns a scenario that opens `tab` after the device has entered a state. */
function defineTabState(name, tab, device, fields) {
  return {
    name,
    ...MEMBER,
    ...fields,
    async steps({press, setDevice}) {
      await setDevice(device);
      await press(...tab);
    },
  };
}

const applicationScenarios = [
  {name: 'intro', ...CITIZEN, isMain: true},
  {
    name: 'join-refused',
    ...CITIZEN,
    async steps({press, fill}) {
      await press('button', 'organisation.join.title');
      await fill('organisation.join.code', 'K7M2Q-X9PRT');
      await press('button', 'organisation.join.submit');
    },
  },
  {
    name: 'apply-invalid',
    ...CITIZEN,
    route: 'OrganisationApplication',
    steps: pressEach(['button', 'organisation.application.submit']),
  },
  {
    name: 'apply-frame',
    ...CITIZEN,
    route: 'OrganisationApplication',
    isMain: true,
    steps: pressEach(['button', 'organisation.tabs.territory']),
  },
  {name: 'pending', ...APPLICANT},
  {name: 'pending-bins', ...APPLICANT, steps: pressEach(BINS_TAB)},
  {
    name: 'rejected',
    ...defineOrganisation({
      status: 'rejected',
      statusReason:
        'The territory covers the whole city. Frame only your district.',
    }),
  },
  {
    name: 'rejected-edit',
    ...defineOrganisation({
      status: 'rejected',
      statusReason: 'Use the full legal name.',
    }),
    steps: pressEach(['button', 'organisation.application.edit']),
  },
  {
    name: 'revoked',
    ...defineOrganisation({
      status: 'revoked',
      statusReason: 'The waste contract has ended.',
    }),
  },
];

const listScenarios = [
  {name: 'reports', ...MEMBER, isMain: true},
  {name: 'reports-empty', ...defineOrganisation()},
  {
    name: 'reports-offline',
    ...MEMBER,
    steps: ({setDevice}) => setDevice({isOnline: false}),
  },
  {
    name: 'slow',
    ...MEMBER,
    device: {serverState: 'stalled'},
    isSlow: true,
  },
  defineTabState(
    'bins-slow',
    BINS_TAB,
    {serverState: 'stalled'},
    {isSlow: true},
  ),
  defineTabState('bins-offline', BINS_TAB, {isOnline: false}),
  {name: 'bins', ...MEMBER, isMain: true, steps: pressEach(BINS_TAB)},
  {
    name: 'bins-filtered',
    ...MEMBER,
    steps: pressEach(
      BINS_TAB,
      ['button', 'map.filter.title'],
      ['radio', 'map.inactive'],
    ),
  },
  {name: 'bins-empty', ...defineOrganisation(), steps: pressEach(BINS_TAB)},
  {name: 'bins-map', ...MEMBER, steps: pressEach(BINS_TAB, MAP_SEGMENT)},
  {
    name: 'bins-map-street',
    ...MEMBER,
    steps: pressEach(BINS_TAB, MAP_SEGMENT, ['button', 'map.recenter']),
  },
  {
    name: 'bins-map-offline',
    ...MEMBER,
    async steps({press, setDevice}) {
      await press(...BINS_TAB);
      await setDevice({isOnline: false});
      await press(...MAP_SEGMENT);
    },
  },
  {
    name: 'bins-cluster',
    ...defineOrganisation({}, async member => {
      for (const id of ['glass', 'paper', 'metal']) {
        await createBin(member, {lat: 45.76, lon: 4.84, categoryIds: [id]});
      }
    }),
    steps: pressEach(BINS_TAB, MAP_SEGMENT, ['button', '3 bins']),
  },
  {name: 'incidents', ...MEMBER, steps: pressEach(INCIDENTS_TAB)},
  {
    name: 'incidents-closed',
    ...MEMBER,
    steps: pressEach(INCIDENTS_TAB, ['radio', 'map.incidents.statuses.closed']),
  },
  {
    name: 'incidents-empty',
    ...defineOrganisation(),
    steps: pressEach(INCIDENTS_TAB),
  },
  {
    name: 'members',
    ...defineOrganisation({}, async member => {
      await inviteColleague(member, 'Elise T.');
      await inviteColleague(member, 'Karim Z.');
      await member.call('createInvitation');
    }),
    route: 'OrganisationMembers',
  },
  {
    name: 'members-remove',
    ...defineOrganisation({}, member => inviteColleague(member, 'Elise T.')),
    route: 'OrganisationMembers',
    steps: pressEach(['button', /^Remove/]),
  },
  {name: 'members-non-member', ...CITIZEN, route: 'OrganisationMembers'},
  {
    name: 'members-leave',
    ...MEMBER,
    route: 'OrganisationMembers',
    steps: pressEach(['button', 'organisation.leave.label']),
  },
];

const formScenarios = [
  {name: 'bin-new', ...MEMBER, route: 'BinForm'},
  {
    name: 'bin-invalid',
    ...MEMBER,
    route: 'BinForm',
    device: {permissions: {location: 'denied'}},
    steps: pressEach(['button', 'common.save']),
  },
  {
    name: 'bin-edit',
    ...MEMBER,
    route: 'BinForm',
    params: {binId: DEMO_BIN_IDS.collectionPoint},
    steps: pressEach(['switch', /^In service/]),
  },
  {
    name: 'bin-delete',
    ...MEMBER,
    route: 'BinForm',
    params: {binId: DEMO_BIN_IDS.collectionPoint},
    steps: pressEach(['button', 'organisation.bins.delete']),
  },
  {
    name: 'bin-missing',
    ...MEMBER,
    route: 'BinForm',
    params: {binId: 'deleted'},
  },
  {
    name: 'bin-offline',
    ...MEMBER,
    route: 'BinForm',
    async steps({press, setDevice}) {
      await press('checkbox', 'Glass');
      await setDevice({isOnline: false});
      await press('button', 'common.save');
    },
  },
  {
    name: 'bin-revoked',
    ...defineOrganisation({status: 'revoked'}),
    route: 'BinForm',
  },
  {
    name: 'incident-duplicate',
    ...MEMBER,
    route: 'IncidentForm',
    params: {reportId: DEMO_REPORT_IDS.hazardous},
  },
  {
    name: 'incident-close',
    ...MEMBER,
    route: 'IncidentForm',
    params: {incidentId: DEMO_INCIDENT_IDS.toxic},
    steps: pressEach(['button', 'organisation.incidents.close']),
  },
  {
    name: 'incident-new',
    ...MEMBER,
    route: 'IncidentForm',
    params: {reportId: DEMO_REPORT_IDS.distant},
  },
  {
    name: 'incident-edit',
    ...MEMBER,
    route: 'IncidentForm',
    params: {incidentId: DEMO_INCIDENT_IDS.toxic},
  },
];

const territoryScenarios = [
  {name: 'territory', ...MEMBER, isMain: true, steps: pressEach(TERRITORY_TAB)},
  {
    name: 'territory-empty',
    ...defineOrganisation(),
    steps: pressEach(TERRITORY_TAB),
  },
  {
    name: 'territory-presets',
    ...MEMBER,
    steps: pressEach(TERRITORY_TAB, PERIOD_BUTTON),
  },
  {
    name: 'territory-calendar',
    ...MEMBER,
    isMain: true,
    steps: pressEach(TERRITORY_TAB, PERIOD_BUTTON, [
      'radio',
      'organisation.dates.presets.custom',
    ]),
  },
  {
    name: 'territory-export',
    ...MEMBER,
    steps: pressEach(TERRITORY_TAB, ['button', 'organisation.export.open']),
  },
  {name: 'territory-hotspots', ...MEMBER, route: 'TerritoryHotspots'},
  defineTabState(
    'territory-slow',
    TERRITORY_TAB,
    {serverState: 'stalled'},
    {isSlow: true},
  ),
  defineTabState('territory-error', TERRITORY_TAB, {serverState: 'failing'}),
  defineTabState('territory-offline', TERRITORY_TAB, {isOnline: false}),
];

export const scenarios = [
  ...applicationScenarios,
  ...listScenarios,
  ...formScenarios,
  ...territoryScenarios,
];
