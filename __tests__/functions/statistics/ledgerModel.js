// The expected figures, computed from the product's rules without any server code.

export const COMPETITION = {
  startAt: '2026-04-30T12:00:00.000Z',
  endAt: '2026-05-02T00:00:00.000Z',
};

/**
 * Lists what the remaining reports have earned. A report is `{userId, time, categoryIds,
 * countryCode, cleanup?: {userId, time}}`; an event has a `type` of "locator" or "cleaner".
 */
export function listEvents(reports) {
  return reports.flatMap(({cleanup, ...report}) => {
    const multiplier = report.categoryIds.includes('hazardous') ? 2 : 1;
    const events = [{...report, type: 'locator', points: multiplier}];
    if (cleanup) {
      const points = (cleanup.userId === report.userId ? 1 : 2) * multiplier;
      events.push({...report, ...cleanup, type: 'cleaner', points});
    }
    return events;
  });
}

export function countEvents(events) {
  return {
    registeredCount: events.filter(event => event.type === 'locator').length,
    cleanedCount: events.filter(event => event.type === 'cleaner').length,
  };
}

export function sumPoints(events, type, userId) {
  return events
    .filter(event => event.type === type && event.userId === userId)
    .reduce((sum, event) => sum + event.points, 0);
}

export const RANKING_PERIODS = [
  {period: 'allTime', now: '2026-05-03', isCounted: () => true},
  {period: 'month', now: '2026-04-30', isCounted: ({time}) => time < '2026-05'},
  {period: 'month', now: '2026-05-03', isCounted: ({time}) => time > '2026-05'},
  {
    period: 'competition',
    now: '2026-05-03',
    isCounted: ({time}) =>
      time >= COMPETITION.startAt && time < COMPETITION.endAt,
  },
];
