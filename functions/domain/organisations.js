export const MIN_ORGANISATION_NAME_LENGTH = 2;
export const MAX_ORGANISATION_NAME_LENGTH = 80;
export const MIN_ORGANISATION_CONTACT_LENGTH = 5;
export const MAX_ORGANISATION_CONTACT_LENGTH = 200;
export const ORGANISATION_TYPES = ['authority', 'professional'];

export const MAX_MEMBER_COUNT = 200;
export const MAX_OPEN_INVITATION_COUNT = 20;
export const INVITATION_LIFETIME_DAYS = 7;
export const INVITATION_CODE_LENGTH = 10;

export const MAX_BIN_NOTE_LENGTH = 200;
export const MAX_INCIDENT_NOTE_LENGTH = 500;
export const BIN_KINDS = ['bin', 'collectionPoint'];
export const INCIDENT_KINDS = ['bulky', 'dangerous', 'toxic'];
export const INCIDENT_SEVERITIES = ['low', 'medium', 'high'];

export const ORGANISATION_ERROR_REASONS = {
  'member-required': 'permission-denied',
  'applicant-required': 'permission-denied',
  'organisation-unverified': 'permission-denied',
  'already-member': 'failed-precondition',
  'invitation-invalid': 'not-found',
  'invitation-limit-reached': 'failed-precondition',
  'member-limit-reached': 'failed-precondition',
};

/** Accepts a code in any letter case, with any spaces or hyphens. */
export function normalizeInvitationCode(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** An organisation that was never verified is only an application, and has no bins or incidents. */
export function isApplication({status}) {
  return status === 'pending' || status === 'rejected';
}
