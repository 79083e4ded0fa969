import {screen, waitFor} from '@testing-library/react-native';
import {getGeohash} from '@tidypin/domain';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {firestore} from '../../../functions/src/core/firebase';
import {pressButton, pressControl} from '../../support/controls';
import {readCollection, resetEmulators} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {openLocationStep, sendReport} from '../../support/reportFlow';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';

async function openCleanup(report, device) {
  const user = await createUser({displayName: 'Tomás R.'});
  const app = await renderApp({
    user,
    device,
    route: 'TrashDetail',
    params: {reportId: report.id},
  });
  await pressButton(/^Mark cleaned/);
  return app;
}

beforeEach(resetEmulators);

test('I cleaned it earns 1 Cleaner point without a photo', async () => {
  await renderApp({user: await createUser()});
  await sendReport();

  await pressButton('I cleaned it');
  await pressButton('Confirm cleanup');

  expect(await screen.findByText('+1 Cleaner point')).toBeOnTheScreen();
});

test('an own cleanup inherits Hide my name', async () => {
  await renderApp({user: await createUser()});
  await openLocationStep();
  await pressControl('switch', /^Hide my name/);
  await pressButton('Send');

  await pressButton('I cleaned it');
  await pressButton('Confirm cleanup');
  await screen.findByText('+1 Cleaner point');

  expect(await readCollection('reports')).toMatchObject([
    {status: 'cleaned', reporterId: null, cleanerId: null},
  ]);
});

test("another user's report cannot be confirmed without a photo", async () => {
  await openCleanup(await createReport(await createUser()));
  await pressButton('Camera');
  await screen.findByRole('button', {name: 'Confirm cleanup', disabled: false});

  await pressButton('Remove photo');

  expect(screen.getByRole('button', {name: 'Confirm cleanup'})).toBeDisabled();
});

test('going back asks before it discards the after photo', async () => {
  const {services} = await openCleanup(await createReport(await createUser()));
  await pressButton('Camera');
  await screen.findByRole('button', {name: 'Remove photo'});

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(async () =>
    expect(await services.fileSystem.listPhotos()).toEqual([]),
  );
});

test('hazardous trash shows the form only after the safety notice is confirmed', async () => {
  await openCleanup(
    await createReport(await createUser(), {categoryIds: ['hazardous']}),
  );
  await screen.findByText('This trash may be dangerous');

  await pressButton('I can handle it safely');

  expect(await screen.findByText('Show the clean spot')).toBeOnTheScreen();
});

test('an open toxic incident shows the safety notice', async () => {
  const report = await createReport(await createUser());
  await firestore.collection('incidents').add({
    ...DEMO_POSITION,
    geohash: getGeohash(DEMO_POSITION),
    orgId: 'riverside',
    reportId: report.id,
    kind: 'toxic',
    severity: 'high',
    status: 'open',
    note: '',
    createdAt: new Date(),
    closedAt: null,
  });

  await openCleanup(report);

  expect(
    await screen.findByText('This trash may be dangerous'),
  ).toBeOnTheScreen();
});

test('without location permission, the screen says why and offers it', async () => {
  await openCleanup(await createReport(await createUser()), {
    permissions: {location: 'denied'},
  });

  expect(
    await screen.findByText(/needs your location to check/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Allow'})).toBeOnTheScreen();
});

test('an approximate position cannot confirm a cleanup', async () => {
  await openCleanup(await createReport(await createUser()), {
    position: {...DEMO_POSITION, accuracyMeters: 2000},
  });

  await pressButton('Camera');
  await screen.findByRole('button', {name: 'Remove photo'});

  expect(screen.getByText(/only approximate/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Confirm cleanup'})).toBeDisabled();
});

test('the second cleaner reads that it was just cleaned and earns nothing', async () => {
  const reporter = await createUser();
  const report = await createReport(reporter);
  await openCleanup(report);
  await pressButton('Camera');
  await cleanReport(reporter, report);

  await pressButton('Confirm cleanup');

  expect(await screen.findByText('Already cleaned')).toBeOnTheScreen();
  expect(screen.queryByText(/Cleaner point/)).toBeNull();
  expect(screen.queryByText(/cleaned that spot first/)).toBeNull();
});

test('a cleanup whose photo was refused can be repeated with another', async () => {
  const report = await createReport(await createUser());
  const {setDevice, navigate} = await openCleanup(report, {
    mediaFault: 'refuse',
  });
  await pressButton('Camera');
  await pressButton('Confirm cleanup');
  await screen.findByText('Could not be sent');
  await pressButton('Done');
  setDevice({mediaFault: null});
  navigate('TrashDetail', {reportId: report.id});

  await pressButton(/^Mark cleaned/);
  await pressButton('Camera');
  await pressButton('Confirm cleanup');

  expect(await screen.findByText('+2 Cleaner points')).toBeOnTheScreen();
});

test('a cleanup confirmed offline is sent on reconnection', async () => {
  const {setDevice} = await openCleanup(await createReport(await createUser()));
  setDevice({isOnline: false});
  await pressButton('Camera');
  await pressButton('Confirm cleanup');
  await screen.findByText('Saved for later');

  setDevice({isOnline: true});

  expect(await screen.findByText('+2 Cleaner points')).toBeOnTheScreen();
});
