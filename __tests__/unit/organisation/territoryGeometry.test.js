import {
  getFramedTerritory,
  getTerritoryOutline,
  getTerritoryRegion,
  getTerritorySize,
} from '../../../src/utils/territoryGeometry';

const FIJI = [177, -19, -178, -16];
const FULL_FRAME = {widthFraction: 1, heightFraction: 1};

test.each([[[2.31, 48.835, 2.42, 48.9]], [FIJI]])(
  'framing the region of %j returns that territory',
  territoryBBox => {
    const region = getTerritoryRegion(territoryBBox, 1);

    expect(getFramedTerritory(region, FULL_FRAME)).toEqual(territoryBBox);
  },
);

test.each([
  ['Android', {longitude: -179, longitudeDelta: -356}],
  ['iOS', {longitude: 181, longitudeDelta: 4}],
])(
  'reads the region that %s reports across the antimeridian',
  (_, longitudes) => {
    const region = {latitude: -17, latitudeDelta: 2, ...longitudes};

    expect(getFramedTerritory(region, FULL_FRAME)).toEqual([
      179, -18, -177, -16,
    ]);
  },
);

test('places the frame in the Mercator projection', () => {
  const region = {
    latitude: 30,
    latitudeDelta: 60,
    longitude: 0,
    longitudeDelta: 40,
  };

  const territoryBBox = getFramedTerritory(region, {
    widthFraction: 0.5,
    heightFraction: 0.5,
  });

  expect(territoryBBox).toEqual([
    -10,
    expect.closeTo(18.5, 1),
    10,
    expect.closeTo(49.1, 1),
  ]);
});

test('outlines a territory across the antimeridian the short way round', () => {
  const longitudes = getTerritoryOutline(FIJI).map(({longitude}) =>
    Math.round(longitude),
  );

  expect(longitudes).toEqual([177, 179, -180, -178, -178, -180, 179, 177]);
});

test('measures a degree of longitude at 60° north as half a degree of latitude', () => {
  const {widthMeters, heightMeters} = getTerritorySize([10, 59.5, 11, 60.5]);

  expect(
    [widthMeters, heightMeters].map(meters => Math.round(meters / 1000)),
  ).toEqual([56, 111]);
});
