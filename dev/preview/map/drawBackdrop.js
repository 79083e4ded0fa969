export const LAND_COLOR = '#1d1f21';

const STREET_COLOR = '#2c2f31';
const AVENUE_COLOR = '#3a3d40';
const PARK_COLOR = '#1e3328';
const RIVER_COLOR = '#172f3f';

const BLOCK_SIZE = 72;
const BLOCK_COUNT = 12;
const PATTERN_SIZE = BLOCK_SIZE * BLOCK_COUNT;

// [column, row, columnCount, rowCount]
const PARK_BLOCKS = [
  [9, 10, 3, 2],
  [2, 7, 1, 1],
  [5, 0, 2, 1],
  [6, 6, 2, 2],
  [2, 0, 1, 1],
];
const RIVER_PATH =
  'M0 230C150 230 200 160 340 170S520 330 660 300 780 230 864 230';

function getGridPath(blockInterval, offset) {
  return Array.from({length: BLOCK_COUNT / blockInterval}, (_, index) => {
    const position = (index * blockInterval + offset) * BLOCK_SIZE;
    return `M${position} 0v${PATTERN_SIZE}M0 ${position}h${PATTERN_SIZE}`;
  }).join('');
}

function strokePath(context, path, strokeStyle, lineWidth) {
  Object.assign(context, {strokeStyle, lineWidth, lineCap: 'square'});
  context.stroke(new window.Path2D(path));
}

function drawParks(context) {
  context.fillStyle = PARK_COLOR;
  context.beginPath();
  PARK_BLOCKS.forEach(blocks => {
    const [x, y, width, height] = blocks.map(count => count * BLOCK_SIZE);
    context.roundRect(x + 4, y + 4, width - 8, height - 8, 8);
  });
  context.fill();
}

const LAYERS = [
  context => strokePath(context, getGridPath(1, 0), STREET_COLOR, 4),
  context => strokePath(context, getGridPath(4, 1), AVENUE_COLOR, 9),
  drawParks,
  context => strokePath(context, RIVER_PATH, RIVER_COLOR, 38),
];

/** Fills the canvas with a repeating town plan. `transform` maps the plan to canvas pixels. */
export function drawBackdrop(context, transform) {
  const {width, height} = context.canvas;
  const center = transform
    .inverse()
    .transformPoint({x: width / 2, y: height / 2});
  const column = Math.round(center.x / PATTERN_SIZE);
  const row = Math.round(center.y / PATTERN_SIZE);
  // A tile is smaller than the pattern, so the four copies around the nearest corner cover it.
  const copyTransforms = [column - 1, column].flatMap(copyColumn =>
    [row - 1, row].map(copyRow =>
      transform.translate(copyColumn * PATTERN_SIZE, copyRow * PATTERN_SIZE),
    ),
  );

  context.resetTransform();
  context.fillStyle = LAND_COLOR;
  context.fillRect(0, 0, width, height);
  LAYERS.forEach(drawLayer =>
    copyTransforms.forEach(copyTransform => {
      context.setTransform(copyTransform);
      drawLayer(context);
    }),
  );
}
