import {createRefusal} from '../core/refusal.js';

export function assertPublished(report, reportId) {
  if (!report) {
    throw createRefusal(
      'report-not-found',
      `reports/${reportId} does not exist`,
    );
  }
  if (report.status === 'removed') {
    throw createRefusal('report-removed', `reports/${reportId} was removed`);
  }
}

export function assertNotCleaned(report) {
  if (report.status === 'cleaned') {
    throw createRefusal(
      'already-cleaned',
      `reports/${report.clientId} has the final status "cleaned"`,
    );
  }
}

/** `contribution` is the caller's, or undefined if they have none. */
export function assertReporter(contribution, reportId) {
  if (!contribution?.isReporter) {
    throw createRefusal(
      'not-report-owner',
      `The caller is not the reporter of reports/${reportId}`,
    );
  }
}
