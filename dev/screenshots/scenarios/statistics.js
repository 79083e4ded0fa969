import {getMonthId} from '@tidypin/domain';
import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';
import {defineQueryStates} from '../defineQueryStates';
import {replaceCollections} from '../replaceCollections';

const account = DEMO_ACCOUNTS.citizen;
const dashboard = {name: 'dashboard', account, route: 'Dashboard'};
const statistics = {name: 'statistics', account, route: 'Statistics'};

const createCounts = (registeredCount, cleanedCount = 0) => ({
  registeredCount,
  cleanedCount,
});

const ONE_REPORT_SHARD = {
  ...createCounts(1),
  categories: {glass: createCounts(1)},
  countries: {FR: createCounts(1)},
};

const LARGE_SHARD = {
  ...createCounts(148_210_977, 99_877_045),
  categories: {
    plastic: createCounts(101_000_000),
    glass: createCounts(47_210_974),
    hazardous: createCounts(3),
  },
  countries: {
    IN: createCounts(140_000_000, 92_400_112),
    CD: createCounts(8_210_000, 7_476_931),
    GS: createCounts(900, 1),
    unknown: createCounts(77, 1),
  },
};

const prepareLargeCounts = () =>
  replaceCollections({
    globalCounts: {0: LARGE_SHARD},
    [`users/${account.id}/monthlyCounts`]: {
      [getMonthId(new Date())]: createCounts(1550, 12_480),
    },
  });

const pressChart =
  (name, position) =>
  async ({findByRole, waitUntilIdle}) => {
    const chart = await findByRole('img', name);
    await chart.click({position});
    await waitUntilIdle();
  };

export const scenarios = [
  {...dashboard, isMain: true},
  ...defineQueryStates(dashboard),
  {...dashboard, name: 'dashboard-empty', account: DEMO_ACCOUNTS.newcomer},
  {...dashboard, name: 'dashboard-large-counts', prepare: prepareLargeCounts},
  {
    ...dashboard,
    name: 'dashboard-month-selected',
    steps: pressChart(/registered/, {x: 318, y: 138}),
  },
  {
    ...dashboard,
    name: 'dashboard-cached',
    steps: ({setDevice}) => setDevice({isOnline: false}),
  },
  {...statistics, isMain: true},
  ...defineQueryStates(statistics),
  {
    ...statistics,
    name: 'statistics-empty',
    prepare: () => replaceCollections({globalCounts: {}}),
  },
  {
    ...statistics,
    name: 'statistics-one-report',
    prepare: () => replaceCollections({globalCounts: {0: ONE_REPORT_SHARD}}),
  },
  {...statistics, name: 'statistics-large-counts', prepare: prepareLargeCounts},
  {
    ...statistics,
    name: 'statistics-slice-selected',
    steps: pressChart('statistics.total', {x: 110, y: 28}),
  },
];
