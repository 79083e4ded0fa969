import {sendNotification} from '../notifications/sendNotification.js';

/** Tells a user, once per decision time, what was done and why. The notice does not name the admin. */
export function sendModerationNotice({
  userId,
  targetId,
  action,
  reason,
  decidedAt,
}) {
  return sendNotification({
    userId,
    type: 'moderation',
    targetId,
    eventId: `${action}-${decidedAt.getTime()}`,
    action,
    reason,
  });
}
