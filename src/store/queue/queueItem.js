/** The retry fields of an item that is due at once, with all of its attempts left. */
export const INITIAL_RETRY_STATE = {
  attemptCount: 0,
  nextAttemptAt: 0,
  isFailed: false,
  error: null,
};

export function getItemId(userId, reportId) {
  return `${userId}_${reportId}`;
}

/** An item holds everything that one user still has to send about one report. */
export function createQueueItem(userId, reportId) {
  return {
    id: getItemId(userId, reportId),
    userId,
    reportId,
    // {photoFileNames, categoryIds, comment, lat, lon, capturedAt}, and photoUrls once accepted.
    report: null,
    isNameHidden: false,
    // 'unsent', then 'attempted' (the server may have stored the report), then 'accepted'.
    submissionStatus: 'unsent',
    submissionResult: null,
    // The input of a pending updateReport call.
    update: null,
    // {lat, lon, photoFileName, cleanedAt}
    cleanup: null,
    cleanupResult: null,
    isDeleted: false,
    isRemovalSettled: false,
    urlsByFileName: {},
    ...INITIAL_RETRY_STATE,
  };
}

export function getPhotoFileNames({report, cleanup}) {
  return [...report.photoFileNames, cleanup?.photoFileName].filter(Boolean);
}

/** False for an item that was queued for an already stored report, such as another user's. */
export function isOwnSubmission(item) {
  return item.submissionStatus !== 'accepted' || item.submissionResult !== null;
}

/** The fields of a new item for a stored report. completedItem is its earlier item, if there was one. */
export function getStoredReportFields(report, completedItem) {
  const {photoUrls, categoryIds, comment, lat, lon, capturedAt} = {
    ...completedItem?.report,
    ...report,
  };
  return {
    report: {
      photoFileNames: [],
      photoUrls,
      categoryIds,
      comment,
      lat,
      lon,
      capturedAt,
    },
    submissionStatus: 'accepted',
    submissionResult: completedItem?.submissionResult ?? null,
  };
}
