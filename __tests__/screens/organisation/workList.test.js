import {screen} from '@testing-library/react-native';
import {pressButton} from '../../support/controls';
import {resetEmulators} from '../../support/emulators';
import {openOrganisationTab} from '../../support/openOrganisationTab';
import {createBin, createOrganisationMember} from '../../support/organisations';
import {createReport, offsetPosition} from '../../support/reports';

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember();
});

test('finds the nearest bin of a report that only the work list has loaded', async () => {
  const report = await createReport(member, {
    categoryIds: ['glass'],
    comment: 'Broken bottles',
  });
  await createBin(member, offsetPosition(report, 300));
  await openOrganisationTab(member, 'Reports', {
    device: {permissions: {location: 'denied'}},
  });

  await pressButton(/^Broken bottles/);

  expect(
    await screen.findByText('Glass, 300 m from this spot'),
  ).toBeOnTheScreen();
});

test('updates the distances as the user moves', async () => {
  const report = await createReport(member);
  const {setDevice} = await openOrganisationTab(member, 'Reports');
  await screen.findByText(/ 0 m away$/);

  setDevice({position: offsetPosition(report, 300)});

  expect(await screen.findByText(/ 300 m away$/)).toBeOnTheScreen();
});
