import {getMediaKey} from '@tidypin/domain';
import sharp from 'sharp';
import {seedMedia} from '../../dev/seed/seedMedia';
import {readDocument} from './emulators';

/** Returns a sharp pipeline for a JPEG. noiseSigma makes it harder to compress. */
export function createImage({width = 64, height = 48, noiseSigma} = {}) {
  const fill = noiseSigma
    ? {noise: {type: 'gaussian', mean: 128, sigma: noiseSigma}}
    : {background: 'green'};
  return sharp({create: {width, height, channels: 3, ...fill}}).jpeg();
}

/** Stores an unused upload of `user` and returns its URL. */
export async function createUpload(user, now = new Date()) {
  const bytes = await createImage().toBuffer();
  const variants = {full: bytes, thumbnail: bytes};
  return seedMedia({variants, uploaderId: user.id, now});
}

export function readMediaRecord(url) {
  return readDocument(`media/${getMediaKey(url)}`);
}
