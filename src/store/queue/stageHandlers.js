// A handler sends one stage of `item` and returns the changes that record its result. The user can
// change the item during the request; getItem() returns its current value.
import {
  markReportCleaned,
  removeReport,
  submitReport,
  updateReport,
} from '../../services/firebase/reportCommands';
import {classifyError} from '../../utils/errors';
import {flushStorage} from '../persistence';
import {updateItem} from './queueSlice';

function rethrowUnlessCleaned(error) {
  if (classifyError(error).reason !== 'already-cleaned') {
    throw error;
  }
}

async function sendUpload({item, stage: {fileName}, sendRequest}) {
  const url = await sendRequest(({mediaStore, fileSystem}) =>
    mediaStore.upload(fileSystem.getPhotoUri(fileName), fileName),
  );
  return {urlsByFileName: {...item.urlsByFileName, [fileName]: url}};
}

async function sendSubmission({item, getItem, sendRequest, dispatch}) {
  // Stored first: after a restart, an edit or a deletion must still reach the server.
  dispatch(updateItem({id: item.id, changes: {submissionStatus: 'attempted'}}));
  await dispatch(flushStorage('queue'));

  const {photoFileNames, ...fields} = item.report;
  const photoUrls = photoFileNames.map(name => item.urlsByFileName[name]);
  const {awardedPoints} = await sendRequest(({firebase}) =>
    submitReport(firebase, {
      ...fields,
      clientId: item.reportId,
      photoUrls,
      isNameHidden: item.isNameHidden,
    }),
  );
  return {
    submissionStatus: 'accepted',
    submissionResult: {awardedPoints, acceptedAt: Date.now()},
    report: {...getItem()?.report, photoUrls},
    error: null,
  };
}

async function sendUpdate({item, getItem, sendRequest, onConflict}) {
  const {reportId, update} = item;
  try {
    await sendRequest(({firebase}) =>
      updateReport(firebase, {reportId, ...update}),
    );
  } catch (error) {
    rethrowUnlessCleaned(error);
    await sendRequest(({firebase}) =>
      updateReport(firebase, {reportId, isNameHidden: update.isNameHidden}),
    );
    onConflict('update', item.reportId);
  }
  return getItem()?.update === update ? {update: null} : {};
}

async function sendCleanup({item, sendRequest, onConflict}) {
  const {lat, lon, photoFileName} = item.cleanup;
  try {
    const {awardedPoints} = await sendRequest(({firebase}) =>
      markReportCleaned(firebase, {
        reportId: item.reportId,
        lat,
        lon,
        cleanPhotoUrl: photoFileName && item.urlsByFileName[photoFileName],
        isNameHidden: item.isNameHidden,
      }),
    );
    return {cleanupResult: {awardedPoints}};
  } catch (error) {
    rethrowUnlessCleaned(error);
    onConflict('cleanup', item.reportId);
    return {cleanupResult: {awardedPoints: 0, error: classifyError(error)}};
  }
}

async function sendRemoval({item, sendRequest, onConflict}) {
  try {
    await sendRequest(({firebase}) => removeReport(firebase, item.reportId));
  } catch (error) {
    rethrowUnlessCleaned(error);
    onConflict('removal', item.reportId);
  }
  return {isRemovalSettled: true};
}

export const STAGE_HANDLERS = {
  upload: sendUpload,
  submission: sendSubmission,
  update: sendUpdate,
  cleanup: sendCleanup,
  removal: sendRemoval,
};
