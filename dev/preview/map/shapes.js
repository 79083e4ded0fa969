import Leaflet from 'leaflet';
import {useContext, useEffect} from 'react';
import {toLatLng} from './coordinates';
import {MapContext} from './MapContext';

function toPathOptions({
  strokeColor = 'black',
  strokeWidth = 1,
  fillColor = 'transparent',
  lineDashPattern,
}) {
  return {
    color: strokeColor,
    weight: strokeWidth,
    fillColor,
    fillOpacity: 1,
    dashArray: lineDashPattern?.join(' '),
    lineCap: 'butt',
    interactive: false,
  };
}

function MapLayer({layer}) {
  const map = useContext(MapContext);
  useEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
  return null;
}

export function Circle({center, radius, ...style}) {
  const options = {radius, ...toPathOptions(style)};
  return <MapLayer layer={Leaflet.circle(toLatLng(center), options)} />;
}

export function Polygon({coordinates, ...style}) {
  const latLngs = coordinates.map(toLatLng);
  return <MapLayer layer={Leaflet.polygon(latLngs, toPathOptions(style))} />;
}
