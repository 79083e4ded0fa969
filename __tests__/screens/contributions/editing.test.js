import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  expectTitles,
  openContributions,
} from '../../support/contributions';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {enqueueReport, sendReport} from '../../support/reportFlow';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';

let user;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

describe('a sent report', () => {
  let readReport, app;

  beforeEach(async () => {
    const {id} = await createReport(user, {comment: 'Cans'});
    readReport = () => readDocument(`reports/${id}`);
    app = await openContributions(user);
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
  await openContributions(user);

  await pressButton(/^More options/);

  await screen.findByText('Hide my name');
  expect(screen.queryByText(/^(Edit|Delete)/)).toBeNull();
});

describe('a queued report', () => {
  async function openWithQueuedReport(device) {
    const app = await openContributions(user);
    app.setDevice(device);
    await enqueueReport();
    return app;
  }

  test('shows its progress', async () => {
    await openWithQueuedReport({mediaFault: 'slow'});

    expect(
      await screen.findByRole('progressbar', {name: 'Uploading'}),
    ).toBeOnTheScreen();
  });

  test('is counted in the menu', async () => {
    await openWithQueuedReport({isOnline: false});

    expect(
      await screen.findByLabelText('My Contributions · Pending upload: 1', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  test('that was refused shows the reason, and is sent on "Try again"', async () => {
    const {setDevice} = await openWithQueuedReport({mediaFault: 'refuse'});
    await screen.findByText('Waiting to be sent');
    expect(await screen.findByText(/^This photo/)).toBeOnTheScreen();
    setDevice({mediaFault: null});

    await pressButton('Try again');

    expect(await screen.findByText(/\+1$/)).toBeOnTheScreen();
  });

  test('is sent as edited in the report form', async () => {
    const {setDevice} = await openWithQueuedReport({isOnline: false});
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

  test('is edited in three steps, and is not its own duplicate', async () => {
    await openWithQueuedReport({isOnline: false});
    await chooseOption('Edit report');

    await pressButton('Next');
    await pressButton('Next');

    expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
    expect(screen.queryByText('Possible duplicate')).toBeNull();
  });

  test('does not label its GPS pin as placed by the user', async () => {
    await openWithQueuedReport({isOnline: false});
    await chooseOption('Edit report');

    await pressButton('Next');
    await pressButton('Next');

    expect(await screen.findByText('Saved position')).toBeOnTheScreen();
  });

  test('is deleted offline, with its photo', async () => {
    const {services} = await openWithQueuedReport({isOnline: false});

    await chooseOption('Delete report');
    await pressButton('Delete');

    await screen.findByText('Report deleted.');
    await expectTitles([]);
    expect(await services.fileSystem.listPhotos()).toEqual([]);
  });
});

describe('a queued change of a report that another user cleans first', () => {
  /** Opens the list offline, with a sent report whose queued cleanup keeps it in the queue. */
  async function openWithQueuedCleanup() {
    const app = await openContributions(user);
    await sendReport();
    app.setDevice({isOnline: false});
    await pressButton('I cleaned it');
    await pressButton('Confirm cleanup');
    await pressButton('Done');
    const [report] = await readCollection('reports');
    await cleanReport(await createUser({displayName: 'Tomás R.'}), report);
    return app;
  }

  async function sendRefusedDeletion() {
    const {setDevice} = await openWithQueuedCleanup();
    await chooseOption('Delete report');
    await pressButton('Delete');
    await screen.findByText('Waiting to be deleted');
    setDevice({isOnline: true});
    await screen.findByText(/so it could not be deleted/);
  }

  test('leaves the report in the list if it was a deletion', async () => {
    await sendRefusedDeletion();

    expect(await screen.findByText(/Cleaned by Tomás R\./)).toBeOnTheScreen();
  });

  test('leaves the report open to view if it was a deletion', async () => {
    await sendRefusedDeletion();

    await pressButton(/Cleaned by Tomás R\./);

    expect(await screen.findByText('Message cleaner')).toBeOnTheScreen();
  });

  test('restores the stored comment if it was an edit', async () => {
    const {setDevice} = await openWithQueuedCleanup();
    await chooseOption('Edit comment');
    await fillField('Comment', 'Cans by the gate');
    await pressButton('Save');
    await expectTitles(['Cans by the gate']);

    setDevice({isOnline: true});

    await expectTitles(['Plastic']);
  });
});
