import {isMediaKey} from '@tidypin/domain';
import {z} from 'zod';
import {requireActiveUser} from '../core/authorization.js';
import {defineHttpFunction} from '../core/defineHttpFunction.js';
import {auth} from '../core/firebase.js';
import {createFieldRefusal, createRefusal} from '../core/refusal.js';
import {runTransaction} from '../core/runTransaction.js';
import {parseInput} from '../core/schemas.js';
import {encodePhoto} from './encodePhoto.js';
import {
  assertOwnUnusedMedia,
  deleteMediaByKey,
  getMediaReference,
  getVariantReference,
  MEDIA_SIZES,
} from './mediaRecords.js';
import {storeMedia} from './storeMedia.js';

// The bytes of a key never change; a week bounds how long a deleted photo stays in caches.
const CACHE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;

const querySchema = z.object({size: z.enum(MEDIA_SIZES).default('full')});

function parseKey(request) {
  const key = request.path.split('/').at(-1);
  if (!isMediaKey(key)) {
    throw createFieldRefusal('key', 'expected <lowercase uuid>.jpg');
  }
  return key;
}

async function authorizeRequest(request) {
  const [, idToken = ''] =
    /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  const decodedToken = await auth.verifyIdToken(idToken).catch(error => {
    throw createRefusal(
      'unauthenticated',
      `Authorization holds no valid bearer ID token (${error.code})`,
    );
  });
  return requireActiveUser(decodedToken);
}

async function sendPhoto(request, response) {
  const key = parseKey(request);
  const {size} = parseInput(querySchema, request.query);
  const snapshot = await getVariantReference(key, size).get();
  if (!snapshot.exists) {
    throw createRefusal('not-found', `media/${key} does not exist`);
  }
  response
    .set('Cache-Control', `public, max-age=${CACHE_MAX_AGE_SECONDS}, immutable`)
    .type('image/jpeg')
    .send(snapshot.get('bytes'));
}

async function uploadPhoto(request, response) {
  const caller = await authorizeRequest(request);
  const url = await storeMedia({
    key: parseKey(request),
    variants: await encodePhoto(request.rawBody ?? Buffer.alloc(0)),
    uploaderId: caller.id,
    now: new Date(),
  });
  response.json({url});
}

async function deletePhoto(request, response) {
  const caller = await authorizeRequest(request);
  const key = parseKey(request);
  await runTransaction(async transaction => {
    const snapshot = await transaction.get(getMediaReference(key));
    if (snapshot.exists) {
      assertOwnUnusedMedia(snapshot, caller.id);
      deleteMediaByKey(transaction, key);
    }
  });
  response.status(204).end();
}

export const serveMedia = defineHttpFunction({
  options: {memory: '1GiB'},
  handlers: {GET: sendPhoto, PUT: uploadPhoto, DELETE: deletePhoto},
});
