export const ADMIN_ERROR_REASONS = {};
