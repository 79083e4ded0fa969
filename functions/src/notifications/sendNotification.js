import {DAY_MS, getNotificationId} from '@tidypin/domain';
import {FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../core/firebase.js';
import {runTransaction} from '../core/runTransaction.js';

const LIFETIME_MS = 30 * DAY_MS;
// A trigger can repeat after later events for the same target.
const RETAINED_EVENT_COUNT = 50;

/**
 * Stores the user's one notification for `type` and targetId, once per eventId. It holds ids and
 * codes only; the app adds names and text in its own language.
 */
export async function sendNotification({
  userId,
  type,
  targetId,
  eventId,
  actorId = null,
  action = null,
  reason = null,
}) {
  const userReference = firestore.doc(`users/${userId}`);
  const reference = userReference
    .collection('notifications')
    .doc(getNotificationId({type, targetId}));

  await runTransaction(async transaction => {
    const [notification, user, actor] = await transaction.getAll(
      reference,
      userReference,
      firestore.doc(`users/${actorId ?? userId}`),
    );
    const eventIds = notification.get('eventIds') ?? [];
    // A write after an account's erasure would store its id again.
    if (!user.exists || !actor.exists || eventIds.includes(eventId)) {
      return;
    }
    const isEnabled = user.get(`settings.notifications.${type}`) !== false;
    // The app shows a moderation decision even to a user who turned its alert off.
    if (!isEnabled && type !== 'moderation') {
      return;
    }
    transaction.set(reference, {
      type,
      targetId,
      actorId,
      action,
      reason,
      isSilent: !isEnabled,
      eventIds: [...eventIds, eventId].slice(-RETAINED_EVENT_COUNT),
      createdAt: FieldValue.serverTimestamp(),
      expiresAt: new Date(Date.now() + LIFETIME_MS),
    });
  });
}
