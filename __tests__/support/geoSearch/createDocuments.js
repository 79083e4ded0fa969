import {createDocument} from './createDocument';

const GOLDEN_ANGLE_DEGREES = 137.508;

/** Returns `count` documents spread evenly over a disc. */
export function createDocuments(count, center, radiusMeters, idPrefix = 'doc') {
  return Array.from({length: count}, (_, index) =>
    createDocument(
      `${idPrefix}-${index}`,
      center,
      radiusMeters * Math.sqrt((index + 0.5) / count),
      index * GOLDEN_ANGLE_DEGREES,
    ),
  );
}
