import {useSelector} from 'react-redux';
import {useReport} from '../../../hooks/useReport';
import {
  selectLatestItems,
  selectRemovedReportIds,
  toLocalReport,
} from '../../../store/queue';

function getAuthorId({userId, isNameHidden}) {
  return isNameHidden ? null : userId;
}

/** Returns `report`, which may be null or undefined, with the effect of the user's queue item for it. */
function applyQueueItem(report, item) {
  const localReport = toLocalReport(item);
  const isOwnSubmission =
    localReport.status !== 'uncleaned' || localReport.acceptedAt !== null;
  if (!report && !isOwnSubmission) {
    return report;
  }

  const currentReport = {
    ...(report ?? {...localReport, reporterId: getAuthorId(item)}),
    isOwnSubmission,
  };
  if (item.isDeleted && !item.isFailed) {
    return {...currentReport, status: 'removed'};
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
