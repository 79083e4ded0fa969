import {screen, waitFor} from '@testing-library/react-native';
import {firestore} from '../../functions/src/core/firebase';
import {fillField, pressButton, pressControl} from '../support/controls';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {openLocationStep} from '../support/reportFlow';
import {cleanReport, createReport} from '../support/reports';
import {createUser} from '../support/users';
import {waitUntilStored} from '../support/waitUntilStored';

let user;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

async function openContributions() {
  const app = await renderApp({user, route: 'Contributions'});
  await waitUntilStored(app.services, 'contributions/');
  return app;
}

// FlashList recycles its cells, so their order in the tree is not their order on screen.
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

function expectTitles(expectedTitles) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByLabelText(/^More options/)
        .sort((first, second) => getRowIndex(first) - getRowIndex(second))
        .map(({props}) => props.accessibilityLabel.split(' · ')[1]),
    ).toEqual(expectedTitles),
  );
}

async function chooseOption(label) {
  await pressButton(/^More options/);
  await pressButton(label);
}

async function sendReport() {
  await openLocationStep();
  await pressButton('Send');
  await pressButton('Leave for others');
}

describe('the list', () => {
  test('of a new account shows the empty state', async () => {
    await openContributions();

    expect(
      await screen.findByText('You have no reports yet.'),
    ).toBeOnTheScreen();
  });

  test('holds reports and cleanups, split by the tabs', async () => {
    const neighbour = await createUser({displayName: 'Tomás R.'});
    await createReport(user, {comment: 'Cans'});
    await cleanReport(neighbour, await createReport(user, {comment: 'Flyers'}));
    await cleanReport(user, await createReport(neighbour, {comment: 'Jars'}));
    await openContributions();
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
    await openContributions();

    await pressButton('Sort by');
    await pressControl('radio', 'Category');
    await expectTitles(['Hazardous', 'Plastic, Metal', 'Glass']);

    await firestore.doc('categories/plastic').update({order: 99});
    await expectTitles(['Hazardous', 'Glass', 'Metal, Plastic']);
  });

  test('offline, fills a tab that was never opened from the cache', async () => {
    await createReport(user, {comment: 'Cans'});
    await cleanReport(user, await createReport(user, {comment: 'Jars'}));
    const {setDevice} = await openContributions();
    setDevice({isOnline: false});

    await pressControl('tab', 'Cleaned');

    await expectTitles(['Jars']);
  });

  test('keeps its content when a refresh fails', async () => {
    await createReport(user, {comment: 'Cans'});
    const {setDevice} = await openContributions();
    await pressControl('tab', 'Cleaned');
    await screen.findByText('Nothing cleaned yet.');
    setDevice({serverState: 'failing'});

    await pressControl('tab', 'All');

    expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
    await expectTitles(['Cans']);
  });
});

describe('a sent report', () => {
  let readReport, app;

  beforeEach(async () => {
    const {id} = await createReport(user, {comment: 'Cans'});
    readReport = () => readDocument(`reports/${id}`);
    app = await openContributions();
  });

  test('gets a new comment', async () => {
    await chooseOption('Edit comment');
    await fillField('Comment', 'Cans by the gate');
    await pressButton('Save');

    await expectTitles(['Cans by the gate']);
  });

  test('keeps the typed comment when saving fails', async () => {
    await chooseOption('Edit comment');
    await fillField('Comment', 'Cans by the gate');
    app.setDevice({isOnline: false});
    await pressButton('Save');

    expect(await screen.findByText(/Connect and try again/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Cans by the gate')).toBeOnTheScreen();
  });

  test('hides and shows the name', async () => {
    await chooseOption('Hide my name');
    await screen.findByText(/Name hidden/);
    expect((await readReport()).reporterId).toBeNull();

    await chooseOption('Show my name');
    await screen.findByText('Others will see your name.');
    expect((await readReport()).reporterId).toBe(user.id);
  });

  test('is deleted after a confirmation', async () => {
    await chooseOption('Delete report');
    await pressButton('Delete');

    await screen.findByText('You have no reports yet.');
    expect((await readReport()).status).toBe('removed');
  });
});

test('a cleaned report can be neither edited nor deleted', async () => {
  await cleanReport(user, await createReport(user));
  await openContributions();

  await pressButton(/^More options/);

  await screen.findByText('Hide my name');
  expect(screen.queryByText(/^(Edit|Delete)/)).toBeNull();
});

describe('a queued report', () => {
  async function queueReport(device) {
    const app = await openContributions();
    app.setDevice(device);
    await sendReport();
    return app;
  }

  test('shows its progress', async () => {
    await queueReport({mediaFault: 'slow'});

    expect(
      await screen.findByRole('progressbar', {name: 'Uploading'}),
    ).toBeOnTheScreen();
  });

  test('is counted in the menu', async () => {
    await queueReport({isOnline: false});

    expect(
      await screen.findByLabelText('My Contributions · Pending upload: 1', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  test('that was refused shows the reason, and is sent on "Try again"', async () => {
    const {setDevice} = await queueReport({mediaFault: 'refuse'});
    await screen.findByText('Waiting to be sent');
    expect(await screen.findByText(/^This photo/)).toBeOnTheScreen();
    setDevice({mediaFault: null});

    await pressButton('Try again');

    expect(await screen.findByText(/\+1$/)).toBeOnTheScreen();
  });

  test('is sent as edited in the report form', async () => {
    const {setDevice} = await queueReport({isOnline: false});
    await chooseOption('Edit report');
    await pressButton('Next');
    setDevice({isOnline: true});
    await pressControl('checkbox', 'Glass');
    await pressButton('Next');
    await pressButton('Save');

    await screen.findByText(/\+1$/);
    expect(await readCollection('reports')).toMatchObject([
      {categoryIds: ['plastic', 'glass']},
    ]);
  });

  test('is deleted offline, with its photo', async () => {
    const {services} = await queueReport({isOnline: false});

    await chooseOption('Delete report');
    await pressButton('Delete');

    await screen.findByText('Report deleted.');
    await expectTitles([]);
    expect(await services.fileSystem.listPhotos()).toEqual([]);
  });
});

test('a cold start in airplane mode shows the cache and sends to the queue before Firebase Auth answers', async () => {
  await createReport(user, {comment: 'Jars', categoryIds: ['glass']});
  const {services, setDevice, navigate, restartApp} = await openContributions();
  const {auth} = services.firebase;
  setDevice({isOnline: false});
  jest.replaceProperty(auth, 'currentUser', null);
  jest.spyOn(auth, 'onAuthStateChanged').mockReturnValue(() => {});

  await restartApp();
  await screen.findByRole('button', {name: 'Trash found'});
  navigate('Contributions');
  await screen.findByText(/^You are offline\. Last synced/);
  await sendReport();

  await expectTitles(['Plastic', 'Jars']);
});
