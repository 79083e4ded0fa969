import {DAY_MS} from '@tidypin/domain';
import {DEMO_POSITION} from './demoAccounts';
import {DEMO_BIN_IDS} from './demoIds';
import {offsetPosition} from './offsetPosition';

const BIN_COUNT = 24;
const GOLDEN_ANGLE_DEGREES = 137.5;

// Each row is [kind, categoryIds, note].
const BIN_TYPES = [
  ['bin', ['glass'], 'Bottle bank, 3,000 litres'],
  [
    'collectionPoint',
    ['electronic', 'bulky', 'hazardous'],
    'Recycling centre, open 8:00 to 18:00',
  ],
  ['bin', ['plastic', 'metal', 'paper'], 'Yellow lid, 660 litres'],
  ['bin', ['paper'], 'Blue lid, 240 litres'],
  ['bin', ['organic'], 'Food waste, emptied on Mondays'],
  ['bin', ['plastic', 'metal'], ''],
];

/** Plans bins on a spiral around DEMO_POSITION, the newest nearest. */
export function planBins(now) {
  return Array.from({length: BIN_COUNT}, (_, index) => {
    const id = `demo-bin-${index}`;
    const [kind, categoryIds, note] = BIN_TYPES[index % BIN_TYPES.length];
    return {
      id,
      kind,
      categoryIds,
      note,
      active: id !== DEMO_BIN_IDS.inactive,
      createdAt: new Date(now - (index + 1) * DAY_MS),
      ...offsetPosition(
        DEMO_POSITION,
        260 + index * 100,
        320 + index * GOLDEN_ANGLE_DEGREES,
      ),
    };
  });
}
