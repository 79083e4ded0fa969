import {parseArgs} from 'node:util';
import {writeAuditEntry} from '../functions/src/core/auditLog';
import {auth, firestore} from '../functions/src/core/firebase';
import {runTransaction} from '../functions/src/core/runTransaction';
import {syncClaims} from '../functions/src/core/userAccess';
import {runOperatorScript} from './runOperatorScript';

async function findUserId(email) {
  const {users} = await auth.getUsers([{email}]);
  if (users.length === 0) {
    throw new Error(
      `No account has the e-mail ${email}; sign up in the app first`,
    );
  }
  return users[0].uid;
}

function grantAdminRole(userId) {
  return runTransaction(async transaction => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    if (!user.exists) {
      throw new Error(
        `users/${userId} does not exist; finish signing up in the app first`,
      );
    }
    if (user.get('role') !== 'admin') {
      transaction.update(user.ref, {role: 'admin'});
      writeAuditEntry(transaction, {
        adminId: null,
        action: 'adminGranted',
        targetUserId: userId,
        details: {source: 'operator'},
        now: new Date(),
      });
    }
  });
}

runOperatorScript(async () => {
  const {positionals} = parseArgs({allowPositionals: true});
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run grant-admin -- EMAIL');
  }
  const [email] = positionals;
  const userId = await findUserId(email);
  await grantAdminRole(userId);
  await syncClaims(userId);
  console.log(`${email} is an admin`);
});
