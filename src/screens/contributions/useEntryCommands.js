import {useDispatch} from 'react-redux';
import {
  useRemoveReportMutation,
  useUpdateReportMutation,
} from '../../store/contributionsApi';
import {
  deleteQueuedCleanup,
  deleteQueuedReport,
  editQueuedReport,
  isOwnSubmission,
} from '../../store/queue';

/** Returns which changes the user may make to `entry`. */
export function getEntryCapabilities({queueItem, isReporter, status}) {
  if (!queueItem) {
    return {
      canChangeName: true,
      canChangeReport: isReporter && status === 'uncleaned',
    };
  }
  return {
    canChangeName: isOwnSubmission(queueItem),
    canChangeReport: isOwnSubmission(queueItem),
    canEditAllFields: queueItem.submissionStatus === 'unsent',
    canDeleteCleanup: queueItem.cleanup !== null,
  };
}

/** Changes a queued entry through the queue, which works offline, and a sent one on the server. */
export function useEntryCommands(entry) {
  const {id: reportId, queueItem} = entry;
  const dispatch = useDispatch();
  const [updateReport] = useUpdateReportMutation();
  const [removeReport] = useRemoveReportMutation();

  if (!queueItem) {
    return {
      updateEntry: changes => updateReport({reportId, ...changes}).unwrap(),
      deleteReport: () => removeReport(reportId).unwrap(),
    };
  }
  return {
    updateEntry: changes =>
      dispatch(
        editQueuedReport({
          reportId,
          comment: entry.report.comment,
          isNameHidden: entry.isNameHidden,
          ...changes,
        }),
      ),
    deleteReport: () => dispatch(deleteQueuedReport(reportId)),
    deleteCleanup: () => dispatch(deleteQueuedCleanup(reportId)),
  };
}
