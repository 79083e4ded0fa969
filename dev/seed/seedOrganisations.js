import {DAY_MS, getGeohash} from '@tidypin/domain';
import {firestore} from '../../functions/src/core/firebase';
import {handleApplyForOrganisation} from '../../functions/src/organisations/applyForOrganisation';
import {handleCreateInvitation} from '../../functions/src/organisations/createInvitation';
import {handleRedeemInvitation} from '../../functions/src/organisations/redeemInvitation';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS} from './demoAccounts';
import {planBins} from './planBins';
import {planIncidents} from './planIncidents';

const COUNCIL = {
  name: 'Riverside Council',
  type: 'authority',
  contact: 'waste@riverside.example.org',
  territoryBBox: [2.305, 48.843, 2.422, 48.892],
};

const CONTRACTOR = {
  name: 'GreenLoop Recycling',
  type: 'professional',
  contact: 'office@greenloop.example.org',
  territoryBBox: [2.35, 48.86, 2.41, 48.9],
};

async function readOrgId({id}) {
  const user = await firestore.doc(`users/${id}`).get();
  return user.get('orgId');
}

// An interrupted seed has already made some accounts members.
async function ensureApplication(caller, input, now) {
  if (!(await readOrgId(caller))) {
    await handleApplyForOrganisation({caller, input, now});
  }
  return readOrgId(caller);
}

async function ensureMembership(caller, inviter, now) {
  if (!(await readOrgId(caller))) {
    const {code} = await handleCreateInvitation({caller: inviter, now});
    await handleRedeemInvitation({caller, input: {code}, now});
  }
}

function writeLocatedDocuments(collectionPath, orgId, plans) {
  const batch = firestore.batch();
  for (const {id, ...fields} of plans) {
    batch.set(firestore.doc(`${collectionPath}/${id}`), {
      ...fields,
      orgId,
      geohash: getGeohash(fields),
    });
  }
  return batch.commit();
}

export async function seedOrganisations({now}) {
  const subtractDays = days => new Date(now - days * DAY_MS);
  const {authority, applicant} = DEMO_ACCOUNTS;

  await ensureApplication(applicant, CONTRACTOR, subtractDays(1));
  const orgId = await ensureApplication(authority, COUNCIL, subtractDays(200));
  await firestore
    .doc(`organisations/${orgId}`)
    .update({verified: true, status: 'verified'});

  const inviter = {id: authority.id, orgId};
  await ensureMembership(COMMUNITY_ACCOUNTS.chloe, inviter, subtractDays(150));
  await ensureMembership(COMMUNITY_ACCOUNTS.liWei, inviter, subtractDays(40));

  await writeLocatedDocuments('bins', orgId, planBins(now));
  await writeLocatedDocuments('incidents', orgId, planIncidents(now));
}
