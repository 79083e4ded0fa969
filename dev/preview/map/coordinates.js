// Conversions between the values of react-native-maps and those of Leaflet.
export function toLatLng({latitude, longitude}) {
  return [latitude, longitude];
}

export function toMapEvent(latLng, fields) {
  const {lat, lng} = latLng.wrap();
  return {
    nativeEvent: {...fields, coordinate: {latitude: lat, longitude: lng}},
  };
}

export function toBounds({latitude, longitude, latitudeDelta, longitudeDelta}) {
  return [
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
  ];
}

/** Converts mapPadding to the options of fitBounds. */
export function toPaddingOptions({
  top = 0,
  right = 0,
  bottom = 0,
  left = 0,
} = {}) {
  return {paddingTopLeft: [left, top], paddingBottomRight: [right, bottom]};
}

/** As in Google Maps, the region excludes the padding. */
export function getVisibleRegion(map, mapPadding) {
  const {paddingTopLeft, paddingBottomRight} = toPaddingOptions(mapPadding);
  const northWest = map.containerPointToLatLng(paddingTopLeft);
  const southEast = map.containerPointToLatLng(
    map.getSize().subtract(paddingBottomRight),
  );
  const center = map.wrapLatLng([
    (northWest.lat + southEast.lat) / 2,
    (northWest.lng + southEast.lng) / 2,
  ]);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}
