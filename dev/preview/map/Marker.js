import Leaflet from 'leaflet';
import {useContext, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import {toLatLng, toMapEvent} from './coordinates';
import {MapContext} from './MapContext';

// Leaflet adds the marker's y position in pixels to its offset.
const Z_INDEX_MULTIPLIER = 10_000;

function createLeafletMarker(element, coordinate) {
  return Leaflet.marker(toLatLng(coordinate), {
    icon: Leaflet.divIcon({html: element, className: '', iconSize: [0, 0]}),
    keyboard: false,
  });
}

function getContentStyle({x, y}) {
  return {
    position: 'absolute',
    display: 'flex',
    width: 'max-content',
    transform: `translate(${-x * 100}%, ${-y * 100}%)`,
  };
}

export function Marker({
  coordinate,
  anchor = {x: 0.5, y: 1},
  zIndex = 0,
  draggable = false,
  accessibilityLabel,
  onPress,
  onDragEnd,
  children,
}) {
  const {latitude, longitude} = coordinate;
  const map = useContext(MapContext);
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() => createLeafletMarker(element, coordinate));

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [marker, map]);

  useEffect(() => {
    marker
      .setLatLng([latitude, longitude])
      .setZIndexOffset(zIndex * Z_INDEX_MULTIPLIER);
    marker.dragging[draggable ? 'enable' : 'disable']();
  }, [marker, latitude, longitude, zIndex, draggable]);

  useEffect(() => {
    const listeners = {
      click: () =>
        onPress?.(toMapEvent(marker.getLatLng(), {action: 'marker-press'})),
      dragend: () => onDragEnd?.(toMapEvent(marker.getLatLng())),
    };
    marker.on(listeners);
    return () => {
      marker.off(listeners);
    };
  }, [marker, onPress, onDragEnd]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={getContentStyle(anchor)}>
      {children}
    </div>,
    element,
  );
}
