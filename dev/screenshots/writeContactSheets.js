import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {SCREEN_SIZES} from '../preview/screenSizes';

const SCREENS_PER_SHEET = 5;
const GAP_PIXELS = 12;
const LABEL_HEIGHT_PIXELS = 32;
const COLUMN_WIDTH_PIXELS = SCREEN_SIZES.standard.width + GAP_PIXELS;

async function createColumnLayers(screenshot, columnIndex) {
  const {name, outputPath, screenSize = SCREEN_SIZES.standard} = screenshot;
  const left = GAP_PIXELS + columnIndex * COLUMN_WIDTH_PIXELS;
  const label = `<span foreground="white">${name}</span>`;
  return [
    {left, top: 8, input: {text: {text: label, font: 'sans 16', rgba: true}}},
    {
      left,
      top: LABEL_HEIGHT_PIXELS,
      input: await sharp(outputPath).resize(screenSize.width).toBuffer(),
    },
  ];
}

async function writeContactSheet(screenshots, sheetPath) {
  const columns = await Promise.all(screenshots.map(createColumnLayers));
  await sharp({
    create: {
      width: GAP_PIXELS + screenshots.length * COLUMN_WIDTH_PIXELS,
      height: LABEL_HEIGHT_PIXELS + SCREEN_SIZES.standard.height + GAP_PIXELS,
      channels: 3,
      background: 'black',
    },
  })
    .composite(columns.flat())
    .toFile(sheetPath);
}

/** Replaces the sheets in sheetDirectory and returns their paths. */
export async function writeContactSheets(screenshots, sheetDirectory) {
  fs.rmSync(sheetDirectory, {recursive: true, force: true});
  fs.mkdirSync(sheetDirectory, {recursive: true});
  const sheetPaths = [];
  for (let start = 0; start < screenshots.length; start += SCREENS_PER_SHEET) {
    const sheetPath = path.join(sheetDirectory, `${sheetPaths.length + 1}.png`);
    await writeContactSheet(
      screenshots.slice(start, start + SCREENS_PER_SHEET),
      sheetPath,
    );
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
