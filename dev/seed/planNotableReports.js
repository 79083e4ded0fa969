import {HOUR_MS} from '@tidypin/domain';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS, DEMO_POSITION} from './demoAccounts';
import {DEMO_REPORT_IDS} from './demoIds';
import {DEMO_SCENES} from './demoScenes';
import {offsetPosition} from './offsetPosition';

/** Plans the reports of DEMO_REPORT_IDS. */
export function planNotableReports(now) {
  const subtractHours = hours => new Date(now - hours * HOUR_MS);
  return [
    {
      id: DEMO_REPORT_IDS.nearby,
      reporter: DEMO_ACCOUNTS.neighbour,
      scene: DEMO_SCENES.bench,
      position: offsetPosition(DEMO_POSITION, 120, 55),
      reportedAt: subtractHours(2),
      photoCount: 3,
    },
    {
      id: DEMO_REPORT_IDS.hazardous,
      reporter: COMMUNITY_ACCOUNTS.amina,
      scene: DEMO_SCENES.canister,
      position: offsetPosition(DEMO_POSITION, 160, 160),
      reportedAt: subtractHours(27),
    },
    {
      id: DEMO_REPORT_IDS.distant,
      reporter: COMMUNITY_ACCOUNTS.liWei,
      scene: DEMO_SCENES.sofa,
      position: offsetPosition(DEMO_POSITION, 650, 10),
      reportedAt: subtractHours(75),
    },
    {
      id: DEMO_REPORT_IDS.own,
      reporter: DEMO_ACCOUNTS.citizen,
      scene: DEMO_SCENES.busStop,
      position: offsetPosition(DEMO_POSITION, 180, 290),
      reportedAt: subtractHours(1),
    },
    {
      id: DEMO_REPORT_IDS.cleaned,
      reporter: DEMO_ACCOUNTS.citizen,
      scene: DEMO_SCENES.fence,
      position: offsetPosition(DEMO_POSITION, 420, 230),
      reportedAt: subtractHours(26),
      cleaner: DEMO_ACCOUNTS.neighbour,
      cleanedAt: subtractHours(5),
    },
    {
      id: DEMO_REPORT_IDS.anonymous,
      reporter: COMMUNITY_ACCOUNTS.marc,
      scene: DEMO_SCENES.monitor,
      position: offsetPosition(DEMO_POSITION, 480, 110),
      reportedAt: subtractHours(9),
      isNameHidden: true,
    },
  ];
}
