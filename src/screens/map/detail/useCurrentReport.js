import {useSelector} from 'react-redux';
import {useReport} from '../../../hooks/useReport';
import {
  isOwnSubmission,
  selectLatestItems,
  selectRemovedReportIds,
  toLocalReport,
} from '../../../store/queue';

function getAuthorId({userId, isNameHidden}) {
  return isNameHidden ? null : userId;
}

/** Returns `report`, which may be null or undefined, with the effect of the user's queue item for it. */
function applyQueueItem(report, item) {
  if (!report && !isOwnSubmission(item)) {
    return report;
  }

  const currentReport = report ?? {
    ...toLocalReport(item),
    reporterId: getAuthorId(item),
  };
  // A cleaned report is final, so the server refuses whatever the item still holds.
  if (currentReport.status === 'cleaned') {
    return currentReport;
  }
  if (item.isDeleted && !item.isFailed) {
    return {...currentReport, status: 'removed'};
  }
  if (item.update && currentReport.status === 'uncleaned') {
    return {
      ...currentReport,
      comment: item.update.comment,
      reporterId: getAuthorId(item),
    };
  }
  if (item.cleanupResult && currentReport.status === 'uncleaned') {
    return {
      ...currentReport,
      status: 'cleaned',
      cleanerId: item.cleanupResult.error ? null : getAuthorId(item),
      cleanedAt: item.cleanup.cleanedAt,
    };
  }
  return currentReport;
}

/** useReport, with what the user did on this phone and the server's copy does not show yet. */
export function useCurrentReport(reportId) {
  const query = useReport(reportId);
  const item = useSelector(state =>
    selectLatestItems(state).find(latest => latest.reportId === reportId),
  );
  const isRemoved = useSelector(state =>
    selectRemovedReportIds(state).includes(reportId),
  );

  if (isRemoved) {
    return {...query, data: {id: reportId, status: 'removed'}};
  }
  return item ? {...query, data: applyQueueItem(query.data, item)} : query;
}
