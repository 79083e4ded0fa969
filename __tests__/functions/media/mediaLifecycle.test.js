import {DAY_MS, getMediaKey} from '@tidypin/domain';
import {firestore} from '../../../functions/src/core/firebase';
import {handleDeleteUnusedMedia} from '../../../functions/src/media/deleteUnusedMedia';
import {readDocument, resetEmulators} from '../../support/emulators';
import {createUpload, readMediaRecord} from '../../support/media';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';

const UPLOADED_AT = new Date('2026-05-01T10:00:00Z');

let uploader;
let url;

beforeEach(async () => {
  await resetEmulators();
  uploader = await createUser();
  url = await createUpload(uploader, UPLOADED_AT);
});

function deleteUnusedMediaAfter(elapsedMs) {
  const now = new Date(UPLOADED_AT.getTime() + elapsedMs);
  return handleDeleteUnusedMedia({now});
}

async function expectMediaDeleted() {
  expect(await readMediaRecord(url)).toBeUndefined();
  expect((await firestore.collectionGroup('variants').get()).size).toBe(0);
}

async function expectSubmissionRefused(user, reason) {
  await expect(createReport(user, {photoUrls: [url]})).rejects.toMatchObject({
    details: {reason},
  });
}

test('a cleanup claims its photo', async () => {
  const report = await createReport(uploader);

  await cleanReport(uploader, report, {cleanPhotoUrl: url});

  expect(await readMediaRecord(url)).toMatchObject({
    usedBy: `reports/${report.id}`,
  });
});

test('a report stores the URL of this server, whichever host the caller names', async () => {
  const foreignUrl = `https://tracker.example/serveMedia/${getMediaKey(url)}`;

  const report = await createReport(uploader, {photoUrls: [foreignUrl]});

  expect(await readDocument(`reports/${report.id}`)).toMatchObject({
    photoUrls: [url],
  });
});

test("a report cannot use another user's upload", async () => {
  await expectSubmissionRefused(await createUser(), 'photo-not-owned');
});

test("a report cannot use another report's photo", async () => {
  await createReport(uploader, {photoUrls: [url]});

  await expectSubmissionRefused(uploader, 'photo-in-use');
});

test('a report cannot use an expired upload', async () => {
  await deleteUnusedMediaAfter(DAY_MS + 1);

  await expectSubmissionRefused(uploader, 'photo-expired');
});

test('a replay succeeds although its photo is in use', async () => {
  const {clientId} = await createReport(uploader, {photoUrls: [url]});

  const replay = await createReport(uploader, {clientId, photoUrls: [url]});

  expect(replay.awardedPoints).toBe(1);
});

test('a removal deletes the photos', async () => {
  const report = await createReport(uploader, {photoUrls: [url]});

  await uploader.call('removeReport', {reportId: report.id});

  await expectMediaDeleted();
});

test('removing an external photo keeps an upload of the same file name', async () => {
  const photoUrls = [`file:///serveMedia/${getMediaKey(url)}`];
  const report = await createReport(uploader, {photoUrls});

  await uploader.call('removeReport', {reportId: report.id});

  expect(await readMediaRecord(url)).toMatchObject({usedBy: null});
});

describe('the scheduled deletion', () => {
  test('keeps an unused upload for a day', async () => {
    await deleteUnusedMediaAfter(DAY_MS);

    expect(await readMediaRecord(url)).toBeDefined();
  });

  test('deletes an older unused upload', async () => {
    await deleteUnusedMediaAfter(DAY_MS + 1);

    await expectMediaDeleted();
  });

  test('keeps a used upload', async () => {
    await createReport(uploader, {photoUrls: [url]});

    await deleteUnusedMediaAfter(365 * DAY_MS);

    expect(await readMediaRecord(url)).toBeDefined();
  });
});
