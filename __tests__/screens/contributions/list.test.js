import {screen} from '@testing-library/react-native';
import {firestore} from '../../../functions/src/core/firebase';
import {expectTitles, openContributions} from '../../support/contributions';
import {pressButton, pressControl} from '../../support/controls';
import {resetEmulators} from '../../support/emulators';
import {enqueueReport} from '../../support/reportFlow';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';

let user;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

describe('the list', () => {
  test('of a new account shows the empty state', async () => {
    await openContributions(user);

    expect(
      await screen.findByText('You have no reports yet.'),
    ).toBeOnTheScreen();
  });

  test('holds reports and cleanups, split by the tabs', async () => {
    const neighbour = await createUser({displayName: 'Tomás R.'});
    await createReport(user, {comment: 'Cans'});
    await cleanReport(neighbour, await createReport(user, {comment: 'Flyers'}));
    await cleanReport(user, await createReport(neighbour, {comment: 'Jars'}));
    await openContributions(user);
    await expectTitles(['Jars', 'Flyers', 'Cans']);

    await pressControl('tab', 'Uncleaned');
    await expectTitles(['Cans']);

    await pressControl('tab', 'Cleaned');
    await expectTitles(['Jars', 'Flyers']);
    expect(screen.getByText(/You cleaned it · \+2$/)).toBeOnTheScreen();
    expect(await screen.findByText(/Cleaned by Tomás R\./)).toBeOnTheScreen();
  });

  test('sorts hazardous first, then in the current order of the categories', async () => {
    await createReport(user, {categoryIds: ['hazardous']});
    await createReport(user, {categoryIds: ['plastic', 'metal']});
    await createReport(user, {categoryIds: ['glass']});
    await openContributions(user);

    await pressButton('Sort by');
    await pressControl('radio', 'Category');
    await expectTitles(['Hazardous', 'Plastic, Metal', 'Glass']);

    await firestore.doc('categories/plastic').update({order: 99});
    await expectTitles(['Hazardous', 'Glass', 'Metal, Plastic']);
  });

  test('offline, fills a tab that was never opened from the cache', async () => {
    await createReport(user, {comment: 'Cans'});
    await cleanReport(user, await createReport(user, {comment: 'Jars'}));
    const {setDevice} = await openContributions(user);
    setDevice({isOnline: false});

    await pressControl('tab', 'Cleaned');

    await expectTitles(['Jars']);
  });

  test('keeps its content when a refresh fails', async () => {
    await createReport(user, {comment: 'Cans'});
    const {setDevice} = await openContributions(user);
    await pressControl('tab', 'Cleaned');
    await screen.findByText('Nothing cleaned yet.');
    setDevice({serverState: 'failing'});

    await pressControl('tab', 'All');

    expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
    await expectTitles(['Cans']);
  });
});

test('a cold start in airplane mode shows the cache and sends to the queue before Firebase Auth answers', async () => {
  await createReport(user, {comment: 'Jars', categoryIds: ['glass']});
  const {services, setDevice, navigate, restartApp} =
    await openContributions(user);
  const {auth} = services.firebase;
  setDevice({isOnline: false});
  jest.replaceProperty(auth, 'currentUser', null);
  jest.spyOn(auth, 'onAuthStateChanged').mockReturnValue(() => {});

  await restartApp();
  await screen.findByRole('button', {name: 'Trash found'});
  navigate('Contributions');
  await screen.findByText(/^You are offline\. Last synced/);
  await enqueueReport();

  await expectTitles(['Plastic', 'Jars']);
});
