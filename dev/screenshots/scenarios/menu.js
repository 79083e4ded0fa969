import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';

const openMenu = ({press}) => press('button', 'common.menu.open');

export const scenarios = [
  {
    name: 'citizen',
    account: DEMO_ACCOUNTS.citizen,
    isMain: true,
    steps: openMenu,
  },
  {name: 'admin', account: DEMO_ACCOUNTS.admin, steps: openMenu},
];
