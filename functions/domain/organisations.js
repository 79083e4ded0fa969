export const MAX_BIN_NOTE_LENGTH = 200;
export const MAX_INCIDENT_NOTE_LENGTH = 500;
export const BIN_KINDS = ['bin', 'collectionPoint'];
export const INCIDENT_KINDS = ['bulky', 'dangerous', 'toxic'];
export const INCIDENT_SEVERITIES = ['low', 'medium', 'high'];

export const ORGANISATION_ERROR_REASONS = {};
