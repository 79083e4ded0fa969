import {callFunction} from './callFunction';

export function submitReport(firebase, input) {
  return callFunction(firebase, 'submitReport', input);
}

export function markReportCleaned(firebase, input) {
  return callFunction(firebase, 'markReportCleaned', input);
}

export function updateReport(firebase, input) {
  return callFunction(firebase, 'updateReport', input);
}

export function removeReport(firebase, reportId) {
  return callFunction(firebase, 'removeReport', {reportId});
}
