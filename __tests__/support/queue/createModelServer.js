import {getDayId, MAX_REPORTS_PER_DAY} from '@tidypin/domain';
import {AppError} from '../../../src/utils/errors';

const MEDIA_URL_PREFIX = 'https://media.example.org/';

function assertOrRefuse(condition, reason) {
  if (!condition) {
    throw new AppError(reason, `The model server refused with ${reason}`);
  }
}

/**
 * An in-memory model of the report callables and the media upload, for tests with a fake clock.
 * functions/reports/uploadQueue.test.js runs the same queue against the real handlers.
 */
export function createModelServer() {
  const reports = new Map();
  const uploads = new Map();

  function readUpload(userId, url) {
    assertOrRefuse(uploads.has(url), 'photo-expired');
    assertOrRefuse(uploads.get(url).userId === userId, 'photo-not-owned');
    return uploads.get(url).content;
  }

  function getPublishedReport(reportId) {
    const report = reports.get(reportId);
    assertOrRefuse(report, 'report-not-found');
    assertOrRefuse(report.status !== 'removed', 'report-removed');
    return report;
  }

  const handlers = {
    upload(userId, {key, content}) {
      const url = MEDIA_URL_PREFIX + key;
      const upload = uploads.get(url) ?? {userId, content};
      assertOrRefuse(upload.userId === userId, 'photo-key-taken');
      uploads.set(url, upload);
      return url;
    },

    submitReport(userId, {clientId, photoUrls, ...fields}) {
      if (!reports.has(clientId)) {
        const dayId = getDayId(Date.now());
        const dayCount = [...reports.values()].filter(
          report => report.reporterId === userId && report.dayId === dayId,
        ).length;
        assertOrRefuse(dayCount < MAX_REPORTS_PER_DAY, 'daily-limit-reached');
        reports.set(clientId, {
          ...fields,
          dayId,
          reporterId: userId,
          status: 'uncleaned',
          photos: photoUrls.map(url => readUpload(userId, url)),
        });
      }
      const isRemoved = reports.get(clientId).status === 'removed';
      return {reportId: clientId, awardedPoints: isRemoved ? 0 : 1};
    },

    updateReport(userId, {reportId, ...changes}) {
      const report = getPublishedReport(reportId);
      const {comment = report.comment} = changes;
      assertOrRefuse(report.reporterId === userId, 'not-report-owner');
      assertOrRefuse(
        comment === report.comment || report.status === 'uncleaned',
        'already-cleaned',
      );
      Object.assign(report, changes);
    },

    markReportCleaned(userId, {reportId, cleanPhotoUrl}) {
      const report = getPublishedReport(reportId);
      if (report.cleanerId !== userId) {
        assertOrRefuse(report.status === 'uncleaned', 'already-cleaned');
        Object.assign(report, {
          status: 'cleaned',
          cleanerId: userId,
          cleanPhoto: cleanPhotoUrl && readUpload(userId, cleanPhotoUrl),
        });
      }
      return {awardedPoints: report.reporterId === userId ? 1 : 2};
    },

    removeReport(userId, {reportId}) {
      const report = reports.get(reportId) ?? {reporterId: userId};
      assertOrRefuse(report.reporterId === userId, 'not-report-owner');
      assertOrRefuse(report.status !== 'cleaned', 'already-cleaned');
      reports.set(reportId, {...report, status: 'removed'});
    },
  };

  return {
    reports,
    uploads,
    handleRequest: async (name, userId, input) => handlers[name](userId, input),
  };
}
