import {screen, waitFor} from '@testing-library/react-native';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {AppError} from '../../../src/utils/errors';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {readCollection, resetEmulators} from '../../support/emulators';
import {dragMarker, pressMap} from '../../support/maps';
import {renderApp} from '../../support/renderApp';
import {
  enqueueReport,
  openLocationStep,
  sendReport,
} from '../../support/reportFlow';
import {createReport, offsetPosition} from '../../support/reports';
import {createUser} from '../../support/users';
import {waitUntilStored} from '../../support/waitUntilStored';

const OTHER_POSITION = offsetPosition(DEMO_POSITION, 80);

async function renderSignedIn(options) {
  return renderApp({user: await createUser(), ...options});
}

async function sendAndReadReport() {
  await pressButton('Send');
  await screen.findByText('Report sent');
  const [report] = await readCollection('reports');
  return report;
}

beforeEach(resetEmulators);

describe('photos', () => {
  test('a refused photo can be replaced from the result screen', async () => {
    const {setDevice} = await renderSignedIn({device: {mediaFault: 'refuse'}});
    await openLocationStep();
    await pressButton('Send');
    await screen.findByText('Could not be sent');
    setDevice({mediaFault: null});

    await pressButton('Edit report');
    await pressButton('Remove photo');
    await pressButton('Camera');
    await pressButton('Next');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await readCollection('reports')).toHaveLength(1),
    );
  });

  test('cancelling the camera shows the photo step with the gallery', async () => {
    await renderSignedIn({
      services: {imagePicker: {takePhoto: async () => null}},
    });

    await pressButton('Trash found');

    expect(
      await screen.findByRole('button', {name: 'Gallery', disabled: false}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Next'})).toBeDisabled();
  });

  test('with the camera denied, only the gallery is offered', async () => {
    await renderSignedIn({device: {permissions: {camera: 'blocked'}}});

    await pressButton('Trash found');
    await screen.findByText(/needs camera access/);

    expect(screen.getByRole('button', {name: 'Gallery'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Camera'})).toBeNull();
  });

  test('without a photo, no empty preview precedes the camera and gallery', async () => {
    await renderSignedIn();
    await pressButton('Trash found');
    await pressButton('Back');

    await pressButton('Remove photo');

    expect(screen.queryByLabelText('Selected photo')).toBeNull();
    expect(screen.getByRole('button', {name: 'Camera'})).toBeEnabled();
  });

  test('a photo that cannot be resized shows the reason', async () => {
    const resizePhoto = () =>
      Promise.reject(new AppError('photo-unreadable', 'Decoding failed'));
    await renderSignedIn({services: {imageResizer: {resizePhoto}}});

    await pressButton('Trash found');

    expect(
      await screen.findByText('This photo could not be read. Try another.'),
    ).toBeOnTheScreen();
  });

  test('a photo added on the categories step is sent too', async () => {
    await renderSignedIn();
    await pressButton('Trash found');

    await pressButton('Add photo');
    await pressButton('Camera');
    await screen.findByRole('button', {name: 'Photo 2'});
    await pressControl('checkbox', 'Glass');
    await pressButton('Next');

    expect((await sendAndReadReport()).photoUrls).toHaveLength(2);
  });
});

describe('location', () => {
  test('the pin stays where the photo was taken when the user walks on', async () => {
    const {setDevice} = await renderSignedIn();
    await openLocationStep();
    await screen.findByText('Is the pin right?');

    setDevice({position: OTHER_POSITION});

    expect(await sendAndReadReport()).toMatchObject(DEMO_POSITION);
  });

  test('dragging the pin sets the position', async () => {
    await renderSignedIn();
    await openLocationStep();

    dragMarker(await screen.findByLabelText('Pin'), OTHER_POSITION);

    expect(await sendAndReadReport()).toMatchObject(OTHER_POSITION);
  });

  test('a late GPS fix does not move a pin that the user placed', async () => {
    const {setDevice} = await renderSignedIn({device: {gpsState: 'searching'}});
    await openLocationStep();
    await pressMap(OTHER_POSITION);

    setDevice({gpsState: 'available'});
    await screen.findByLabelText('Move the pin to my position');

    expect(await sendAndReadReport()).toMatchObject(OTHER_POSITION);
  });

  test('offline, the step shows the GPS fix and can send', async () => {
    await renderSignedIn({device: {isOnline: false}});

    await openLocationStep();

    expect(await screen.findByText('48.86740, 2.36360')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled();
  });
});

describe('a possible duplicate', () => {
  test('can still be sent', async () => {
    await createReport(await createUser(), offsetPosition(DEMO_POSITION, 8));
    await renderSignedIn();
    await openLocationStep('Plastic');
    await screen.findByText('Possible duplicate');

    await pressButton('Send anyway');
    await screen.findByText('Report sent');

    expect(await readCollection('reports')).toHaveLength(2);
  });

  test("is found among the user's queued reports", async () => {
    await renderSignedIn({device: {isOnline: false}});
    await enqueueReport();

    await openLocationStep();

    expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  });

  test('is not a report whose cleanup is queued', async () => {
    const user = await createUser();
    await createReport(user);
    const {setDevice} = await renderApp({user});
    await pressButton(/^Pin · Plastic/);
    setDevice({isOnline: false});
    await pressButton(/^Mark cleaned/);
    await pressButton('Confirm cleanup');
    await pressButton('Done');

    await openLocationStep();

    await screen.findByText('Is the pin right?');
    expect(screen.queryByText('Possible duplicate')).toBeNull();
  });
});

describe('sending', () => {
  test('Hide my name stores the report without a reporterId', async () => {
    await renderSignedIn();
    await openLocationStep();

    await pressControl('switch', /^Hide my name/);

    expect(await sendAndReadReport()).toMatchObject({reporterId: null});
  });

  test('a full disk shows an error and keeps the form', async () => {
    const {services} = await renderSignedIn();
    await openLocationStep('Glass');
    const setItem = jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Send');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    setItem.mockRestore();
    expect(await sendAndReadReport()).toMatchObject({categoryIds: ['glass']});
  });

  test('no points show before the server accepts the report', async () => {
    await renderSignedIn({device: {isOnline: false}});
    await openLocationStep();

    await pressButton('Send');

    expect(await screen.findByText('Saved for later')).toBeOnTheScreen();
    expect(screen.queryByText(/Locator point/)).toBeNull();
  });

  test('Report another starts a new report at the camera', async () => {
    await renderSignedIn();
    await sendReport('Plastic');

    await pressButton('Report another');

    expect(
      await screen.findByRole('checkbox', {name: 'Plastic'}),
    ).not.toBeChecked();
  });
});

describe('drafts', () => {
  test('a draft continues after the app is restarted', async () => {
    const {services, restartApp} = await renderSignedIn();
    await pressButton('Trash found');
    await pressControl('checkbox', 'Glass');
    await fillField('Comment (optional)', 'Jars by the bench');
    await waitUntilStored(services, 'Jars by the bench');

    await restartApp();
    await pressButton('Continue');

    expect(
      await screen.findByDisplayValue('Jars by the bench'),
    ).toBeOnTheScreen();
    await pressButton('Next');
    expect(await sendAndReadReport()).toMatchObject({
      categoryIds: ['glass'],
      photoUrls: [expect.any(String)],
    });
  });

  test('a kept draft reopens from the button', async () => {
    await renderSignedIn();
    await pressButton('Trash found');
    await pressButton('Back');
    await pressButton('Close');
    await pressButton('Keep as a draft');

    await pressButton('Trash found');

    expect(
      await screen.findByText('This is your saved draft.'),
    ).toBeOnTheScreen();
  });

  test('discarding a draft deletes its photo', async () => {
    const {services} = await renderSignedIn();
    await pressButton('Trash found');
    await pressButton('Back');
    const [fileName] = await services.fileSystem.listPhotos();
    const deletePhoto = jest.spyOn(services.fileSystem, 'deletePhoto');

    await pressButton('Close');
    await pressButton(/^Discard/);

    expect(deletePhoto).toHaveBeenCalledWith(fileName);
  });
});
