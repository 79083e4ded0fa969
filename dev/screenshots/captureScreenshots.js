import '../emulators/selectTestEmulators';
import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {readDocument, resetEmulators} from '../../__tests__/support/emulators';
import {launchPreview} from '../browser/launchPreview';
import {getTestPortOffset} from '../emulators/settings';
import {ensureEmulators} from '../emulators/startEmulators';
import {seedDemoData} from '../seed/seedDemoData';
import {captureScenario} from './captureScenario';
import {listScreenshots} from './listScreenshots';
import {writeContactSheets} from './writeContactSheets';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

async function captureAll(screenshots, pixelRatio) {
  const preview = await launchPreview({pixelRatio});
  const failedIds = [];
  for (const screenshot of screenshots) {
    const id = `${screenshot.feature}/${screenshot.name}`;
    rmSync(screenshot.outputPath, {force: true});
    try {
      await captureScenario(preview, screenshot);
      console.log(`ok     ${id}`);
    } catch (error) {
      failedIds.push(id);
      console.error(`FAILED ${id}: ${error.message}`);
    }
  }
  await preview.close();
  return failedIds;
}

async function writeFeatureSheets(screenshots) {
  const captured = screenshots.filter(({outputPath}) => existsSync(outputPath));
  for (const feature of new Set(captured.map(item => item.feature))) {
    const sheetPaths = await writeContactSheets(
      captured.filter(item => item.feature === feature),
      path.join(OUTPUT_DIRECTORY, feature, 'sheets'),
    );
    console.log(sheetPaths.join('\n'));
  }
}

async function captureScreenshots() {
  const {values, positionals: patterns} = parseArgs({
    allowPositionals: true,
    options: {reseed: {type: 'boolean'}, retina: {type: 'boolean'}},
  });
  const screenshots = listScreenshots(patterns).map(item => ({
    ...item,
    outputPath: path.join(OUTPUT_DIRECTORY, item.feature, `${item.name}.png`),
  }));
  if (screenshots.length === 0) {
    throw new Error(`No feature/name matches the patterns [${patterns}]`);
  }

  const emulators = await ensureEmulators(getTestPortOffset());
  process.once('SIGINT', () => emulators.stop().then(() => process.exit(130)));
  try {
    if (values.reseed || !(await readDocument('demoSeed/marker'))) {
      console.log('Seeding the demo data');
      await resetEmulators();
      await seedDemoData();
    }
    const failedIds = await captureAll(screenshots, values.retina ? 2 : 1);
    await writeFeatureSheets(screenshots);
    if (failedIds.length > 0) {
      console.error(`Failed: ${failedIds.join(', ')}`);
      process.exitCode = 1;
    }
  } finally {
    await emulators.stop();
  }
}

captureScreenshots();
