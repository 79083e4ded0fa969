import {firestore} from './firebase.js';

/**
 * Adds an audit entry to `writer`, the transaction or batch that holds the admin's change.
 * `details` holds no user id or name; erasure clears only adminId and targetUserId.
 */
export function writeAuditEntry(
  writer,
  {adminId, action, targetId = null, targetUserId = null, details = {}, now},
) {
  writer.create(firestore.collection('auditLog').doc(), {
    adminId,
    action,
    targetId,
    targetUserId,
    details,
    createdAt: now,
  });
}
