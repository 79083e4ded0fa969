import {DEMO_ACCOUNTS, DEMO_POSITION} from '../../seed/demoAccounts';
import {defineQueryStates} from '../defineQueryStates';
import {
  DENSE_CITY_POSITION,
  prepareDenseCity,
  SHARED_POSITION,
} from '../prepareDenseCity';

const EMPTY_POSITION = {lat: 47.2, lon: -1.55};

const openList = ({press}) => press('button', 'map.seeList');
const zoomToStreets = ({press}) =>
  press('radio', 'common.kilometers', {value: 1});

const openTab = tabKey => async phone => {
  await openList(phone);
  await phone.press('tab', tabKey);
};

async function openFilter({press}) {
  await press('button', 'map.filter.title');
  await press('checkbox', /./);
}

const inDenseCity = {
  prepare: prepareDenseCity,
  device: {position: DENSE_CITY_POSITION},
};
const inEmptyArea = {device: {position: EMPTY_POSITION}};

export const scenarios = [
  {name: 'around-me', isMain: true},
  {name: 'around-me-streets', steps: zoomToStreets},
  {name: 'around-me-dense', ...inDenseCity},
  {name: 'around-me-dense-streets', ...inDenseCity, steps: zoomToStreets},
  {name: 'around-me-empty', ...inEmptyArea},
  {
    name: 'around-me-empty-filter',
    ...inEmptyArea,
    async steps(phone) {
      await openFilter(phone);
      await phone.press('button', 'map.filter.apply');
    },
  },
  {name: 'around-me-locating', device: {gpsState: 'searching'}},
  {
    name: 'around-me-denied',
    device: {permissions: {location: 'denied'}},
    isMain: true,
  },
  {name: 'around-me-location-off', device: {gpsState: 'disabled'}},
  {
    name: 'around-me-approximate',
    device: {position: {...DEMO_POSITION, accuracyMeters: 2000}},
  },
  {name: 'around-me-cached', device: {isOnline: false}},
  ...defineQueryStates({
    name: 'around-me',
    prepare: prepareDenseCity,
    steps: ({setDevice}) => setDevice({position: SHARED_POSITION}),
  }),
  {name: 'filter', steps: openFilter, isMain: true},
  {name: 'list', steps: openList, isMain: true},
  {name: 'list-bins', steps: openTab('map.layers.bins')},
  {name: 'list-incidents', steps: openTab('map.layers.incidents')},
  {name: 'list-empty', ...inEmptyArea, steps: openList},
  {name: 'list-cached', device: {isOnline: false}, steps: openList},
  {
    name: 'cluster-list',
    prepare: prepareDenseCity,
    device: {position: SHARED_POSITION},
    steps: ({press}) => press('button', 'map.counts.reports', {count: 24}),
  },
].map(scenario => ({account: DEMO_ACCOUNTS.citizen, ...scenario}));
