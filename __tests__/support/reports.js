import {randomUUID} from 'node:crypto';
import {DEMO_POSITION} from '../../dev/seed/demoAccounts';
import {handleMarkReportCleaned} from '../../functions/src/reports/markReportCleaned';
import {handleSubmitReport} from '../../functions/src/reports/submitReport';
import {callFunction} from './users';

export {offsetPosition} from '../../dev/seed/offsetPosition';

function createPhotoUrl() {
  return `file:///photos/${randomUUID()}.jpg`;
}

/** Returns a valid submitReport input: one photo of plastic at DEMO_POSITION. */
export function createReportInput(overrides = {}) {
  return {
    clientId: randomUUID(),
    photoUrls: [createPhotoUrl()],
    categoryIds: ['plastic'],
    ...DEMO_POSITION,
    ...overrides,
  };
}

/** Returns `{id, awardedPoints, ...input}`. `now` is a Date that replaces the server time. */
export async function createReport(user, {now, ...overrides} = {}) {
  const input = createReportInput(overrides);
  const {reportId, awardedPoints} = await (now
    ? handleSubmitReport({caller: user, input, now})
    : callFunction('submitReport', user, input));
  return {id: reportId, awardedPoints, ...input};
}

/** Cleans `report` at its own position with a photo, and returns `{awardedPoints}`. */
export function cleanReport(user, report, {now, ...overrides} = {}) {
  const input = {
    reportId: report.id,
    lat: report.lat,
    lon: report.lon,
    cleanPhotoUrl: createPhotoUrl(),
    ...overrides,
  };
  return now
    ? handleMarkReportCleaned({caller: user, input, now})
    : callFunction('markReportCleaned', user, input);
}
