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
  {
    name: 'render-error',
    account: DEMO_ACCOUNTS.citizen,
    async steps({page, navigate}) {
      // React logs the error, which would fail the scenario.
      await page.evaluate(() => {
        console.error = () => {};
      });
      // This screen cannot render without its params.
      await navigate('MarkCleaned');
    },
  },
];
