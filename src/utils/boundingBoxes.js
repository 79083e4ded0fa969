// A box is [minLon, minLat, maxLon, maxLat]; minLon > maxLon crosses the antimeridian.

export function wrapLongitude(lon) {
  return Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon;
}

export function getLongitudeSpan([minLon, , maxLon]) {
  return maxLon - minLon + (minLon > maxLon ? 360 : 0);
}

/** Android reports a negative longitudeDelta across the antimeridian. */
export function getRegionLongitudeSpan({longitudeDelta}) {
  return longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
}

/** Returns the box of a map region, enlarged `scale` times about its centre. */
export function getRegionBox(region, scale = 1) {
  const halfWidth = (getRegionLongitudeSpan(region) * scale) / 2;
  const halfHeight = (region.latitudeDelta * scale) / 2;
  const spansWorld = halfWidth >= 180;
  return [
    spansWorld ? -180 : wrapLongitude(region.longitude - halfWidth),
    Math.max(region.latitude - halfHeight, -90),
    spansWorld ? 180 : wrapLongitude(region.longitude + halfWidth),
    Math.min(region.latitude + halfHeight, 90),
  ];
}

export function containsBox(outerBox, innerBox) {
  const [outerMinLon, outerMinLat, , outerMaxLat] = outerBox;
  const [minLon, minLat, , maxLat] = innerBox;
  const outerSpan = getLongitudeSpan(outerBox);
  const lonOffset = (minLon - outerMinLon + 360) % 360;
  return (
    minLat >= outerMinLat &&
    maxLat <= outerMaxLat &&
    (outerSpan === 360 || lonOffset + getLongitudeSpan(innerBox) <= outerSpan)
  );
}
