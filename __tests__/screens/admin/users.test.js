import {screen, waitFor} from '@testing-library/react-native';
import {confirmDialog} from '../../support/confirmDialog';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {resetEmulators} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {createAdmin, createUser} from '../../support/users';

let admin;
let user;

beforeEach(async () => {
  await resetEmulators();
  [admin, user] = await Promise.all([
    createAdmin(),
    createUser({displayName: 'Tomás R.'}),
  ]);
});

const openUser = ({id}) =>
  renderApp({user: admin, route: 'AdminUser', params: {userId: id}});

test('a user found by e-mail is suspended with a reason', async () => {
  await renderApp({user: admin, route: 'AdminUsers'});
  await screen.findByRole('button', {name: /Ada M\./});

  await fillField('Search by name or e-mail', user.email);
  await waitFor(() =>
    expect(
      screen.queryByRole('button', {name: /Ada M\./}),
    ).not.toBeOnTheScreen(),
  );
  await pressButton(/Tomás R\./);
  await pressButton('Suspend account');
  await pressControl('radio', 'Spam or cheating');
  await pressButton('Apply and notify');

  expect(await screen.findByText('Reason: Spam or cheating')).toBeOnTheScreen();
});

test('a suspended user is reinstated', async () => {
  await admin.call('suspendUser', {userId: user.id, reason: 'spam'});
  await openUser(user);

  await pressButton('Reinstate account');

  expect(
    await screen.findByRole('button', {name: 'Suspend account'}),
  ).toBeOnTheScreen();
});

test('the last admin is told to appoint another', async () => {
  await openUser(admin);

  await pressButton('Remove admin rights');
  await confirmDialog('Remove admin rights');

  expect(
    await screen.findByText(/Appoint another admin first/),
  ).toBeOnTheScreen();
});

test('a demoted admin loses the screen that is open', async () => {
  await admin.call('setAdminRole', {userId: user.id, isAdmin: true});
  await openUser(user);
  await screen.findByText(user.email);

  await user.call('setAdminRole', {userId: admin.id, isAdmin: false});

  expect(
    await screen.findByText('Only an admin can do this.'),
  ).toBeOnTheScreen();
});
