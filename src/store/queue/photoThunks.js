import {v4 as createUuid} from 'uuid';
import {flushStorage} from '../persistence';
import {getPhotoFileNames} from './queueItem';
import {selectAllItems} from './queueSlice';

function selectQueuedFileNames(state) {
  return selectAllItems(state).flatMap(getPhotoFileNames);
}

function selectDraftFileNames(state) {
  return Object.values(state.drafts.byUserId).flatMap(
    draft => draft.photoFileNames,
  );
}

// A file that cannot be deleted now is an orphan, which the next launch deletes.
async function deleteFiles(fileSystem, fileNames) {
  await Promise.allSettled(fileNames.map(name => fileSystem.deletePhoto(name)));
}

/** Stores a resized, metadata-free copy of sourceUri and returns its file name, which is also its media key. */
export function importPhoto(sourceUri) {
  return async (dispatch, getState, {imageResizer, fileSystem}) => {
    const resizedUri = await imageResizer.resizePhoto(sourceUri);
    // iOS changes the app container path on update, so only fileName is kept.
    const fileName = `${createUuid()}.jpg`;
    await fileSystem.savePhoto(resizedUri, fileName);
    return fileName;
  };
}

/** Deletes a photo removed from a form. One that a queue item uses stays, as its edit may be cancelled. */
export function discardPhoto(fileName) {
  return async (dispatch, getState, {fileSystem}) => {
    if (!selectQueuedFileNames(getState()).includes(fileName)) {
      await deleteFiles(fileSystem, [fileName]);
    }
  };
}

/** Deletes those of fileNames that no item or draft of any account uses. */
export function deleteUnusedPhotos(fileNames) {
  return async (dispatch, getState, {fileSystem}) => {
    const flushes = await Promise.allSettled([
      dispatch(flushStorage('queue')),
      dispatch(flushStorage('drafts')),
    ]);
    // The stored state may then still name these files.
    if (flushes.some(({status}) => status === 'rejected')) {
      return;
    }
    const usedFileNames = new Set([
      ...selectQueuedFileNames(getState()),
      ...selectDraftFileNames(getState()),
    ]);
    await deleteFiles(
      fileSystem,
      fileNames.filter(fileName => !usedFileNames.has(fileName)),
    );
  };
}

/** Deletes the photos left by a process that ended mid-form. Must run before any form opens. */
export function deleteOrphanedPhotos() {
  return async (dispatch, getState, {fileSystem}) => {
    // A listing that fails is repeated at the next launch.
    const fileNames = await fileSystem.listPhotos().catch(() => []);
    await dispatch(deleteUnusedPhotos(fileNames));
  };
}
