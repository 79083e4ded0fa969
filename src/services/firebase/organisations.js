import {doc} from 'firebase/firestore';
import {callFunction} from './callFunction';
import {subscribeToDocument} from './documents';

export function subscribeToOrganisation({firestore}, orgId, observer) {
  return subscribeToDocument(doc(firestore, 'organisations', orgId), observer);
}

export function applyForOrganisation(firebase, application) {
  return callFunction(firebase, 'applyForOrganisation', application);
}

export function leaveOrganisation(firebase) {
  return callFunction(firebase, 'leaveOrganisation');
}

export function fetchMembers(firebase) {
  return callFunction(firebase, 'getMembers');
}

export function removeMember(firebase, userId) {
  return callFunction(firebase, 'removeMember', {userId});
}

export function createInvitation(firebase) {
  return callFunction(firebase, 'createInvitation');
}

export function cancelInvitation(firebase, code) {
  return callFunction(firebase, 'cancelInvitation', {code});
}

export function redeemInvitation(firebase, code) {
  return callFunction(firebase, 'redeemInvitation', {code});
}

export function fetchWorkListPage(firebase, {cursor}) {
  return callFunction(firebase, 'getWorkList', {cursor});
}

export function fetchTerritoryStats(firebase, {startDate, endDate}) {
  return callFunction(firebase, 'getTerritoryStats', {startDate, endDate});
}

export function fetchTerritoryExportPage(firebase, request) {
  return callFunction(firebase, 'exportTerritoryReports', request);
}
