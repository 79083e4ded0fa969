import {BlockedUsersScreen} from './BlockedUsersScreen';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {DisplayNameScreen} from './DisplayNameScreen';
import {ExportDataScreen} from './ExportDataScreen';
import {SettingsScreen} from './SettingsScreen';

export const settingsRoutes = [
  {name: 'Settings', component: SettingsScreen},
  {name: 'DisplayName', component: DisplayNameScreen},
  {name: 'BlockedUsers', component: BlockedUsersScreen},
  {name: 'ChangePassword', component: ChangePasswordScreen},
  {name: 'ExportData', component: ExportDataScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
];
