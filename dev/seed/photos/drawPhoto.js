import sharp from 'sharp';
import {createRandom} from '../createRandom';
import {
  drawGround,
  PHOTO_HEIGHT_PIXELS,
  PHOTO_WIDTH_PIXELS,
} from './drawGround';
import {LITTER_SHAPES} from './litterShapes';

// The first shape is the subject, near the centre so that a square thumbnail shows it.
const SHAPE_LAYOUT = [
  {x: 410, y: 340, scale: 1.3, maxAngle: 55},
  {x: 700, y: 540, scale: 1.05, maxAngle: 110},
  {x: 730, y: 200, scale: 0.9, maxAngle: 180},
  {x: 250, y: 600, scale: 0.9, maxAngle: 180},
];

const VIGNETTE = `
  <radialGradient id="vignette" r=".75">
    <stop offset=".5" stop-opacity="0"/>
    <stop offset="1" stop-opacity=".35"/>
  </radialGradient>`;

// A silhouette, because an SVG blur filter takes most of the rendering time.
function drawShadow(markup) {
  const silhouette = markup.replace(/#[0-9A-F]+/g, '#000');
  return `<g opacity=".3" transform="translate(7 10)">${silhouette}</g>`;
}

function drawShapes(shapeNames) {
  const random = createRandom(shapeNames.join().length + 1);
  return shapeNames.map((shapeName, index) => {
    const {x, y, scale, maxAngle} = SHAPE_LAYOUT[index];
    const angle = random.getNumber(-maxAngle, maxAngle);
    const markup = `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${LITTER_SHAPES[shapeName]}</g>`;
    return drawShadow(markup) + markup;
  });
}

/** Returns a JPEG of up to four LITTER_SHAPES on `ground`. With none it is an "after" photo. */
export function drawPhoto({ground, shapeNames}) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH_PIXELS}" height="${PHOTO_HEIGHT_PIXELS}">
      <defs>${VIGNETTE}</defs>
      ${drawGround(ground)}
      ${drawShapes(shapeNames).join('')}
      <rect width="100%" height="100%" fill="url(#vignette)"/>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 90}).toBuffer();
}
