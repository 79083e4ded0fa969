// Each prefix length has its own indexes, whose presence is checked when this file ends.
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {getCoveringPrefixes} from '../../../functions/src/organisations/geohashPrefixes';
import {resetEmulators} from '../../support/emulators';
import {createOrganisationMember} from '../../support/organisations';
import {buildReport, storeReports} from '../../support/territoryReports';

const DATE_RANGE = {startDate: '2026-01-01', endDate: '2026-12-31'};

describe.each([
  {prefixLength: 5, marginDegrees: 0.02},
  {prefixLength: 4, marginDegrees: 0.1},
  {prefixLength: 3, marginDegrees: 0.5},
  {prefixLength: 2, marginDegrees: 3},
  {prefixLength: 1, marginDegrees: 20},
  {prefixLength: 0, marginDegrees: 120},
])(
  'a territory with prefixes of length $prefixLength',
  ({prefixLength, marginDegrees}) => {
    const {lat, lon} = DEMO_POSITION;
    const territoryBBox = [
      lon - marginDegrees,
      Math.max(lat - marginDegrees, -90),
      lon + marginDegrees,
      Math.min(lat + marginDegrees, 90),
    ];
    const report = buildReport();
    let member;

    beforeAll(async () => {
      await resetEmulators();
      await storeReports([report]);
      member = await createOrganisationMember({territoryBBox});
    });

    test('is covered at that length', () => {
      expect(getCoveringPrefixes(territoryBBox)[0]).toHaveLength(prefixLength);
    });

    test('counts its report', async () => {
      const stats = await member.call('getTerritoryStats', DATE_RANGE);

      expect(stats).toMatchObject({
        registeredCount: 1,
        countsByCategory: {plastic: {registeredCount: 1}},
      });
    });

    test('lists its report', async () => {
      const {items} = await member.call('getWorkList');

      expect(items).toMatchObject([{id: report.clientId}]);
    });

    test('exports its report', async () => {
      const {text} = await member.call('exportTerritoryReports', {
        ...DATE_RANGE,
        format: 'csv',
      });

      expect(text).toContain(report.clientId);
    });
  },
);
