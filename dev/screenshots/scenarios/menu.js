import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';

const steps = ({press}) => press('button', 'common.menu.open');

export const scenarios = [
  {name: 'citizen', account: DEMO_ACCOUNTS.citizen, isMain: true, steps},
  {name: 'admin', account: DEMO_ACCOUNTS.admin, steps},
];
