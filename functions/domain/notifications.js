export const NOTIFICATION_TYPES = [
  'message',
  'reportCleaned',
  'territoryReport',
  'moderation',
];

/** A newer notification for the same target replaces the older, in Firestore and on the phone. */
export function getNotificationId({type, targetId}) {
  return `${type}_${targetId}`;
}
