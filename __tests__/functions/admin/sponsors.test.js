import {randomUUID} from 'node:crypto';
import {getMediaKey, MAX_SPONSOR_COUNT} from '@tidypin/domain';
import {storeMedia} from '../../../functions/src/media/storeMedia';
import {readAuditActions, storeCompetition} from '../../support/admin';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {createAdmin, createUser} from '../../support/users';

let admin;
let competitionId;
let logoUrl;

function uploadLogo(user) {
  return storeMedia({
    key: `${randomUUID()}.jpg`,
    variants: {full: Buffer.from('full'), thumbnail: Buffer.from('thumbnail')},
    uploaderId: user.id,
    now: new Date(),
  });
}

function saveSponsor(overrides) {
  return admin.call('saveSponsor', {
    sponsorId: 'farm',
    competitionId,
    name: 'Verdelle Farms',
    logoUrl,
    ...overrides,
  });
}

beforeEach(async () => {
  await resetEmulators();
  admin = await createAdmin();
  competitionId = await storeCompetition(2, 4);
  logoUrl = await uploadLogo(admin);
  await saveSponsor();
});

test('stores a sponsor and claims its logo', async () => {
  expect(await readDocument('sponsors/farm')).toEqual({
    name: 'Verdelle Farms',
    competitionId,
    logoUrl,
  });
  expect(await readCollection('media')).toMatchObject([
    {usedBy: 'sponsors/farm'},
  ]);
});

test('keeps the logo of a renamed sponsor', async () => {
  await saveSponsor({name: 'Verdelle'});

  expect(await readCollection('media')).toMatchObject([
    {id: getMediaKey(logoUrl)},
  ]);
  expect(await readAuditActions()).toEqual([
    'sponsorCreated',
    'sponsorUpdated',
  ]);
});

test('logs a replayed creation once', async () => {
  await saveSponsor();

  expect(await readAuditActions()).toEqual(['sponsorCreated']);
});

test('deletes a replaced logo', async () => {
  const nextLogoUrl = await uploadLogo(admin);

  await saveSponsor({logoUrl: nextLogoUrl});

  expect(await readCollection('media')).toMatchObject([
    {id: getMediaKey(nextLogoUrl)},
  ]);
});

test('refuses a logo that another user uploaded', async () => {
  const request = saveSponsor({logoUrl: await uploadLogo(await createUser())});

  await expect(request).rejects.toMatchObject({
    details: {reason: 'photo-not-owned'},
  });
});

test('refuses an unknown competition', async () => {
  await expect(saveSponsor({competitionId: 'missing'})).rejects.toMatchObject({
    details: {reason: 'not-found'},
  });
});

test('refuses a sponsor above the limit', async () => {
  const addSponsor = index =>
    saveSponsor({sponsorId: `sponsor-${index}`, logoUrl: 'file:///logo.jpg'});
  for (let index = 1; index < MAX_SPONSOR_COUNT; index++) {
    await addSponsor(index);
  }

  await expect(addSponsor(MAX_SPONSOR_COUNT)).rejects.toMatchObject({
    details: {reason: 'sponsor-limit-reached'},
  });
});

test('deletes a sponsor with its logo', async () => {
  await admin.call('deleteSponsor', {sponsorId: 'farm'});

  expect(await readCollection('sponsors')).toEqual([]);
  expect(await readCollection('media')).toEqual([]);
  expect(await readAuditActions()).toEqual([
    'sponsorCreated',
    'sponsorDeleted',
  ]);
});

test('deletes sponsors and logos with their competition', async () => {
  await admin.call('deleteCompetition', {competitionId});

  expect(await readCollection('sponsors')).toEqual([]);
  expect(await readCollection('media')).toEqual([]);
});
