import {
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {firestore} from '../../../functions/src/core/firebase';
import {signInWithPassword} from '../../../src/services/firebase/accounts';
import {createBlock, createMessage} from '../../support/chat';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {createChatUsers} from '../../support/createChatUsers';
import {readDocument} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {waitUntil} from '../../support/waitUntil';

let maya;
let tomas;

function renderSettings(device) {
  return renderApp({user: maya, route: 'Settings', device});
}

function expectStoredProfile(fields) {
  return waitFor(async () =>
    expect(await readDocument(`users/${maya.id}`)).toMatchObject(fields),
  );
}

async function submitPasswordChange(password) {
  await pressButton('Change password');
  await fillField('Current password', password);
  await fillField('New password', 'battery-staple-9');
  await pressButton('Save');
}

beforeEach(async () => {
  ({maya, tomas} = await createChatUsers());
});

test('a dialog covers the snackbar, which would hide its buttons', async () => {
  await renderSettings();
  await submitPasswordChange(maya.password);
  const snackbarText = await screen.findByText(/password has been changed/);

  await pressButton('Sign out');
  await screen.findByRole('button', {name: 'Cancel'});

  expect(isHiddenFromAccessibility(snackbarText)).toBe(true);
});

describe('profile', () => {
  test('saves a trimmed display name', async () => {
    await renderSettings();

    await pressButton(/^Display name/);
    await fillField('Display name', ' Maya Kern ');
    await pressButton('Save');

    await screen.findByRole('button', {name: 'Display name · Maya Kern'});
    await expectStoredProfile({displayName: 'Maya Kern'});
  });

  test('refuses a display name of one character', async () => {
    await renderApp({user: maya, route: 'DisplayName'});

    await fillField('Display name', 'M');
    await pressButton('Save');

    expect(
      await screen.findByText('Use 2 to 30 characters.'),
    ).toBeOnTheScreen();
  });

  test('saves the country', async () => {
    await renderSettings();

    await pressButton('Country · France');
    await fillField('Search', 'kenya');
    await pressControl('radio', 'Kenya');

    await expectStoredProfile({countryCode: 'KE'});
  });

  test('applies and saves the language', async () => {
    await renderSettings();

    await pressButton('Language · English');
    await pressControl('radio', 'Français');

    expect(
      await screen.findByText('Compte et confidentialité'),
    ).toBeOnTheScreen();
    await expectStoredProfile({language: 'fr'});
  });

  test('offline, only the language can be changed', async () => {
    await renderSettings({isOnline: false});

    expect(
      await screen.findByRole('button', {name: /^Language/}),
    ).toBeEnabled();
    expect(screen.getByRole('button', {name: /^Country/})).toBeDisabled();
    expect(screen.getByRole('switch', {name: 'New messages'})).toBeDisabled();
  });

  test('tells a suspended user the reason', async () => {
    await firestore
      .doc(`users/${maya.id}`)
      .update({isSuspended: true, suspensionReason: 'spam'});

    await renderSettings();

    expect(
      await screen.findByText(/^Reason: Spam or cheating/),
    ).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('turns one type off', async () => {
    await renderSettings();

    await pressControl('switch', 'New messages');

    await expectStoredProfile({
      settings: {notifications: {message: false, reportCleaned: true}},
    });
  });

  test('links to the system settings when the permission is blocked', async () => {
    const openSettings = jest.fn();
    await renderApp({
      user: maya,
      route: 'Settings',
      device: {permissions: {notifications: 'blocked'}},
      services: {permissions: {openSettings}},
    });

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('blocked users', () => {
  test('unblocks a user', async () => {
    await createBlock(maya, tomas);
    await renderSettings();
    await pressButton('Blocked users');
    await screen.findByText('Tomás R.');

    await pressButton('Unblock');

    expect(
      await screen.findByText('You have not blocked anyone'),
    ).toBeOnTheScreen();
  });

  test('a suspended user cannot unblock', async () => {
    await createBlock(maya, tomas);
    await firestore.doc(`users/${maya.id}`).update({isSuspended: true});

    await renderApp({user: maya, route: 'BlockedUsers'});

    expect(await screen.findByRole('button', {name: 'Unblock'})).toBeDisabled();
  });
});

describe('change password', () => {
  test('sets the new password', async () => {
    const {services} = await renderSettings();

    await submitPasswordChange(maya.password);

    await screen.findByText('Your password has been changed.');
    await expect(
      signInWithPassword(services.firebase, {
        email: maya.email,
        password: 'battery-staple-9',
      }),
    ).resolves.toBeUndefined();
  });

  test('refuses a wrong current password and keeps the new one', async () => {
    await renderSettings();

    await submitPasswordChange('wrong-password');

    expect(
      await screen.findByText('That password is not right.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      'battery-staple-9',
    );
  });
});

describe('export', () => {
  test('shares the user’s own records as JSON', async () => {
    await createMessage(maya, tomas, {text: 'Mine'});
    await createMessage(tomas, maya, {text: 'Theirs'});
    const {services} = await renderSettings();

    await pressButton('Export my data');
    await pressButton('Create the file');

    await screen.findByText('Your file is ready');
    const {mimeType, text} = await waitUntil(
      () => services.share.getSharedFiles()[0],
    );
    expect(mimeType).toBe('application/json');
    expect(JSON.parse(text)).toMatchObject({
      profile: [{email: maya.email}],
      messages: [{text: 'Mine'}],
    });
  });

  test('shares nothing when the server fails', async () => {
    const {services} = await renderApp({
      user: maya,
      route: 'ExportData',
      device: {serverState: 'failing'},
    });

    await pressButton('Create the file');

    expect(
      await screen.findByText('Tidypin cannot be reached right now.'),
    ).toBeOnTheScreen();
    expect(services.share.getSharedFiles()).toEqual([]);
  });
});
