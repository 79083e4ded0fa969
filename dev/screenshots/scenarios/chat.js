import {DAY_MS, getConversationId} from '@tidypin/domain';
import {createBlock, createMessage} from '../../../__tests__/support/chat';
import {createUser} from '../../../__tests__/support/users';
import {firestore} from '../../../functions/src/core/firebase';
import {sendNotification} from '../../../functions/src/notifications/sendNotification';
import {PREVIEW_SETTINGS_KEY} from '../../preview/previewSettings';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS} from '../../seed/demoAccounts';
import {DEMO_REPORT_IDS} from '../../seed/demoIds';
import {denyAccess} from '../denyAccess';

const {citizen, neighbour, newcomer, authority} = DEMO_ACCOUNTS;

const list = {account: citizen, route: 'ChatList'};

function defineThread(member, params) {
  return {
    account: citizen,
    route: 'Conversation',
    params: {userId: member.id, ...params},
  };
}

// The citizen has read this thread, so opening it changes no demo data.
const readThread = defineThread(authority);

async function preserveUnreadCount() {
  const snapshot = await firestore
    .doc(`conversations/${getConversationId(citizen.id, neighbour.id)}`)
    .get();
  return {cleanUp: () => snapshot.ref.set(snapshot.data())};
}

/** The list's listener starts with the session, so only a restart shows it without data. */
async function restartWithStalledServer({page, setDevice, navigate}) {
  await page.evaluate(key => {
    const settings = JSON.parse(window.localStorage.getItem(key));
    settings.device.serverState = 'stalled';
    window.localStorage.setItem(key, JSON.stringify(settings));
  }, PREVIEW_SETTINGS_KEY);
  await page.reload();
  await page.waitForFunction(() => window.phoneControls?.isMenuMounted());
  await setDevice({serverState: 'stalled'});
  await navigate('ChatList');
}

async function sendText({fill, press}) {
  await fill('chat.composer.label', 'Are you on your way?');
  await press('button', 'chat.composer.send');
}

export const scenarios = [
  {name: 'list', ...list, isMain: true},
  {name: 'list-empty', ...list, account: newcomer},
  {name: 'list-loading', ...list, steps: restartWithStalledServer},
  {name: 'list-slow', ...list, steps: restartWithStalledServer, isSlow: true},
  {name: 'list-error', ...list, prepare: () => denyAccess('conversations')},
  {name: 'list-offline', ...list, device: {isOnline: false}},
  {
    name: 'conversation',
    ...defineThread(neighbour),
    prepare: preserveUnreadCount,
    isMain: true,
  },
  {
    name: 'conversation-new',
    ...defineThread(neighbour, {reportId: DEMO_REPORT_IDS.nearby}),
    account: newcomer,
    steps: ({fill}) =>
      fill(
        'chat.composer.label',
        'Hello! Is this still there? I could come by after work.',
      ),
  },
  {
    name: 'conversation-loading',
    ...readThread,
    device: {serverState: 'stalled'},
  },
  {
    name: 'conversation-slow',
    ...readThread,
    device: {serverState: 'stalled'},
    isSlow: true,
  },
  {
    name: 'conversation-error',
    ...readThread,
    prepare: () => denyAccess('messages'),
  },
  {
    name: 'conversation-offline',
    ...readThread,
    async steps({fill, setDevice}) {
      await fill('chat.composer.label', 'Running late');
      await setDevice({isOnline: false});
    },
  },
  {
    name: 'conversation-sending-slowly',
    ...readThread,
    isSlow: true,
    async steps(phone) {
      await phone.setDevice({serverState: 'failing'});
      await sendText(phone);
    },
  },
  {
    name: 'conversation-not-delivered',
    route: 'Conversation',
    async prepare() {
      const account = await createUser();
      const member = await createUser({displayName: 'Jules T.'});
      await createMessage(member, account, {
        reportId: DEMO_REPORT_IDS.removed,
        sentAt: new Date(Date.now() - DAY_MS),
      });
      await createBlock(member, account);
      return {account, params: {userId: member.id}};
    },
    async steps(phone) {
      await sendText(phone);
      await phone.findByText('chat.message.notDelivered');
    },
  },
  {
    name: 'conversation-menu',
    ...readThread,
    steps: ({press}) => press('button', /A crew will collect it/),
  },
  {
    name: 'conversation-block',
    ...readThread,
    async steps({press}) {
      await press('button', 'common.moreOptions');
      await press('button', 'chat.block.block');
    },
  },
  {name: 'conversation-blocked', ...defineThread(COMMUNITY_ACCOUNTS.rafael)},
  {
    name: 'conversation-suspended',
    route: 'Conversation',
    async prepare() {
      const account = await createUser();
      const member = await createUser({displayName: 'Jules T.'});
      await createMessage(member, account, {isRead: true});
      await firestore.doc(`users/${account.id}`).update({isSuspended: true});
      return {account, params: {userId: member.id}};
    },
  },
  {name: 'conversation-deleted', ...defineThread({id: 'deleted-user'})},
  {name: 'conversation-invalid-link', ...defineThread({id: 'not/an/id'})},
  {
    name: 'moderation-notice',
    async prepare() {
      const account = await createUser();
      const notice = {userId: account.id, type: 'moderation', eventId: 'demo'};
      await sendNotification({
        ...notice,
        targetId: 'report',
        action: 'reportRemoved',
        reason: 'notLitter',
      });
      await sendNotification({
        ...notice,
        targetId: 'message',
        action: 'messageDeleted',
        reason: 'offensive',
      });
      return {account};
    },
  },
];
