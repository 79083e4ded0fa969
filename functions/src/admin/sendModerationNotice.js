import {sendNotification} from '../notifications/sendNotification.js';

/** Tells a user what was done and why. The notice does not name the admin. */
export function sendModerationNotice({userId, targetId, action, reason, now}) {
  return sendNotification({
    userId,
    type: 'moderation',
    targetId,
    eventId: `${action}-${now.getTime()}`,
    action,
    reason,
  });
}
