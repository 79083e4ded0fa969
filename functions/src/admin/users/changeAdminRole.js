import {readExistingDocument} from '../../core/readExistingDocument.js';
import {createRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {syncClaims} from '../../core/userAccess.js';
import {assertAnotherAdmin} from './assertAnotherAdmin.js';

/** Grants or revokes the admin role. Throws `last-admin` if no active admin would remain. */
export async function changeAdminRole({userId, isAdmin, logAction}) {
  await runTransaction(async transaction => {
    const user = await readExistingDocument(transaction, `users/${userId}`);
    if ((user.get('role') === 'admin') === isAdmin) {
      return;
    }
    if (!isAdmin) {
      await assertAnotherAdmin(transaction, userId);
    } else if (user.get('isSuspended')) {
      throw createRefusal('user-suspended', `users/${userId} is suspended`);
    }
    const baseRole = user.get('orgId') ? 'authority' : 'citizen';
    transaction.update(user.ref, {role: isAdmin ? 'admin' : baseRole});
    logAction(transaction, {
      action: isAdmin ? 'adminGranted' : 'adminRevoked',
      targetUserId: userId,
    });
  });
  await syncClaims(userId);
}
