import {createUser} from '../../../__tests__/support/users';
import {firestore} from '../../../functions/src/core/firebase';
import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';
import {defineQueryStates} from '../defineQueryStates';

const {citizen, newcomer, authority, admin} = DEMO_ACCOUNTS;

const settings = {account: citizen, route: 'Settings'};
const blockedUsers = {account: citizen, route: 'BlockedUsers'};
const exportData = {account: citizen, route: 'ExportData'};
const deleteAccount = {account: citizen, route: 'DeleteAccount'};

const startExport = ({press}) => press('button', 'settings.export.submit');

export const scenarios = [
  {name: 'settings', ...settings, isMain: true},
  {name: 'settings-end', ...settings, steps: ({scroll}) => scroll(2000)},
  {
    name: 'settings-permission-denied',
    ...settings,
    account: authority,
    device: {permissions: {notifications: 'blocked'}},
  },
  {name: 'settings-offline', ...settings, device: {isOnline: false}},
  {
    name: 'settings-suspended',
    route: 'Settings',
    async prepare() {
      const account = await createUser({displayName: 'Jules T.'});
      await firestore
        .doc(`users/${account.id}`)
        .update({isSuspended: true, suspensionReason: 'spam'});
      return {account};
    },
  },
  {
    name: 'sign-out',
    ...settings,
    steps: ({press}) => press('button', 'common.signOut'),
  },
  {name: 'display-name', account: citizen, route: 'DisplayName'},
  {name: 'blocked-users', ...blockedUsers},
  {name: 'blocked-users-empty', ...blockedUsers, account: newcomer},
  ...defineQueryStates({name: 'blocked-users', ...blockedUsers}),
  {
    name: 'change-password-refused',
    account: citizen,
    route: 'ChangePassword',
    async steps({fill, press}) {
      await fill('settings.password.current', 'wrong-password');
      await fill('settings.password.new', 'battery-staple-9');
      await press('button', 'common.save');
    },
  },
  {name: 'export', ...exportData},
  {
    name: 'export-running',
    ...exportData,
    device: {serverState: 'stalled'},
    steps: startExport,
  },
  {name: 'export-ready', ...exportData, steps: startExport},
  {
    name: 'export-error',
    ...exportData,
    device: {serverState: 'failing'},
    steps: startExport,
  },
  {name: 'delete-account', ...deleteAccount, isMain: true},
  {
    name: 'delete-account-last-admin',
    ...deleteAccount,
    account: admin,
    async steps({fill, press}) {
      await fill('settings.password.current', admin.password);
      await press('button', 'settings.deletion.submit');
      await press('button', 'settings.deletion.confirm');
    },
  },
  {
    name: 'delete-account-confirm',
    ...deleteAccount,
    async steps({fill, press}) {
      await fill('settings.password.current', citizen.password);
      await press('button', 'settings.deletion.submit');
    },
  },
];
