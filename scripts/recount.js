import {parseArgs} from 'node:util';
import {findCounterDifferences} from '../functions/src/statistics/findCounterDifferences';
import {repairCounters} from '../functions/src/statistics/repairCounters';
import {runOperatorScript} from './runOperatorScript';

runOperatorScript(async () => {
  const {values} = parseArgs({options: {repair: {type: 'boolean'}}});
  const differences = await findCounterDifferences();
  for (const {path, fieldPath, stored, expected} of differences) {
    console.log(
      `${path} ${fieldPath.join('.')}: stored ${stored}, expected ${expected}`,
    );
  }

  if (differences.length === 0) {
    console.log('No differences');
  } else if (values.repair) {
    await repairCounters(differences);
    console.log(`Repaired differences: ${differences.length}`);
  } else {
    throw new Error(
      `Differences: ${differences.length}. Run "npm run recount -- --repair" to correct them`,
    );
  }
});
