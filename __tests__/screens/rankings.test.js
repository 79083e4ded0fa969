import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {getMonthPeriodId} from '@tidypin/domain';
import {firestore} from '../../functions/src/core/firebase';
import {navigationRef} from '../../src/navigation/navigationRef';
import {getRelativeDayId, storeCompetition} from '../support/admin';
import {pressButton, pressControl} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {cleanReport, createReport} from '../support/reports';
import {createUser} from '../support/users';
import {writeDocuments} from '../support/writeDocuments';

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
    await screen.findByLabelText('Rank 1 · Maya K. (You) · 1 point'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Tomás R.')).not.toBeOnTheScreen();
});

describe('the own row', () => {
  // FlashList's Jest setup measures each item as 100 points and the list as 900.
  const ITEM_HEIGHT = 100;

  async function openRanking({ownRank, entryCount}) {
    const entriesPath = `rankings/${getMonthPeriodId(new Date())}/entries`;
    await writeDocuments(
      Array.from({length: entryCount}, (_, index) => {
        const {id, displayName} =
          index + 1 === ownRank ? user : {id: index, displayName: 'Li Wei'};
        return [
          `${entriesPath}/${id}`,
          {displayName, cleanerPoints: entryCount - index},
        ];
      }),
    );
    await renderApp({user, route: 'Rankings'});
    await screen.findByLabelText(/^Rank 1 · /);
  }

  function scrollToItem(index) {
    fireEvent.scroll(screen.getByTestId('ranking-list'), {
      nativeEvent: {
        contentOffset: {x: 0, y: index * ITEM_HEIGHT},
        contentSize: {width: 400, height: 100 * ITEM_HEIGHT},
        layoutMeasurement: {width: 400, height: 9 * ITEM_HEIGHT},
      },
    });
  }

  const waitUntilUnpinned = () =>
    waitFor(() => expect(screen.queryByTestId('pinned-row')).toBeNull());

  test.each([
    ['on the podium', 2],
    ['in a visible row', 5],
  ])('shows once while the user is %s', async (_, ownRank) => {
    await openRanking({ownRank, entryCount: 60});

    await waitUntilUnpinned();

    expect(screen.getAllByText('Maya K. (You)')).toHaveLength(1);
  });

  test('is pinned once the podium has scrolled out of view', async () => {
    await openRanking({ownRank: 2, entryCount: 60});
    await waitUntilUnpinned();

    scrollToItem(20);

    expect(await findPinnedRow(/^Rank 2 · Maya K\./)).toBeOnTheScreen();
  });

  test('is pinned until the list scrolls to it', async () => {
    await openRanking({ownRank: 40, entryCount: 60});
    await findPinnedRow(/^Rank 40 · Maya K\./);

    scrollToItem(35);

    await waitUntilUnpinned();
    expect(screen.getByLabelText(/^Rank 40 · Maya K\./)).toBeOnTheScreen();
  });

  test('is pinned at a rank beyond the top 100', async () => {
    await openRanking({ownRank: 142, entryCount: 142});

    expect(
      await findPinnedRow('Rank 142 · Maya K. (You) · 1 point'),
    ).toBeOnTheScreen();
  });

  test('tells a user without points how to get ranked', async () => {
    await openRanking({ownRank: null, entryCount: 5});

    expect(
      await findPinnedRow(
        'Maya K. (You) · 0 points · Clean some trash to get ranked.',
      ),
    ).toBeOnTheScreen();
  });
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
