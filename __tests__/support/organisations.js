import {getGeohash} from '@tidypin/domain';
import {DEMO_POSITION} from '../../dev/seed/demoAccounts';
import {firestore} from '../../functions/src/core/firebase';
import {createUser} from './users';

/** Central Paris, about 8 km by 7 km around DEMO_POSITION. */
export const TERRITORY_BBOX = [2.31, 48.835, 2.42, 48.9];

export const APPLICATION = {
  name: 'Riverside Council',
  type: 'authority',
  contact: 'waste@riverside.example.org',
  territoryBBox: TERRITORY_BBOX,
};

export function setOrganisationStatus(orgId, status, statusReason = null) {
  return firestore
    .doc(`organisations/${orgId}`)
    .update({status, statusReason, verified: status === 'verified'});
}

/** Creates an organisation and returns its applicant, with `orgId`. */
export async function createOrganisationMember({
  status = 'verified',
  statusReason,
  displayName = 'Camille D.',
  ...overrides
} = {}) {
  const user = await createUser({displayName});
  const {orgId} = await user.call('applyForOrganisation', {
    ...APPLICATION,
    ...overrides,
  });
  await setOrganisationStatus(orgId, status, statusReason);
  return {...user, orgId};
}

/** Creates a user who joins the inviter's organisation. */
export async function inviteColleague(inviter, displayName = 'Chloé P.') {
  const user = await createUser({displayName});
  const {code} = await inviter.call('createInvitation');
  const {orgId} = await user.call('redeemInvitation', {code});
  return {...user, orgId};
}

async function addLocatedDocument(collectionPath, fields) {
  const data = {...DEMO_POSITION, note: '', createdAt: new Date(), ...fields};
  const {id} = await firestore
    .collection(collectionPath)
    .add({...data, geohash: getGeohash(data)});
  return {id, ...data};
}

/** Stores an active glass bin at DEMO_POSITION. */
export function createBin({orgId}, overrides) {
  return addLocatedDocument('bins', {
    orgId,
    kind: 'bin',
    categoryIds: ['glass'],
    active: true,
    ...overrides,
  });
}

/** Stores an open bulky incident at DEMO_POSITION. */
export function createIncident({orgId}, overrides) {
  return addLocatedDocument('incidents', {
    orgId,
    reportId: null,
    kind: 'bulky',
    severity: 'medium',
    status: 'open',
    closedAt: null,
    ...overrides,
  });
}
