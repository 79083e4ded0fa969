import {getDistanceMeters, isInsideBoundingBox} from '@tidypin/domain';

const PARIS_BOX = [2.2, 48.8, 2.5, 48.9];
const FIJI_BOX = [177, -19, -178, -16];

test('measures the short way across the antimeridian', () => {
  expect(
    getDistanceMeters({lat: 0, lon: 179.9995}, {lat: 0, lon: -179.9995}),
  ).toBeCloseTo(111.2, 1);
});

test.each([
  [{lat: 48.85, lon: 2.35}, PARIS_BOX, true],
  [{lat: 48.9, lon: 2.2}, PARIS_BOX, true],
  [{lat: 48.91, lon: 2.35}, PARIS_BOX, false],
  [{lat: -17, lon: 179}, FIJI_BOX, true],
  [{lat: -17, lon: -179}, FIJI_BOX, true],
  [{lat: -17, lon: 0}, FIJI_BOX, false],
])('%j inside %j is %s', (position, box, expected) => {
  expect(isInsideBoundingBox(position, box)).toBe(expected);
});
