import {screen, waitFor} from '@testing-library/react-native';
import {auth} from '../../../functions/src/core/firebase';
import {confirmDialog} from '../../support/confirmDialog';
import {pressButton, pressControl} from '../../support/controls';
import {readDocument, resetEmulators} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {createReport} from '../../support/reports';
import {spyOnListeners} from '../../support/spyOnListeners';
import {submitAccountDeletion} from '../../support/submitAccountDeletion';
import {createAdmin, createUser} from '../../support/users';
import {waitUntil} from '../../support/waitUntil';

async function renderWithUnsentReport(user) {
  const app = await renderApp({
    user,
    route: 'TrashFound',
    device: {mediaFault: 'fail'},
  });
  await pressControl('checkbox', 'Plastic');
  await pressButton('Next');
  await pressControl('switch', /^Hide my name/);
  await pressButton('Send');
  await pressButton('Leave for others');
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  await confirmDialog('Sign out');
  await screen.findByRole('button', {name: 'Sign in'});
}

beforeEach(resetEmulators);

describe('sign out', () => {
  test('mentions unsent reports', async () => {
    const {navigate} = await renderWithUnsentReport(await createUser());
    navigate('Settings');

    await pressButton('Sign out');

    expect(
      await screen.findByText(/^1 report has not been sent/),
    ).toBeOnTheScreen();
  });

  test('ends every listener', async () => {
    const countListeners = spyOnListeners();
    await renderApp({user: await createUser(), route: 'Settings'});
    expect(countListeners()).toBeGreaterThan(0);

    await signOut();

    await waitFor(() => expect(countListeners()).toBe(0));
  });

  test('removes the notifications from the phone', async () => {
    const {services} = await renderApp({
      user: await createUser(),
      route: 'Settings',
    });
    services.pushChannel.emitMessage({
      type: 'reportCleaned',
      targetId: 'report-1',
    });
    await waitUntil(() => services.notifications.getDisplayed().length === 1);

    await signOut();

    await waitFor(() =>
      expect(services.notifications.getDisplayed()).toEqual([]),
    );
  });
});

describe('delete account', () => {
  test('leaves no photo and no record of the user on the phone', async () => {
    const user = await createUser();
    const {services, navigate} = await renderWithUnsentReport(user);
    navigate('TrashFound');
    await screen.findByText('What kind of trash?');
    expect(await services.fileSystem.listPhotos()).toHaveLength(2);
    navigate('DeleteAccount');

    await submitAccountDeletion(user.password);

    await screen.findByText('Your account has been deleted.');
    expect(await services.fileSystem.listPhotos()).toEqual([]);
    await waitFor(() =>
      expect(JSON.stringify(services.storage.getEntries())).not.toMatch(
        new RegExp([user.id, user.email, user.displayName].join('|')),
      ),
    );
  });

  test('removes photos and comments on request', async () => {
    const user = await createUser();
    const report = await createReport(user, {comment: 'By my door'});
    await renderApp({user, route: 'DeleteAccount'});

    await pressControl('checkbox', /^Also remove my photos and comments/);
    await submitAccountDeletion(user.password);

    await waitFor(async () =>
      expect(await readDocument(`reports/${report.id}`)).toMatchObject({
        photoUrls: [],
        comment: null,
      }),
    );
  });

  test('refuses a wrong password', async () => {
    const user = await createUser();
    await renderApp({user, route: 'DeleteAccount'});

    await submitAccountDeletion('wrong-password');

    await screen.findByText('That password is not right.');
    expect(await auth.getUser(user.id)).toMatchObject({email: user.email});
  });

  test('deletes an admin who is not the last', async () => {
    const [user] = await Promise.all([createAdmin(), createAdmin()]);
    await renderApp({user, route: 'DeleteAccount'});

    await submitAccountDeletion(user.password);

    expect(
      await screen.findByText('Your account has been deleted.'),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readDocument(`users/${user.id}`)).toBeUndefined(),
    );
  });

  test('tells the last admin to appoint another first', async () => {
    const user = await createAdmin();
    await renderApp({user, route: 'DeleteAccount'});

    await submitAccountDeletion(user.password);

    await screen.findByText(/Appoint another admin first/);
    expect(await auth.getUser(user.id)).toMatchObject({email: user.email});
  });
});
