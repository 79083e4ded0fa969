function getUploadStages(item, fileNames) {
  return fileNames
    .filter(fileName => fileName && !item.urlsByFileName[fileName])
    .map(fileName => ({type: 'upload', fileName}));
}

/** Returns the requests that `item` still needs, in order. Each one is idempotent. */
export function getPendingStages(item) {
  if (item.isDeleted) {
    return item.isRemovalSettled ? [] : [{type: 'removal'}];
  }
  const stages = [];
  if (item.submissionStatus !== 'accepted') {
    stages.push(...getUploadStages(item, item.report.photoFileNames));
    stages.push({type: 'submission'});
  }
  // The comment of a cleaned report is final, so the update precedes the cleanup.
  if (item.update) {
    stages.push({type: 'update'});
  }
  if (item.cleanup && !item.cleanupResult) {
    stages.push(...getUploadStages(item, [item.cleanup.photoFileName]));
    stages.push({type: 'cleanup'});
  }
  return stages;
}

/** Returns the finished fraction of the stages of an active item; the running stage counts half. */
export function getUploadProgress(item) {
  const finishedCount =
    Object.keys(item.urlsByFileName).length + (item.submissionResult ? 1 : 0);
  const pendingCount = getPendingStages(item).length;
  return pendingCount === 0
    ? 1
    : (finishedCount + 0.5) / (finishedCount + pendingCount);
}
