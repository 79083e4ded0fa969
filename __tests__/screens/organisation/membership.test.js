import {screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {confirmDialog} from '../../support/confirmDialog';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {
  createOrganisationMember,
  inviteColleague,
} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {createUser} from '../../support/users';

beforeEach(resetEmulators);

test('lets an invitee add a bin without signing in again', async () => {
  const inviter = await createOrganisationMember();
  const {code} = await inviter.call('createInvitation');
  await renderApp({user: await createUser(), route: 'Organisation'});

  await pressButton('Join with a code');
  await fillField('Invitation code', code.toLowerCase());
  await pressButton('Join');
  await pressControl('tab', 'Bins');
  await pressButton('Add bin');
  await pressControl('checkbox', 'Paper');
  await screen.findByLabelText('Pin');
  await pressButton('Save');

  expect(await screen.findByText('1 bin')).toBeOnTheScreen();
});

test('explains an unknown code and keeps it', async () => {
  await renderApp({user: await createUser(), route: 'Organisation'});

  await pressButton('Join with a code');
  await fillField('Invitation code', 'ABCDE-FGHJK');
  await pressButton('Join');

  expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ABCDE-FGHJK')).toBeOnTheScreen();
});

test('creates and shares an invitation code', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValueOnce({});
  await renderApp({
    user: await createOrganisationMember(),
    route: 'OrganisationMembers',
  });

  await pressButton('Create a code');
  await pressButton('Share code');

  const [{id: code}] = await readCollection('invitations');
  expect(shareSpy).toHaveBeenCalledWith({
    message: expect.stringContaining(`${code.slice(0, 5)}-${code.slice(5)}`),
  });
});

test('removes a member after confirmation', async () => {
  const user = await createOrganisationMember();
  const colleague = await inviteColleague(user, 'Amina S.');
  await renderApp({user, route: 'OrganisationMembers'});

  await pressButton('Remove Amina S.');
  await pressButton('Remove');

  expect(await screen.findByText('1 member')).toBeOnTheScreen();
  expect(await readDocument(`users/${colleague.id}`)).toMatchObject({
    orgId: null,
  });
});

test('returns a member who leaves to the introduction', async () => {
  const user = await inviteColleague(await createOrganisationMember());
  await renderApp({user, route: 'OrganisationMembers'});

  await pressButton('Leave organisation');
  await confirmDialog('Leave organisation');

  expect(
    await screen.findByText('Keep your territory clean'),
  ).toBeOnTheScreen();
});
