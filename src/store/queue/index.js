export {editQueuedReport, enqueueCleanup, enqueueReport} from './enqueueThunks';
export {isQuotaError} from './getFailureChanges';
export {getUploadProgress} from './getPendingStages';
export {
  deleteQueuedCleanup,
  deleteQueuedReport,
  eraseUserQueue,
  retryQueueItem,
} from './itemThunks';
export {deleteOrphanedPhotos, discardPhoto, importPhoto} from './photoThunks';
export {
  queueActivitySlice,
  selectRemovedReportIds,
  setEditedReportId,
} from './queueActivitySlice';
export {isOwnSubmission} from './queueItem';
export {
  selectCleanupDelivery,
  selectQueueItem,
  selectQueueItemCount,
  selectQueueItems,
  selectQueueStatus,
  selectReportDelivery,
} from './queueSelectors';
export {queueSlice} from './queueSlice';
export {
  selectLatestItems,
  selectLocalReportChanges,
  toLocalReport,
} from './selectLocalReportChanges';
export {startQueueRunner} from './startQueueRunner';
