import {randomUUID} from 'node:crypto';
import {getDayId, getThumbnailUrl, MAX_UPLOADS_PER_DAY} from '@tidypin/domain';
import sharp from 'sharp';
import {firestore} from '../../../functions/src/core/firebase';
import {readCollection, resetEmulators} from '../../support/emulators';
import {
  createAuthorizationHeader,
  fetchFunction,
} from '../../support/httpFunctions';
import {createImage} from '../../support/media';
import {createReport} from '../../support/reports';
import {createUser} from '../../support/users';

const KEY = `${randomUUID()}.jpg`;

let uploader;

beforeEach(async () => {
  await resetEmulators();
  uploader = await createUser();
});

async function putPhoto(user, {key = KEY, width = 640, body} = {}) {
  return fetchFunction(`serveMedia/${key}`, {
    method: 'PUT',
    headers: {
      'Content-Type': 'image/jpeg',
      ...(user && (await createAuthorizationHeader(user))),
    },
    body: body ?? (await createImage({width}).toBuffer()),
  });
}

async function deletePhoto(user) {
  return fetchFunction(`serveMedia/${KEY}`, {
    method: 'DELETE',
    headers: await createAuthorizationHeader(user),
  });
}

async function fetchWidth(url) {
  const response = await fetch(url);
  const bytes = Buffer.from(await response.arrayBuffer());
  return (await sharp(bytes).metadata()).width;
}

async function expectRefusal(response, status, reason) {
  expect(await response.json()).toMatchObject({error: {reason}});
  expect(response.status).toBe(status);
}

function exhaustUploadQuota() {
  return firestore
    .doc(`users/${uploader.id}/quotas/uploads`)
    .set({dayId: getDayId(new Date()), count: MAX_UPLOADS_PER_DAY});
}

test('refuses an upload without an ID token', async () => {
  await expectRefusal(await putPhoto(null), 401, 'unauthenticated');
});

test('refuses an upload of a suspended user', async () => {
  await firestore.doc(`users/${uploader.id}`).update({isSuspended: true});

  await expectRefusal(await putPhoto(uploader), 403, 'account-suspended');
});

test('refuses an upload above the daily limit', async () => {
  await exhaustUploadQuota();

  await expectRefusal(await putPhoto(uploader), 429, 'upload-limit-reached');
});

test.each([
  [{key: 'photo.jpg'}, 'invalid-argument'],
  [{body: '<svg/>'}, 'photo-invalid'],
  [{body: ''}, 'photo-invalid'],
])('refuses the upload %j and stores nothing', async (options, reason) => {
  await expectRefusal(await putPhoto(uploader, options), 400, reason);
  expect(await readCollection('media')).toEqual([]);
});

test('lets no cache keep the 404 of a missing photo', async () => {
  const response = await fetchFunction(`serveMedia/${KEY}`);

  await expectRefusal(response, 404, 'not-found');
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

test('answers the CORS preflight of an upload', async () => {
  const {headers} = await fetchFunction(`serveMedia/${KEY}`, {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost:5173',
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': 'authorization',
    },
  });

  expect(headers.get('Access-Control-Allow-Methods')).toContain('PUT');
  expect(headers.get('Access-Control-Allow-Headers')).toBe('authorization');
});

describe('an uploaded photo', () => {
  let url;

  beforeEach(async () => {
    ({url} = await (await putPhoto(uploader)).json());
  });

  test('is served in both sizes without a login', async () => {
    expect(await fetchWidth(url)).toBe(640);
    expect(await fetchWidth(getThumbnailUrl(url))).toBe(320);
  });

  test('is served as a cacheable JPEG', async () => {
    const {headers} = await fetch(url);

    expect(headers.get('Content-Type')).toBe('image/jpeg');
    expect(headers.get('Cache-Control')).toContain('max-age=604800');
  });

  test('keeps its bytes on a replay, which needs no quota', async () => {
    await exhaustUploadQuota();

    const response = await putPhoto(uploader, {width: 100});

    expect(await response.json()).toEqual({url});
    expect(await fetchWidth(url)).toBe(640);
  });

  test('cannot be overwritten by another user', async () => {
    const response = await putPhoto(await createUser());

    await expectRefusal(response, 409, 'photo-key-taken');
  });

  test('can be deleted by its uploader, repeatedly', async () => {
    await deletePhoto(uploader);

    expect((await deletePhoto(uploader)).status).toBe(204);
    expect((await fetch(url)).status).toBe(404);
  });

  test('cannot be deleted by another user', async () => {
    const response = await deletePhoto(await createUser());

    await expectRefusal(response, 403, 'photo-not-owned');
  });

  test('cannot be deleted while a report uses it', async () => {
    await createReport(uploader, {photoUrls: [url]});

    await expectRefusal(await deletePhoto(uploader), 400, 'photo-in-use');
  });
});
