import {randomUUID} from 'node:crypto';
import {DAY_MS, getGeohash} from '@tidypin/domain';
import {DEMO_POSITION} from '../../dev/seed/demoAccounts';
import {getGeohashCells} from '../../functions/src/organisations/geohashPrefixes';
import {writeDocuments} from './writeDocuments';

const CATEGORY_IDS = [
  'plastic',
  'glass',
  'metal',
  'paper',
  'organic',
  'electronic',
  'bulky',
  'hazardous',
];

/** Returns a report document: uncleaned plastic at DEMO_POSITION on 15 June 2026. */
export function buildReport(overrides) {
  const createdAt = new Date('2026-06-15T12:00:00Z');
  const report = {
    clientId: randomUUID(),
    reporterId: null,
    cleanerId: null,
    photoUrls: [],
    cleanPhotoUrl: null,
    categoryIds: ['plastic'],
    isHazardous: false,
    comment: null,
    countryCode: null,
    status: 'uncleaned',
    createdAt,
    capturedAt: createdAt,
    cleanedAt: null,
    ...DEMO_POSITION,
    ...overrides,
  };
  return {
    ...report,
    geohash: getGeohash(report),
    geohashCells: getGeohashCells(report),
  };
}

/** Returns reports spread evenly over a box and over 2026. The box's maxLon may exceed 180. */
export function buildRandomReports(
  random,
  count,
  [minLon, minLat, maxLon, maxLat],
) {
  return Array.from({length: count}, () => {
    const lon = random.getNumber(minLon, maxLon);
    const categoryIds = [
      ...new Set([
        random.pickItem(CATEGORY_IDS),
        random.pickItem(CATEGORY_IDS),
      ]),
    ];
    return buildReport({
      lat: random.getNumber(minLat, maxLat),
      lon: lon > 180 ? lon - 360 : lon,
      categoryIds,
      isHazardous: categoryIds.includes('hazardous'),
      status: random.getBoolean(0.6) ? 'cleaned' : 'uncleaned',
      createdAt: new Date(
        Date.UTC(2026, 0) + random.getNumber(0, 365 * DAY_MS),
      ),
    });
  });
}

/** Writes report documents directly, with no points or counters. */
export async function storeReports(reports) {
  await writeDocuments(
    reports.map(report => [`reports/${report.clientId}`, report]),
  );
}

function countByStatus(reports) {
  const countStatus = status =>
    reports.filter(report => report.status === status).length;
  return {
    registeredCount: reports.length,
    cleanedCount: countStatus('cleaned'),
    uncleanedCount: countStatus('uncleaned'),
  };
}

/** The brute-force result of getTerritoryStats. It shares no code with the function. */
export function computeExpectedStats(
  reports,
  [minLon, minLat, maxLon, maxLat],
  {startDate, endDate},
) {
  const unwrapLongitude = lon => (lon < minLon ? lon + 360 : lon);
  const matches = reports.filter(({lat, lon, createdAt}) => {
    const date = createdAt.toISOString().slice(0, 10);
    return (
      lat >= minLat &&
      lat <= maxLat &&
      unwrapLongitude(lon) <= unwrapLongitude(maxLon) &&
      date >= startDate &&
      date <= endDate
    );
  });
  const categoryIds = new Set(matches.flatMap(report => report.categoryIds));
  return {
    ...countByStatus(matches),
    countsByCategory: Object.fromEntries(
      [...categoryIds].map(id => [
        id,
        countByStatus(
          matches.filter(report => report.categoryIds.includes(id)),
        ),
      ]),
    ),
  };
}
