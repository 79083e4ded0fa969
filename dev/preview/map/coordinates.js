// Conversions between the values of react-native-maps and those of Leaflet.
export function toLatLng({latitude, longitude}) {
  return [latitude, longitude];
}

export function toMapEvent(latLng, fields) {
  const {lat, lng} = latLng.wrap();
  return {
    nativeEvent: {...fields, coordinate: {latitude: lat, longitude: lng}},
    stopPropagation() {},
  };
}

export function toBounds({latitude, longitude, latitudeDelta, longitudeDelta}) {
  return [
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
  ];
}

/** Adds up `{top, right, bottom, left}` paddings into the options of fitBounds. */
export function toPaddingOptions(...paddings) {
  const sumEdge = edge =>
    paddings.reduce((sum, padding) => sum + (padding?.[edge] ?? 0), 0);
  return {
    paddingTopLeft: [sumEdge('left'), sumEdge('top')],
    paddingBottomRight: [sumEdge('right'), sumEdge('bottom')],
  };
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
