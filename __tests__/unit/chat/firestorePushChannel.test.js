import {subscribeToAccount} from '../../../src/services/firebase/accounts';
import {createFirestorePushChannel} from '../../../src/services/firebase/firestorePushChannel';
import {subscribeToNotifications} from '../../../src/services/firebase/notifications';

jest.mock('../../../src/services/firebase/accounts', () => ({
  subscribeToAccount: jest.fn(),
}));
jest.mock('../../../src/services/firebase/notifications', () => ({
  subscribeToNotifications: jest.fn(),
}));

function createNotification(targetId, createdAtMs, fields) {
  return {
    id: `message_${targetId}`,
    type: 'message',
    targetId,
    createdAt: new Date(createdAtMs).toISOString(),
    ...fields,
  };
}

function listenAsUser() {
  const unsubscribe = jest.fn();
  subscribeToNotifications.mockReturnValue(unsubscribe);
  const deliveredTargetIds = [];
  createFirestorePushChannel({}).onMessage(message =>
    deliveredTargetIds.push(message.targetId),
  );
  const [, setAccount] = subscribeToAccount.mock.lastCall;
  setAccount({userId: 'maya'});
  const [, , {onData: emitSnapshot}] = subscribeToNotifications.mock.lastCall;
  return {deliveredTargetIds, emitSnapshot, setAccount, unsubscribe};
}

test.each([
  ['nothing from the backlog', [createNotification('backlog', 2)], []],
  [
    'a new target once',
    [createNotification('new', 3), createNotification('backlog', 2)],
    ['new'],
  ],
  [
    'a new event for a known target',
    [createNotification('backlog', 3)],
    ['backlog'],
  ],
  [
    'no older notification that enters the query',
    [createNotification('older', 1)],
    [],
  ],
  [
    'no silent notification',
    [createNotification('new', 3, {isSilent: true})],
    [],
  ],
])('delivers %s', (_, snapshot, expectedTargetIds) => {
  const {deliveredTargetIds, emitSnapshot} = listenAsUser();
  emitSnapshot([createNotification('backlog', 2)]);

  emitSnapshot(snapshot);
  emitSnapshot(snapshot);

  expect(deliveredTargetIds).toEqual(expectedTargetIds);
});

test('stops listening on sign-out', () => {
  const {setAccount, unsubscribe} = listenAsUser();

  setAccount(null);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test.each([
  ['granted', 'firestore'],
  ['denied', null],
  ['blocked', null],
])(
  'with the permission %s, register resolves to %s',
  async (status, expectedToken) => {
    const pushChannel = createFirestorePushChannel({
      permissions: {requestPermission: async () => status},
    });

    expect(await pushChannel.register()).toBe(expectedToken);
  },
);
