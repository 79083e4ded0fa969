import {
  defineOrganisation,
  defineTabState,
  MEMBER,
  pressEach,
} from '../organisationSteps';

const TERRITORY_TAB = ['tab', 'organisation.tabs.territory'];
// The button's name holds a date range in every language.
const PERIOD_BUTTON = ['button', / – /];

export const scenarios = [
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
