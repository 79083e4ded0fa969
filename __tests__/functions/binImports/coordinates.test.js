import fc from 'fast-check';
import {
  parseCoordinate,
  parsePosition,
} from '../../../functions/src/binImports/parsing/coordinates';

test.each([
  ['55.95', 55.95],
  ['-3,25', -3.25],
  ['−3.25', -3.25],
  ['－３．２５', -3.25],
  ['٢٤٫٧٥', 24.75],
  ['+7.586', 7.586],
  ['-.125', -0.125],
  ['5.595E+01', 55.95],
  ['55.95°', 55.95],
  ['3.25 W', -3.25],
  ['s 33.5', -33.5],
  [`55°30'00"N`, 55.5],
  [`-3° 15'`, -3.25],
])('reads the coordinate %s as %d', (cell, expected) => {
  expect(parseCoordinate(cell)).toBe(expected);
});

test.each(['', 'n/a', '55.9.5', '55.95 approx', '0x10', 'Infinity'])(
  'reads no coordinate in %j',
  cell => {
    expect(parseCoordinate(cell)).toBeNull();
  },
);

test('reads any formatted number back, with either decimal mark', () => {
  fc.assert(
    fc.property(
      fc.double({min: -180, max: 180, noNaN: true}),
      fc.constantFrom('.', ','),
      (value, mark) => {
        expect(parseCoordinate(String(value).replace('.', mark))).toBeCloseTo(
          value,
          12,
        );
      },
    ),
    {seed: 1},
  );
});

test.each([
  '47.56, 7.58',
  '47.56,7.58',
  '47.56 7.58',
  '47,56; 7,58',
  '47,56, 7,58',
  '47,56 7,58',
  '(47.56, 7.58)',
  '47.56° N, 7.58° E',
  'POINT (7.58 47.56)',
  'SRID=4326;Point Z(7.58 47.56 260)',
  'MULTIPOINT ((7.58 47.56))',
  '{"type": "Point", "coordinates": [7.58, 47.56]}',
  '{"coordinates":[7.58,47.56],"type":"Point"}',
])('reads the position %s', cell => {
  expect(parsePosition(cell)).toEqual({lat: 47.56, lon: 7.58});
});

test('reads a pair that starts with the longitude', () => {
  expect(parsePosition('7.58, 47.56', true)).toEqual({lat: 47.56, lon: 7.58});
});

test.each([
  '47,56',
  'LINESTRING (7.58 47.56, 7.59 47.57)',
  '{"type":"LineString","coordinates":[[7.58,47.56],[7.59,47.57]]}',
])('reads no position in %s', cell => {
  expect(parsePosition(cell)).toBeNull();
});
