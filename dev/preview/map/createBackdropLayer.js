import Leaflet from 'leaflet';
import {DEMO_POSITION} from '../../seed/demoAccounts';
import {drawBackdrop} from './drawBackdrop';

const TILE_SIZE_PIXELS = 256;
// Tiles overlap, or their seams would show at fractional zoom levels.
const CANVAS_SIZE_PIXELS = TILE_SIZE_PIXELS + 2;
// The drawing scales across this many zoom levels and then repeats, so every zoom shows a town.
const ZOOM_PERIOD = 3;
const ROTATION_DEGREES = -17;

function createTile({x, y, z: zoom}) {
  const pixelRatio = window.devicePixelRatio;
  const canvas = document.createElement('canvas');
  canvas.width = CANVAS_SIZE_PIXELS * pixelRatio;
  canvas.height = CANVAS_SIZE_PIXELS * pixelRatio;
  canvas.style.width = `${CANVAS_SIZE_PIXELS}px`;

  const origin = Leaflet.CRS.EPSG3857.latLngToPoint(
    Leaflet.latLng(DEMO_POSITION),
    zoom,
  );
  const scale = 2 ** (zoom - Math.round(zoom / ZOOM_PERIOD) * ZOOM_PERIOD);
  const transform = new window.DOMMatrix()
    .scale(pixelRatio)
    .translate(origin.x - x * TILE_SIZE_PIXELS, origin.y - y * TILE_SIZE_PIXELS)
    .scale(scale)
    .rotate(ROTATION_DEGREES);
  drawBackdrop(canvas.getContext('2d'), transform);

  const tile = document.createElement('div');
  tile.append(canvas);
  return tile;
}

export function createBackdropLayer() {
  const BackdropLayer = Leaflet.GridLayer.extend({createTile});
  return new BackdropLayer({tileSize: TILE_SIZE_PIXELS});
}
