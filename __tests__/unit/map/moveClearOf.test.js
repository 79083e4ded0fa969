import {getDistanceMeters} from '@tidypin/domain';
import {DEMO_POSITION as obstacle} from '../../../dev/seed/demoAccounts';
import {offsetPosition} from '../../../dev/seed/offsetPosition';
import {moveClearOf} from '../../../src/screens/map/aroundMe/moveClearOf';

test.each([
  ['leaves a distant position in place', 400, 120, 400],
  ['moves a close position along its bearing', 50, 240, 300],
  ['moves a coinciding position north', 0, 0, 300],
])('%s', (_, meters, bearingDegrees, expectedMeters) => {
  const position = offsetPosition(obstacle, meters, bearingDegrees);

  const result = moveClearOf(position, obstacle, 300);

  const expected = offsetPosition(obstacle, expectedMeters, bearingDegrees);
  expect(getDistanceMeters(result, expected)).toBeLessThan(1);
});
