// GPS keeps sharpening for a while; after this, a better fix may mean that the user has walked on.
const PIN_REFINEMENT_WINDOW_MS = 20_000;

/**
 * Decides whether a GPS fix becomes the pin. A pin from GPS has accuracyMeters;
 * one that the user placed has none and never moves.
 */
export function shouldPinFollowFix({pin, capturedAt}, fix, now) {
  if (capturedAt === null) {
    return false;
  }
  if (pin === null) {
    return true;
  }
  const isMoreAccurate =
    pin.accuracyMeters !== undefined && fix.accuracyMeters < pin.accuracyMeters;
  return (
    isMoreAccurate && now - new Date(capturedAt) <= PIN_REFINEMENT_WINDOW_MS
  );
}

export function toQueuedReport(
  {clientId, photoFileNames, categoryIds, comment, capturedAt, pin},
  isNameHidden,
) {
  return {
    clientId,
    photoFileNames,
    categoryIds,
    comment: comment.trim(),
    lat: pin.lat,
    lon: pin.lon,
    capturedAt,
    isNameHidden,
  };
}

export function toDraft({lat, lon, comment, ...fields}) {
  return {
    ...fields,
    comment: comment ?? '',
    pin: {lat, lon, isSaved: true},
    step: 'photos',
  };
}
