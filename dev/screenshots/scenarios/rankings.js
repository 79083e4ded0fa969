import {
  ALL_TIME_PERIOD_ID,
  DAY_MS,
  getDayId,
  getMonthPeriodId,
} from '@tidypin/domain';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS} from '../../seed/demoAccounts';
import {DEMO_COMPETITION_IDS} from '../../seed/demoIds';
import {defineQueryStates} from '../defineQueryStates';
import {replaceCollections} from '../replaceCollections';

const account = DEMO_ACCOUNTS.citizen;
const rankings = {name: 'rankings', account, route: 'Rankings'};
const competition = {
  name: 'competition',
  account,
  route: 'CompetitionDetail',
  params: {competitionId: DEMO_COMPETITION_IDS.active},
};

function createCompetition(title, startDayOffset) {
  const getMidnight = dayOffset =>
    new Date(getDayId(Date.now() + dayOffset * DAY_MS));
  return {
    title,
    startAt: getMidnight(startDayOffset),
    endAt: getMidnight(startDayOffset + 30),
    rules: null,
    prizes: null,
  };
}

const UPCOMING = {
  [DEMO_COMPETITION_IDS.active]: createCompetition('Spring Clean', 9),
};
const ENDED = {
  [DEMO_COMPETITION_IDS.ended]: createCompetition('Riverbank Rally', -90),
};

function prepareLongRanking() {
  const names = Object.values(COMMUNITY_ACCOUNTS).map(
    member => member.displayName,
  );
  const entries = Array.from({length: 141}, (_, index) => ({
    displayName: names[index % names.length],
    cleanerPoints: Math.round(3000 / (index + 2)),
  }));
  return replaceCollections({
    [`rankings/${ALL_TIME_PERIOD_ID}/entries`]: {
      ...entries,
      [account.id]: {displayName: account.displayName, cleanerPoints: 18},
    },
  });
}

const selectPeriod =
  period =>
  ({press}) =>
    press('radio', `rankings.periods.${period}`);

export const scenarios = [
  {...rankings, isMain: true},
  ...defineQueryStates(rankings),
  {
    ...rankings,
    name: 'rankings-locator',
    steps: ({press}) => press('tab', 'rankings.types.locator'),
  },
  {
    ...rankings,
    name: 'rankings-scrolled',
    async steps({press, scroll}) {
      await press('radio', 'rankings.periods.allTime');
      await scroll(2000);
    },
  },
  {...rankings, name: 'rankings-unranked', account: DEMO_ACCOUNTS.newcomer},
  {
    ...rankings,
    name: 'rankings-beyond-top-100',
    prepare: prepareLongRanking,
    steps: selectPeriod('allTime'),
  },
  {
    ...rankings,
    name: 'rankings-empty',
    prepare: () =>
      replaceCollections({
        [`rankings/${getMonthPeriodId(new Date())}/entries`]: {},
      }),
    steps: selectPeriod('month'),
  },
  ...Object.entries({
    'rankings-no-competition': {},
    'rankings-upcoming': UPCOMING,
    'rankings-ended': {...ENDED, ...UPCOMING},
  }).map(([name, competitions]) => ({
    ...rankings,
    name,
    prepare: () => replaceCollections({competitions}),
    steps: selectPeriod('competition'),
  })),
  {
    ...rankings,
    name: 'rankings-cached',
    steps: ({setDevice}) => setDevice({isOnline: false}),
  },
  {...competition, isMain: true},
  ...defineQueryStates(competition),
  {
    ...competition,
    name: 'competition-missing',
    params: {competitionId: 'deleted'},
  },
];
