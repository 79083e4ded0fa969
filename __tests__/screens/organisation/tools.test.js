import {screen, waitFor} from '@testing-library/react-native';
import {DAY_MS} from '@tidypin/domain';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {
  deleteBin,
  saveBin,
} from '../../../src/services/firebase/organisationBins';
import {confirmDialog} from '../../support/confirmDialog';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {createTestServices} from '../../support/createTestServices';
import {readCollection, resetEmulators} from '../../support/emulators';
import {pressMap} from '../../support/maps';
import {
  createBin,
  createIncident,
  createOrganisationMember,
} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {cleanReport, createReport, offsetPosition} from '../../support/reports';

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember();
});

async function openTab(name) {
  const app = await renderApp({user: member, route: 'Organisation'});
  await pressControl('tab', name);
  return app;
}

describe('bins', () => {
  test('refuses a pin outside the territory', async () => {
    await renderApp({user: member, route: 'BinForm'});

    await pressControl('checkbox', 'Glass');
    await pressMap(offsetPosition(DEMO_POSITION, 20_000));
    await pressButton('Save');

    expect(
      await screen.findByRole('alert', {
        name: 'The pin is outside your territory.',
      }),
    ).toBeOnTheScreen();
    expect(await readCollection('bins')).toEqual([]);
  });

  test('keeps the input when saving offline fails', async () => {
    const {setDevice} = await renderApp({user: member, route: 'BinForm'});
    await pressControl('checkbox', 'Glass');
    await pressMap(DEMO_POSITION);
    await fillField('Capacity note (optional)', '240 litres');

    setDevice({isOnline: false});
    await pressButton('Save');

    expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('240 litres')).toBeOnTheScreen();
  });

  test('takes a bin out of service', async () => {
    await createBin(member);
    await openTab('Bins');

    await pressButton(/^Bin · Glass/);
    await pressControl('switch', /^In service/);
    await pressButton('Save');

    expect(
      await screen.findByRole('button', {
        name: /^Bin · Glass · Out of service/,
      }),
    ).toBeOnTheScreen();
  });

  test('filters the list to bins that are out of service', async () => {
    await createBin(member);
    await createBin(member, {categoryIds: ['paper'], active: false});
    await openTab('Bins');

    await pressButton('Filter');
    await pressControl('radio', 'Out of service');

    await screen.findByText('1 bin');
    expect(await screen.findByText('Paper')).toBeOnTheScreen();
    expect(screen.queryByText('Glass')).toBeNull();
  });

  test('deletes one of two bins that share a position on the map', async () => {
    await createBin(member);
    await createBin(member, {categoryIds: ['paper']});
    await openTab('Bins');

    await pressControl('radio', 'Map');
    await pressButton('2 bins');
    await pressButton('Bin · Paper');
    await pressButton('Delete bin');
    await pressButton('Delete');

    await screen.findByRole('button', {name: 'Bin · Glass'});
    expect(await readCollection('bins')).toMatchObject([
      {categoryIds: ['glass']},
    ]);
  });

  test('accepts a repeated save and a repeated deletion', async () => {
    const services = await createTestServices({user: member});
    const bin = {
      id: 'bin1',
      orgId: member.orgId,
      kind: 'bin',
      categoryIds: ['glass'],
      note: '',
      active: true,
      ...DEMO_POSITION,
    };

    await saveBin(services.firebase, bin);
    await saveBin(services.firebase, bin);
    await deleteBin(services.firebase, bin.id);
    await deleteBin(services.firebase, bin.id);

    expect(await readCollection('bins')).toEqual([]);
  });
});

describe('incidents', () => {
  test('raises an incident from a report in the work list', async () => {
    const position = offsetPosition(DEMO_POSITION, 900);
    const report = await createReport(member, position);
    await openTab('Reports');

    await pressButton('Raise an incident');
    await pressControl('radio', 'Toxic waste');
    await pressControl('radio', 'High');
    await pressButton('Publish on the map');

    await screen.findByText('Incident saved');
    expect(await readCollection('incidents')).toMatchObject([
      {
        reportId: report.id,
        kind: 'toxic',
        severity: 'high',
        status: 'open',
        ...position,
      },
    ]);
  });

  test('shows an edit in the list', async () => {
    await createIncident(member);
    await openTab('Incidents');

    await pressButton(/^Bulky waste/);
    await pressControl('radio', 'Low');
    await pressButton('Save');

    expect(await screen.findByText('Low severity')).toBeOnTheScreen();
  });

  test('moves a closed incident to the closed list', async () => {
    await createIncident(member);
    await openTab('Incidents');

    await pressButton(/^Bulky waste/);
    await pressButton('Close incident');
    await confirmDialog('Close incident');
    await screen.findByText('No open incidents');
    await pressControl('radio', 'Closed');

    expect(await screen.findByText('Bulky waste')).toBeOnTheScreen();
  });
});

describe('territory', () => {
  test('counts the reports of the chosen preset by category', async () => {
    await cleanReport(
      member,
      await createReport(member, {now: new Date(Date.now() - 90 * DAY_MS)}),
    );
    await createReport(member);
    await openTab('Territory');
    await screen.findByLabelText('Plastic · 0 / 1');

    await pressButton(/^Period/);
    await pressControl('radio', 'Last 12 months');

    expect(await screen.findByLabelText('Plastic · 1 / 2')).toBeOnTheScreen();
  });

  test('counts the last day of a range picked in the calendar', async () => {
    const today = new Date();
    for (const day of [9, 12, 13]) {
      await createReport(member, {
        now: new Date(
          Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - 2, day, 23),
        ),
      });
    }
    await openTab('Territory');

    await pressButton(/^Period/);
    await pressControl('radio', 'Choose dates');
    await pressButton('Previous month');
    await pressButton('Previous month');
    await pressButton(/^10 \w+ \d{4}$/);
    await pressButton(/^12 \w+ \d{4}$/);
    await pressButton('Done');

    expect(await screen.findByLabelText('Registered · 1')).toBeOnTheScreen();
  });

  test('shares the reports as a GeoJSON file', async () => {
    await createReport(member, {comment: 'Jars'});
    const {services} = await openTab('Territory');

    await pressButton('Export');
    await pressControl('radio', /^GeoJSON/);
    await pressButton('Share file');

    await waitFor(() =>
      expect(services.share.getSharedFiles()).toHaveLength(1),
    );
    const [{text, mimeType}] = services.share.getSharedFiles();
    expect(mimeType).toBe('application/geo+json');
    expect(JSON.parse(text).features).toMatchObject([
      {properties: {comment: 'Jars'}},
    ]);
  });
});
