import {AppError} from '../../utils/errors';
import {commitItemChanges} from './commitItemChanges';
import {getStoredReportFields} from './queueItem';
import {selectLatestItem, selectQueueItem} from './queueSelectors';

const FIXED_REPORT_FIELDS = ['photoFileNames', 'categoryIds', 'lat', 'lon'];

function assertFixedFieldsEqual(item, report) {
  const changedFields = FIXED_REPORT_FIELDS.filter(
    name => String(report[name]) !== String(item.report[name]),
  );
  if (changedFields.length > 0) {
    throw new AppError(
      'report-already-sent',
      `${changedFields.join(', ')} of report ${item.reportId} cannot change after a submission attempt`,
    );
  }
}

/** Sets the two fields that stay editable after a submission attempt. The item may have completed meanwhile. */
export function editQueuedReport({reportId, comment, isNameHidden}) {
  return (dispatch, getState) => {
    const item = selectLatestItem(getState(), reportId);
    const report = {...item.report, comment};
    return dispatch(
      commitItemChanges(reportId, {
        ...(item.completedAt ? getStoredReportFields(report, item) : {report}),
        isNameHidden,
        // The server ignores the input of a replayed submission.
        update:
          item.submissionStatus === 'unsent' ? null : {comment, isNameHidden},
      }),
    );
  };
}

/** Queues a report, or replaces the unsent one with this clientId. Resolves once it is stored. */
export function enqueueReport({
  clientId,
  photoFileNames,
  categoryIds,
  comment = '',
  lat,
  lon,
  capturedAt,
  isNameHidden = false,
}) {
  const report = {photoFileNames, categoryIds, comment, lat, lon, capturedAt};
  return async (dispatch, getState) => {
    const item = selectLatestItem(getState(), clientId);
    if (!item || item.submissionStatus === 'unsent') {
      await dispatch(commitItemChanges(clientId, {report, isNameHidden}));
    } else {
      assertFixedFieldsEqual(item, report);
      await dispatch(
        editQueuedReport({reportId: clientId, comment, isNameHidden}),
      );
    }
  };
}

/** Queues the cleanup of `report`, which is anyone's stored report or the user's own queued one. */
export function enqueueCleanup({
  report,
  lat,
  lon,
  photoFileName = null,
  isNameHidden = false,
}) {
  return (dispatch, getState) => {
    const queuedItem = selectQueueItem(getState(), report.id);
    const reportFields = queuedItem
      ? {}
      : getStoredReportFields(report, selectLatestItem(getState(), report.id));
    return dispatch(
      commitItemChanges(report.id, {
        ...reportFields,
        isNameHidden: queuedItem?.isNameHidden || isNameHidden,
        cleanup: {lat, lon, photoFileName, cleanedAt: new Date().toISOString()},
      }),
    );
  };
}
