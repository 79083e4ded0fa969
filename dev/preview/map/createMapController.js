import Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  getVisibleRegion,
  toBounds,
  toLatLng,
  toMapEvent,
  toPaddingOptions,
} from './coordinates';
import {createBackdropLayer} from './createBackdropLayer';

const WORLD_REGION = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 120,
  longitudeDelta: 180,
};

/** Creates the Leaflet map in `container`. getProps returns the MapView's current props. */
export function createMapController(container, getProps) {
  const map = Leaflet.map(container, {
    attributionControl: false,
    zoomControl: false,
    fadeAnimation: false,
    // Leaflet ignores a move that is requested during a zoom animation.
    zoomAnimation: false,
    zoomSnap: 0,
    minZoom: 1,
    maxZoom: 20,
    trackResize: false,
    worldCopyJump: true,
  });
  let isGesture = false;

  function fitBounds(bounds, {edgePadding, animated = true} = {}) {
    isGesture = false;
    map.fitBounds(bounds, {
      ...toPaddingOptions(getProps().mapPadding, edgePadding),
      animate: animated ? undefined : false,
    });
  }

  function reportRegion() {
    const {mapPadding, onRegionChangeComplete} = getProps();
    onRegionChangeComplete?.(getVisibleRegion(map, mapPadding), {isGesture});
    isGesture = false;
  }

  function startGesture() {
    isGesture = true;
  }

  container.addEventListener('wheel', startGesture, {passive: true});
  container.addEventListener('dblclick', startGesture, {capture: true});
  map.on('dragstart', startGesture);
  map.on('click', event => getProps().onPress?.(toMapEvent(event.latlng)));
  map.on('moveend', reportRegion);

  const {region, initialRegion} = getProps();
  fitBounds(toBounds(region ?? initialRegion ?? WORLD_REGION));
  createBackdropLayer().addTo(map);

  return {
    map,
    animateToRegion: nextRegion => fitBounds(toBounds(nextRegion)),
    fitToCoordinates: (coordinates, options) =>
      fitBounds(coordinates.map(toLatLng), options),
  };
}
