// An entry is one card: a stored contribution, a queue item, or both for the same report.
import {isOwnSubmission, toLocalReport} from '../../store/queue';

function createStoredEntry(contribution) {
  const {report, activityAt, isReporter, isCleaner, isNameHidden} =
    contribution;
  return {
    id: report.id,
    report,
    status: report.status,
    activityAt,
    isReporter,
    isCleaner,
    isNameHidden,
    locatorPoints: contribution.locatorPoints,
    cleanerPoints: contribution.cleanerPoints,
    queueItem: null,
  };
}

function createLocalEntry(item, storedEntry = {}) {
  const {submissionResult, cleanup, cleanupResult} = item;
  const isReporter = isOwnSubmission(item) || Boolean(storedEntry.isReporter);
  const isCleaner = cleanup !== null && !cleanupResult?.error;
  return {
    id: item.reportId,
    report: {...storedEntry.report, ...toLocalReport(item)},
    status: isCleaner ? 'cleaned' : (storedEntry.status ?? 'uncleaned'),
    activityAt:
      isReporter || !cleanup ? item.report.capturedAt : cleanup.cleanedAt,
    isReporter,
    isCleaner,
    isNameHidden: item.isNameHidden,
    locatorPoints:
      submissionResult?.awardedPoints ?? storedEntry.locatorPoints ?? 0,
    cleanerPoints: cleanupResult?.awardedPoints ?? 0,
    queueItem: item.completedAt ? null : item,
  };
}

/**
 * Overlays the contributions that were requested at requestedAt with the queue's latestItems. An item that
 * completed after that request still applies, so that its card does not vanish until the next one.
 */
export function mergeEntries({
  contributions,
  requestedAt = 0,
  latestItems,
  removedReportIds,
}) {
  const entriesById = new Map(
    contributions.map(createStoredEntry).map(entry => [entry.id, entry]),
  );
  const unsyncedItems = latestItems.filter(
    item => !item.completedAt || item.completedAt > requestedAt,
  );
  for (const item of unsyncedItems) {
    const entry = createLocalEntry(item, entriesById.get(item.reportId));
    const isListed =
      entry.queueItem ||
      (!item.isDeleted && (entry.isReporter || entry.isCleaner));
    if (isListed) {
      entriesById.set(entry.id, entry);
    } else {
      entriesById.delete(entry.id);
    }
  }
  removedReportIds.forEach(id => entriesById.delete(id));
  return [...entriesById.values()];
}
