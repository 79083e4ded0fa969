import {createRandom} from '../createRandom';

export const PHOTO_WIDTH_PIXELS = 960;
export const PHOTO_HEIGHT_PIXELS = 760;

function drawBackground(color) {
  return `<rect width="100%" height="100%" fill="${color}"/>`;
}

function scatterShapes(random, {count, colors, maxAngle = 180, path}) {
  return Array.from({length: count}, () => {
    const x = random.getNumber(0, PHOTO_WIDTH_PIXELS);
    const y = random.getNumber(0, PHOTO_HEIGHT_PIXELS);
    const angle = random.getNumber(-maxAngle, maxAngle);
    const scale = random.getNumber(0.6, 1.4);
    return `<path d="${path}" fill="${random.pickItem(colors)}" transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})"/>`;
  }).join('');
}

function drawLeaves(random, count) {
  return scatterShapes(random, {
    count,
    colors: ['#B9803A', '#C99A45', '#8F6A34', '#7C8A3C'],
    path: 'M-17 0Q0-15 17 0Q0 15-17 0L-25 2Z',
  });
}

function drawGrit(random, colors) {
  return scatterShapes(random, {
    count: 420,
    colors,
    path: 'M-3 0L0-2 3 0 1 3Z',
  });
}

function drawStones(random, {width, height, radius, colors}) {
  const stones = [];
  for (let row = -3; row * height < PHOTO_HEIGHT_PIXELS + 200; row++) {
    for (let column = -3; column * width < PHOTO_WIDTH_PIXELS + 100; column++) {
      stones.push(
        `<rect x="${(column + (row % 2) / 2) * width}" y="${row * height}" width="${width - 6}" height="${height - 6}" rx="${radius}" fill="${random.pickItem(colors)}"/>`,
      );
    }
  }
  return `<g transform="rotate(-9)">${stones.join('')}</g>`;
}

const GROUND_LAYERS = {
  grass: random => [
    drawBackground('#3B5A2C'),
    scatterShapes(random, {
      count: 1300,
      colors: ['#2F4D24', '#476B33', '#527A39', '#638C43'],
      maxAngle: 28,
      path: 'M-3 18Q-3-4 5-20Q2 0 3 18Z',
    }),
    drawLeaves(random, 6),
  ],
  pavement: random => [
    drawBackground('#55565A'),
    drawStones(random, {
      width: 250,
      height: 170,
      radius: 5,
      colors: ['#77787B', '#7E7F81', '#717276', '#838384'],
    }),
    drawGrit(random, ['#6A6B6F', '#8C8C8E']),
    drawLeaves(random, 9),
  ],
  cobblestones: random => [
    drawBackground('#37332F'),
    drawStones(random, {
      width: 104,
      height: 76,
      radius: 18,
      colors: ['#625C56', '#6B645C', '#57534F', '#736A60', '#5D5A58'],
    }),
    drawLeaves(random, 12),
  ],
  asphalt: random => [
    drawBackground('#3C3F45'),
    drawGrit(random, ['#4D5158', '#30333A', '#595D64']),
    '<path d="M0 0H960V40L0 150Z" fill="#7B7C7F"/>',
    '<path d="M-9 150L969 38" stroke="#9C9C9B" stroke-width="40" stroke-dasharray="210 5"/>',
    '<path d="M-9 730L969 618" stroke="#CFCBBE" stroke-width="22" stroke-dasharray="190 110"/>',
    drawLeaves(random, 7),
  ],
  sand: random => [
    drawBackground('#B59B6E'),
    drawGrit(random, ['#A08659', '#C9B286', '#8D7650']),
    scatterShapes(random, {
      count: 36,
      colors: ['#8C8272', '#D3C6AA', '#9B8A6C'],
      path: 'M-12 0Q-10-10 2-9Q14-6 12 3Q6 11-4 9Q-12 7-12 0Z',
    }),
  ],
};

/** Returns SVG markup. A ground is always drawn the same, so before and after photos match. */
export function drawGround(ground) {
  return GROUND_LAYERS[ground](createRandom(7)).join('');
}
