import fs from 'node:fs';
import path from 'node:path';
import {SCREEN_SIZES} from '../preview/screenSizes';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const MAIN_SCREEN_VARIANTS = {
  small: {screenSize: SCREEN_SIZES.small},
  de: {language: 'de'},
  ar: {language: 'ar'},
  zh: {language: 'zh'},
  'large-text': {fontScale: 2},
};

function addVariants(scenario) {
  const variants = scenario.isMain ? Object.entries(MAIN_SCREEN_VARIANTS) : [];
  return [
    scenario,
    ...variants.map(([suffix, options]) => ({
      ...scenario,
      ...options,
      name: `${scenario.name}.${suffix}`,
    })),
  ];
}

/** Returns the scenarios and variants whose `feature/name` matches any of the patterns. */
export function listScreenshots(patterns) {
  const filter = new RegExp(patterns.join('|'));
  return fs
    .readdirSync(SCENARIO_DIRECTORY)
    .flatMap(fileName =>
      require(path.join(SCENARIO_DIRECTORY, fileName)).scenarios.map(
        scenario => ({...scenario, feature: path.basename(fileName, '.js')}),
      ),
    )
    .flatMap(addVariants)
    .filter(({feature, name}) => filter.test(`${feature}/${name}`));
}
