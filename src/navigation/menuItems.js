import {selectUnreadTotal} from '../store/chatSlice';
import {selectQueueItemCount} from '../store/queue';

/** The side menu's entries by route name. selectBadgeCount is a store selector. */
export const MENU_ITEMS = {
  AroundMe: {
    section: 'citizen',
    icon: 'map-outline',
    labelKey: 'common.menu.aroundMe',
  },
  Contributions: {
    section: 'citizen',
    icon: 'format-list-checks',
    labelKey: 'common.menu.contributions',
    selectBadgeCount: selectQueueItemCount,
    badgeLabelKey: 'common.menu.pendingTotal',
    badgeIcon: 'cloud-upload-outline',
  },
  Dashboard: {
    section: 'citizen',
    icon: 'view-dashboard-outline',
    labelKey: 'common.menu.dashboard',
  },
  Statistics: {
    section: 'citizen',
    icon: 'chart-donut',
    labelKey: 'common.menu.statistics',
  },
  Rankings: {
    section: 'citizen',
    icon: 'trophy-outline',
    labelKey: 'common.menu.rankings',
  },
  ChatList: {
    section: 'citizen',
    icon: 'chat-outline',
    labelKey: 'common.menu.chat',
    selectBadgeCount: selectUnreadTotal,
    badgeLabelKey: 'common.menu.unreadTotal',
  },
  Organisation: {
    section: 'staff',
    icon: 'domain',
    labelKey: 'common.menu.organisation',
  },
  Admin: {
    section: 'staff',
    icon: 'shield-check-outline',
    labelKey: 'common.menu.admin',
    isAdminOnly: true,
  },
  Settings: {
    section: 'account',
    icon: 'cog-outline',
    labelKey: 'common.menu.settings',
  },
};
