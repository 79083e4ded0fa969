export const NOTIFICATION_TYPES = [
  'message',
  'reportCleaned',
  'territoryReport',
  'moderation',
];
