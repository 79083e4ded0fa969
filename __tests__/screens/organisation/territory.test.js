import {screen, waitFor} from '@testing-library/react-native';
import {DAY_MS} from '@tidypin/domain';
import {pressButton, pressControl} from '../../support/controls';
import {resetEmulators} from '../../support/emulators';
import {openOrganisationTab} from '../../support/openOrganisationTab';
import {createOrganisationMember} from '../../support/organisations';
import {cleanReport, createReport} from '../../support/reports';

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember();
});

test('counts the reports of the chosen preset by category', async () => {
  await cleanReport(
    member,
    await createReport(member, {now: new Date(Date.now() - 90 * DAY_MS)}),
  );
  await createReport(member);
  await openOrganisationTab(member, 'Territory');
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
  await openOrganisationTab(member, 'Territory');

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
  const {services} = await openOrganisationTab(member, 'Territory');

  await pressButton('Export');
  await pressControl('radio', /^GeoJSON/);
  await pressButton('Share file');

  await waitFor(() => expect(services.share.getSharedFiles()).toHaveLength(1));
  const [{text, mimeType}] = services.share.getSharedFiles();
  expect(mimeType).toBe('application/geo+json');
  expect(JSON.parse(text).features).toMatchObject([
    {properties: {comment: 'Jars'}},
  ]);
});
