import {containsBox, getRegionBox} from '../../../src/utils/boundingBoxes';

const region = {latitude: 10, latitudeDelta: 2};

test.each([
  ['an ordinary region', 20, 4, [18, 9, 22, 11]],
  ["Android's region across the antimeridian", 179, -356, [177, 9, -179, 11]],
  ["iOS's region across the antimeridian", 181, 4, [179, 9, -177, 11]],
  ['a region wider than the world', 20, 400, [-180, 9, 180, 11]],
])('getRegionBox converts %s', (_, longitude, longitudeDelta, expected) => {
  expect(getRegionBox({...region, longitude, longitudeDelta})).toEqual(
    expected,
  );
});

test.each([
  [[0, 0, 10, 10], [1, 1, 9, 9], true],
  [[0, 0, 10, 10], [-1, 1, 9, 9], false],
  [[0, 0, 10, 10], [1, 1, 9, 11], false],
  [[170, 0, -170, 10], [-179, 1, -171, 9], true],
  [[170, 0, -170, 10], [175, 1, -169, 9], false],
  [[-180, -90, 180, 90], [175, 1, -175, 9], true],
])('containsBox(%j, %j) is %s', (outerBox, innerBox, expected) => {
  expect(containsBox(outerBox, innerBox)).toBe(expected);
});
