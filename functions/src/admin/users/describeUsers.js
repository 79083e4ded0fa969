import {serializeDocument} from '../../core/documents.js';
import {auth} from '../../core/firebase.js';

// Admins see no settings, consent time or push token.
const VISIBLE_FIELDS = [
  'id',
  'displayName',
  'countryCode',
  'role',
  'orgId',
  'isSuspended',
  'suspensionReason',
  'registeredCount',
  'cleanedCount',
  'uncleanedCount',
  'createdAt',
];

/** Returns what an admin sees of each user snapshot. Only Firebase Auth stores e-mail addresses. */
export async function describeUsers(snapshots) {
  const {users: accounts} = await auth.getUsers(
    snapshots.map(({id}) => ({uid: id})),
  );
  return snapshots.map(serializeDocument).map(user => ({
    ...Object.fromEntries(
      VISIBLE_FIELDS.map(field => [field, user[field] ?? null]),
    ),
    email: accounts.find(({uid}) => uid === user.id)?.email ?? null,
  }));
}
