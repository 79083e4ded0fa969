import {detachMember} from '../../../functions/src/organisations/detachMember';
import {requireVerifiedMember} from '../../../functions/src/organisations/requireVerifiedMember';
import {getTerritoryFields} from '../../../functions/src/organisations/territory';
import {readAuditActions, readAuditLog} from '../../support/admin';
import {readDocument, resetEmulators} from '../../support/emulators';
import {
  createBin,
  createIncident,
  createOrganisationMember,
  TERRITORY_BBOX,
} from '../../support/organisations';
import {createAdmin} from '../../support/users';

const REASON = 'We could not reach this address.';

let admin;
let member;

beforeEach(async () => {
  await resetEmulators();
  admin = await createAdmin();
  member = await createOrganisationMember({status: 'pending'});
});

function reviewOrganisation(status) {
  return admin.call('reviewOrganisation', {
    orgId: member.orgId,
    status,
    ...(status !== 'verified' && {reason: REASON}),
  });
}

const readOrganisation = () => readDocument(`organisations/${member.orgId}`);

test('verifies an application, and logs a replay once', async () => {
  await reviewOrganisation('verified');
  await reviewOrganisation('verified');

  expect(await readOrganisation()).toMatchObject({
    status: 'verified',
    verified: true,
  });
  expect(await readAuditActions()).toEqual(['organisationVerified']);
});

test('rejects an application with its reason', async () => {
  await reviewOrganisation('rejected');

  expect(await readOrganisation()).toMatchObject({
    status: 'rejected',
    statusReason: REASON,
    verified: false,
  });
  expect(await readAuditActions()).toEqual(['organisationRejected']);
});

test('ends the access of members on revocation', async () => {
  await reviewOrganisation('verified');
  await reviewOrganisation('revoked');

  await expect(requireVerifiedMember({uid: member.id})).rejects.toMatchObject({
    details: {reason: 'organisation-unverified'},
  });
  expect(await readAuditActions()).toContain('organisationRevoked');
});

test('clears the reason when a revoked organisation is verified again', async () => {
  await reviewOrganisation('verified');
  await reviewOrganisation('revoked');
  await reviewOrganisation('verified');

  expect(await readOrganisation()).toMatchObject({
    verified: true,
    statusReason: null,
  });
});

test('refuses a second, conflicting decision', async () => {
  await reviewOrganisation('verified');

  await expect(reviewOrganisation('rejected')).rejects.toMatchObject({
    details: {reason: 'status-changed'},
  });
});

test('refuses to verify an organisation that has no members', async () => {
  await reviewOrganisation('verified');
  await detachMember({userId: member.id, now: new Date()});

  await expect(reviewOrganisation('verified')).rejects.toMatchObject({
    details: {reason: 'status-changed'},
  });
});

test('unpublishes the bins and incidents of a revoked organisation only', async () => {
  const [bin, incident, otherBin] = await Promise.all([
    createBin(member),
    createIncident(member),
    createBin({orgId: 'other'}),
  ]);
  await reviewOrganisation('verified');
  await reviewOrganisation('revoked');

  await admin.call('unpublishOrganisation', {orgId: member.orgId});

  expect(await readDocument(`bins/${bin.id}`)).toMatchObject({active: false});
  expect(await readDocument(`incidents/${incident.id}`)).toMatchObject({
    status: 'closed',
  });
  expect(await readDocument(`bins/${otherBin.id}`)).toMatchObject({
    active: true,
  });
  expect(await readAuditActions()).toContain('organisationUnpublished');
});

test('refuses to unpublish a verified organisation', async () => {
  await reviewOrganisation('verified');

  await expect(
    admin.call('unpublishOrganisation', {orgId: member.orgId}),
  ).rejects.toMatchObject({details: {reason: 'status-changed'}});
});

test('corrects a territory and logs the previous one', async () => {
  const territoryBBox = [179.5, -17, -179.5, -16];

  await admin.call('correctTerritory', {orgId: member.orgId, territoryBBox});

  expect(await readOrganisation()).toMatchObject(
    getTerritoryFields(territoryBBox),
  );
  expect(await readAuditLog()).toMatchObject([
    {action: 'territoryCorrected', details: {previousBBox: TERRITORY_BBOX}},
  ]);
});

test('does not log an unchanged territory', async () => {
  await admin.call('correctTerritory', {
    orgId: member.orgId,
    territoryBBox: TERRITORY_BBOX,
  });

  expect(await readAuditActions()).toEqual([]);
});
