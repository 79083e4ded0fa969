// media/{key} holds uploaderId and usedBy; media/{key}/variants/{size} holds the bytes.
import {getMediaKey} from '@tidypin/domain';
import {defineString, projectID} from 'firebase-functions/params';
import {firestore} from '../core/firebase.js';
import {createFieldRefusal, createRefusal} from '../core/refusal.js';

export const MEDIA_SIZES = ['full', 'thumbnail'];

const externalUrlPrefixes = defineString('EXTERNAL_MEDIA_URL_PREFIXES', {
  default: '',
  description:
    'Comma-separated URL prefixes of another media store, each ending in a slash',
});

/** PUBLIC_FUNCTIONS_URL overrides the address at which phones reach the functions. */
export function getMediaUrl(key) {
  const functionsUrl =
    process.env.PUBLIC_FUNCTIONS_URL ||
    `https://us-central1-${projectID.value()}.cloudfunctions.net`;
  return `${functionsUrl}/serveMedia/${key}`;
}

export function getMediaReference(key) {
  return firestore.doc(`media/${key}`);
}

export function getVariantReference(key, size) {
  return firestore.doc(`media/${key}/variants/${size}`);
}

/** Adds an unused upload to `writer`, a transaction or a batch. */
export function createMedia(writer, {key, variants, uploaderId, now}) {
  writer.create(getMediaReference(key), {
    uploaderId,
    usedBy: null,
    createdAt: now,
  });
  for (const size of MEDIA_SIZES) {
    writer.set(getVariantReference(key, size), {bytes: variants[size]});
  }
}

export function assertOwnUnusedMedia(snapshot, userId) {
  if (snapshot.get('uploaderId') !== userId) {
    throw createRefusal(
      'photo-not-owned',
      `${snapshot.ref.path} was uploaded by another user`,
    );
  }
  if (snapshot.get('usedBy')) {
    throw createRefusal(
      'photo-in-use',
      `${snapshot.ref.path} is used by ${snapshot.get('usedBy')}`,
    );
  }
}

function hasExternalPrefix(url) {
  return externalUrlPrefixes
    .value()
    .split(',')
    .map(prefix => prefix.trim())
    .some(prefix => prefix !== '' && url.startsWith(prefix));
}

/**
 * Returns the URL to store for an unused upload of uploaderId. It is rebuilt from the key, so a
 * caller cannot point other users' phones at another host. `field` names the input in a refusal.
 */
export async function verifyMediaUrl(transaction, {url, uploaderId, field}) {
  const key = getMediaKey(url);
  if (!key) {
    if (hasExternalPrefix(url)) {
      return url;
    }
    throw createFieldRefusal(field, `${url} is not a URL of the media store`);
  }
  const snapshot = await transaction.get(getMediaReference(key));
  if (!snapshot.exists) {
    throw createRefusal('photo-expired', `media/${key} does not exist`, {url});
  }
  assertOwnUnusedMedia(snapshot, uploaderId);
  return getMediaUrl(key);
}

function getMediaKeys(urls) {
  return urls.map(getMediaKey).filter(Boolean);
}

/** Marks verified uploads as used by the document path usedBy. Skips null and external URLs. */
export function claimMedia(writer, urls, usedBy) {
  for (const key of getMediaKeys(urls)) {
    writer.update(getMediaReference(key), {usedBy});
  }
}

export function deleteMediaByKey(writer, key) {
  writer.delete(getMediaReference(key));
  for (const size of MEDIA_SIZES) {
    writer.delete(getVariantReference(key, size));
  }
}

/** Skips null and external URLs. */
export function deleteMedia(writer, urls) {
  for (const key of getMediaKeys(urls)) {
    deleteMediaByKey(writer, key);
  }
}
