import {screen} from '@testing-library/react-native';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {confirmDialog} from '../../support/confirmDialog';
import {pressButton, pressControl} from '../../support/controls';
import {readCollection, resetEmulators} from '../../support/emulators';
import {openOrganisationTab} from '../../support/openOrganisationTab';
import {
  createIncident,
  createOrganisationMember,
} from '../../support/organisations';
import {createReport, offsetPosition} from '../../support/reports';

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember();
});

test('raises an incident from a report in the work list', async () => {
  const position = offsetPosition(DEMO_POSITION, 900);
  const report = await createReport(member, position);
  await openOrganisationTab(member, 'Reports');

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

test('warns before a second incident on the same report', async () => {
  const report = await createReport(member);
  await createIncident(member, {reportId: report.id});
  await openOrganisationTab(member, 'Reports');

  await pressButton('Raise an incident');

  expect(
    await screen.findByText('This report already has an open incident.'),
  ).toBeOnTheScreen();
});

test("shows an incident's note in the list", async () => {
  await createIncident(member, {note: 'Behind the school'});

  await openOrganisationTab(member, 'Incidents');

  expect(await screen.findByText(/Behind the school$/)).toBeOnTheScreen();
});

test('shows an edit in the list', async () => {
  await createIncident(member);
  await openOrganisationTab(member, 'Incidents');

  await pressButton(/^Bulky waste/);
  await pressControl('radio', 'Low');
  await pressButton('Save');

  expect(await screen.findByText('Low severity')).toBeOnTheScreen();
});

test('moves a closed incident to the closed list', async () => {
  await createIncident(member);
  await openOrganisationTab(member, 'Incidents');

  await pressButton(/^Bulky waste/);
  await pressButton('Close incident');
  await confirmDialog('Close incident');
  await screen.findByText('No open incidents');
  await pressControl('radio', 'Closed');

  expect(await screen.findByText('Bulky waste')).toBeOnTheScreen();
});
