import {screen, within} from '@testing-library/react-native';
import {getMonthPeriodId} from '@tidypin/domain';
import {firestore} from '../../functions/src/core/firebase';
import {navigationRef} from '../../src/navigation/navigationRef';
import {getRelativeDayId, storeCompetition} from '../support/admin';
import {pressButton, pressControl} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {cleanReport, createReport} from '../support/reports';
import {createUser} from '../support/users';

let user;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

/** Gives the user 1 Locator point, and another user 2 Cleaner points. */
async function createCleanup(now) {
  const cleaner = await createUser({displayName: 'Tomás R.'});
  await cleanReport(cleaner, await createReport(user, {now}), {now});
  return cleaner;
}

async function findPinnedRow(label) {
  return within(await screen.findByTestId('pinned-row')).getByLabelText(label);
}

test('ranks Cleaners and Locators separately', async () => {
  await createCleanup();
  await renderApp({user, route: 'Rankings'});
  await screen.findByLabelText('Rank 1 · Tomás R. · 2 points');

  await pressControl('tab', 'Locator');

  expect(
    await findPinnedRow('Rank 1 · Maya K. (You) · 1 point'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Tomás R.')).not.toBeOnTheScreen();
});

test('pins the own row at a rank beyond the top 100', async () => {
  const entries = firestore.collection(
    `rankings/${getMonthPeriodId(new Date())}/entries`,
  );
  const batch = firestore.batch();
  for (let points = 2; points <= 142; points += 1) {
    batch.set(entries.doc(), {displayName: 'Li Wei', cleanerPoints: points});
  }
  batch.set(entries.doc(user.id), {
    displayName: user.displayName,
    cleanerPoints: 1,
  });
  await batch.commit();

  await renderApp({user, route: 'Rankings'});

  expect(
    await findPinnedRow('Rank 142 · Maya K. (You) · 1 point'),
  ).toBeOnTheScreen();
});

test('tells a user without points how to get ranked', async () => {
  await createCleanup();

  await renderApp({user, route: 'Rankings'});

  expect(
    await findPinnedRow(
      'Maya K. (You) · 0 points · Clean some trash to get ranked.',
    ),
  ).toBeOnTheScreen();
});

test("opens a conversation from another user's entry", async () => {
  const cleaner = await createCleanup();
  await renderApp({user, route: 'Rankings'});

  await pressButton(/Tomás R\./);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: {userId: cleaner.id},
  });
});

test('counts earlier points for all time but not for the month', async () => {
  await createCleanup(new Date(getRelativeDayId(-40)));
  await renderApp({user, route: 'Rankings'});
  await screen.findByText('No points yet this period.');

  await pressControl('radio', 'All time');

  expect(await screen.findByText('Tomás R.')).toBeOnTheScreen();
});

test("opens the active competition's prizes, rules and sponsors from its banner", async () => {
  const competitionId = await storeCompetition(-1, 11);
  await firestore
    .doc(`competitions/${competitionId}`)
    .update({prizes: 'A city bike', rules: 'Wear gloves'});
  await firestore
    .collection('sponsors')
    .add({competitionId, name: 'Verdelle Farms', logoUrl: 'file:///logo.jpg'});
  await renderApp({user, route: 'Rankings'});

  await pressButton(
    /^City Sweep · \d+ days left · Sponsored by · Verdelle Farms$/,
  );

  expect(await screen.findByText('A city bike')).toBeOnTheScreen();
  expect(screen.getByText('Wear gloves')).toBeOnTheScreen();
  expect(screen.getByText('Verdelle Farms')).toBeOnTheScreen();
});

test('shows the last ended competition when none is active', async () => {
  await storeCompetition(-50, -35);
  await createCleanup(new Date(getRelativeDayId(-40)));
  await renderApp({user, route: 'Rankings'});

  await pressControl('radio', 'Competition');

  expect(await screen.findByText('Tomás R.')).toBeOnTheScreen();
  expect(screen.getByLabelText('City Sweep · Ended')).toBeOnTheScreen();
});

test('announces an upcoming competition', async () => {
  await storeCompetition(5, 20);
  await renderApp({user, route: 'Rankings'});

  await pressControl('radio', 'Competition');

  expect(
    await screen.findByText('The competition has not started'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^City Sweep · Starts in/)).toBeOnTheScreen();
});

test('says that there is no competition', async () => {
  await renderApp({user, route: 'Rankings'});

  await pressControl('radio', 'Competition');

  expect(await screen.findByText('No competition yet')).toBeOnTheScreen();
});

test('loads by itself once the phone is back online', async () => {
  await createCleanup();
  const {setDevice} = await renderApp({
    user,
    route: 'Rankings',
    device: {isOnline: false},
  });
  await screen.findByText('This is unavailable offline');

  setDevice({isOnline: true});

  expect(await screen.findByText('Tomás R.')).toBeOnTheScreen();
});
