import {writeAuditEntry} from '../core/auditLog.js';
import {requireAdmin} from '../core/authorization.js';
import {defineCallable} from '../core/defineCallable.js';

/** Returns `logAction(transaction, {action, targetId, targetUserId, details})` for one request. */
export function createActionLogger(adminId, now) {
  return (transaction, entry) =>
    writeAuditEntry(transaction, {...entry, adminId, now});
}

/** Defines a callable for admins only, which runs `handler({caller, input, now, logAction})`. */
export function defineAdminCallable({schema, handler}) {
  return defineCallable({
    schema,
    authorize: requireAdmin,
    handler: ({caller, input, now}) =>
      handler({
        caller,
        input,
        now,
        logAction: createActionLogger(caller.id, now),
      }),
  });
}
