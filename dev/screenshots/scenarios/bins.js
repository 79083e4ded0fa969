import {createBin} from '../../../__tests__/support/organisations';
import {DEMO_BIN_IDS} from '../../seed/demoIds';
import {
  defineOrganisation,
  defineTabState,
  MEMBER,
  pressEach,
} from '../organisationSteps';

const BINS_TAB = ['tab', 'organisation.tabs.bins'];
const MAP_SEGMENT = ['radio', 'organisation.bins.map'];

export const scenarios = [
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
];
