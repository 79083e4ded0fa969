import {DAY_MS} from '@tidypin/domain';
import {firestore} from '../../../functions/src/core/firebase';
import {sendNotification} from '../../../functions/src/notifications/sendNotification';
import {readNotifications} from '../../support/chat';
import {resetEmulators} from '../../support/emulators';
import {createUser} from '../../support/users';

let user;

function notifyUser(overrides) {
  return sendNotification({
    userId: user.id,
    type: 'message',
    targetId: 'target',
    eventId: 'first',
    ...overrides,
  });
}

function disableType(type) {
  return firestore
    .doc(`users/${user.id}`)
    .update({[`settings.notifications.${type}`]: false});
}

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

test('a later event replaces the notification of its target', async () => {
  await notifyUser({reason: 'spam'});
  await notifyUser({reason: 'offensive', eventId: 'second'});

  expect(await readNotifications(user)).toMatchObject([
    {id: 'message_target', reason: 'offensive'},
  ]);
});

test('ignores an event that repeats after a later one', async () => {
  await notifyUser();
  await notifyUser({eventId: 'second'});
  const [notification] = await readNotifications(user);

  await notifyUser();

  expect(await readNotifications(user)).toEqual([notification]);
});

test('a notification expires after 30 days', async () => {
  await notifyUser();

  const [{createdAt, expiresAt}] = await readNotifications(user);
  expect((expiresAt.toMillis() - createdAt.toMillis()) / DAY_MS).toBeCloseTo(
    30,
  );
});

test.each(['message', 'reportCleaned', 'territoryReport'])(
  'stores nothing when %s is turned off',
  async type => {
    await disableType(type);

    await notifyUser({type});

    expect(await readNotifications(user)).toEqual([]);
  },
);

test('stores a silent notice when moderation is turned off', async () => {
  await disableType('moderation');

  await notifyUser({type: 'moderation'});

  expect(await readNotifications(user)).toMatchObject([{isSilent: true}]);
});

test('stores nothing for a deleted recipient', async () => {
  await notifyUser({userId: 'deleted'});

  expect(await readNotifications({id: 'deleted'})).toEqual([]);
});

test('stores nothing from a deleted actor', async () => {
  await notifyUser({actorId: 'deleted'});

  expect(await readNotifications(user)).toEqual([]);
});
