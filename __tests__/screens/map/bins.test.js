import {screen} from '@testing-library/react-native';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {pressButton} from '../../support/controls';
import {resetEmulators} from '../../support/emulators';
import {createBin, createOrganisationMember} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {createReport, offsetPosition} from '../../support/reports';
import {createUser} from '../../support/users';

beforeEach(resetEmulators);

async function openNewReport(overrides) {
  const user = await createUser();
  const {id} = await createReport(user, overrides);
  await renderApp({user, route: 'TrashDetail', params: {reportId: id}});
}

describe('Nearest suitable bin', () => {
  const createBinAt = (meters, overrides) =>
    createBin(
      {orgId: 'council'},
      {
        ...offsetPosition(DEMO_POSITION, meters),
        ...overrides,
      },
    );

  test('lists the active matching bins within 2 km, nearest first', async () => {
    await createBinAt(1900, {categoryIds: ['metal', 'paper']});
    await createBinAt(300);
    await createBinAt(2100);
    await createBinAt(100, {active: false});
    await createBinAt(50, {categoryIds: ['paper']});
    const categoryIds = ['glass', 'metal'];
    await openNewReport({categoryIds});

    await pressButton('Nearest suitable bin · Glass, 300 m from this spot');

    const cards = await screen.findAllByRole('button', {name: /^Bin · /});
    expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
      'Bin · Glass · 300 m from this spot',
      'Bin · Metal · 1.9 km from this spot',
    ]);
  });

  test('appears on an open report once the phone reconnects', async () => {
    await createBinAt(300);
    const user = await createUser();
    const {id} = await createReport(user, {categoryIds: ['glass']});
    const {navigate, setDevice} = await renderApp({user});
    await screen.findByRole('button', {name: /^Pin · Glass/});
    setDevice({isOnline: false});
    navigate('TrashDetail', {reportId: id});
    await screen.findByText('Within 2 km');

    setDevice({isOnline: true});

    expect(
      await screen.findByText('Glass, 300 m from this spot'),
    ).toBeOnTheScreen();
  });

  test('has an empty state', async () => {
    await openNewReport();

    await pressButton(/^Nearest suitable bin/);

    expect(
      await screen.findByRole('heading', {name: 'No suitable bin within 2 km'}),
    ).toBeOnTheScreen();
  });
});

test("Bin Detail offers editing to the bin's organisation", async () => {
  const member = await createOrganisationMember();
  const bin = await createBin(member);

  await renderApp({user: member, route: 'BinDetail', params: {binId: bin.id}});

  expect(await screen.findByRole('button', {name: 'Edit'})).toBeOnTheScreen();
});
