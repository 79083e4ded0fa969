const WIDTH_PIXELS = 2000;
const HEIGHT_PIXELS = 1600;
const GRASS_BLADE_COUNT = 700;
const GRASS_COLORS = ['#3f6b35', '#4f8042', '#2f5a30', '#5d8f4a'];
const BOTTLE_PATH =
  'M-9-60h18v8h-2q0 14 11 26v24q-5 10 0 20v34q0 8-8 8h-20q-8 0-8-8v-34q5-10 0-20v-24q11-12 11-26h-2z';
const BOTTLES = [
  {x: 640, y: 660, scale: 4.6, angle: 1.05, color: '#edcb42'},
  {x: 1480, y: 440, scale: 3, angle: 1.9, color: '#edcb42'},
  {x: 1300, y: 1080, scale: 3.8, angle: -0.5, color: '#d9d7cb'},
];

function drawGrass(context) {
  context.fillStyle = '#34472c';
  context.fillRect(0, 0, WIDTH_PIXELS, HEIGHT_PIXELS);
  Object.assign(context, {lineWidth: 10, lineCap: 'round'});
  for (let index = 0; index < GRASS_BLADE_COUNT; index += 1) {
    const x = Math.random() * WIDTH_PIXELS;
    const y = Math.random() * HEIGHT_PIXELS;
    context.strokeStyle = GRASS_COLORS[index % GRASS_COLORS.length];
    context.stroke(
      new window.Path2D(`M${x} ${y}l${Math.random() * 40 - 20} -70`),
    );
  }
}

export async function drawCameraPhoto() {
  const canvas = new window.OffscreenCanvas(WIDTH_PIXELS, HEIGHT_PIXELS);
  const context = canvas.getContext('2d');
  drawGrass(context);
  BOTTLES.forEach(({x, y, scale, angle, color}) => {
    context.setTransform(scale, 0, 0, scale, x, y);
    context.rotate(angle + Math.random() / 2);
    context.fillStyle = color;
    context.fill(new window.Path2D(BOTTLE_PATH));
  });
  return URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg'}));
}
