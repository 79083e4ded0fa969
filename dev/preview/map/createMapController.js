import Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  getVisibleRegion,
  toBounds,
  toMapEvent,
  toPaddingOptions,
} from './coordinates';
import {createBackdropLayer} from './createBackdropLayer';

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

  function animateToRegion(region) {
    map.fitBounds(toBounds(region), toPaddingOptions(getProps().mapPadding));
  }

  function reportRegion() {
    const {mapPadding, onRegionChangeComplete} = getProps();
    onRegionChangeComplete?.(getVisibleRegion(map, mapPadding));
  }

  map.on('click', event => getProps().onPress?.(toMapEvent(event.latlng)));
  map.on('moveend', reportRegion);
  animateToRegion(getProps().initialRegion);
  createBackdropLayer().addTo(map);

  return {map, animateToRegion};
}
