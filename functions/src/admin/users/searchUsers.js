import {MAX_USER_SEARCH_LENGTH, normalizeSearchText} from '@tidypin/domain';
import {FieldPath} from 'firebase-admin/firestore';
import {z} from 'zod';
import {auth, firestore} from '../../core/firebase.js';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {describeUsers} from './describeUsers.js';

const PAGE_SIZE = 20;
const LAST_CODE_POINT = '\u{10FFFF}';

const FILTERS = {
  all: users => users,
  admins: users => users.where('role', '==', 'admin'),
  suspended: users => users.where('isSuspended', '==', true),
};

const schema = z.strictObject({
  searchText: z.string().trim().max(MAX_USER_SEARCH_LENGTH).default(''),
  filter: z.enum(Object.keys(FILTERS)).default('all'),
  cursor: z
    .tuple([z.string().max(MAX_USER_SEARCH_LENGTH), documentIdSchema])
    .nullish(),
});

async function findByEmail(email) {
  const {users: accounts} = await auth.getUsers([{email}]);
  const snapshots = await Promise.all(
    accounts.map(({uid}) => firestore.doc(`users/${uid}`).get()),
  );
  return snapshots.filter(snapshot => snapshot.exists);
}

async function findByNamePrefix({searchText, filter, cursor}) {
  const prefix = normalizeSearchText(searchText);
  const query = FILTERS[filter](firestore.collection('users'))
    .where('searchName', '>=', prefix)
    .where('searchName', '<', prefix + LAST_CODE_POINT)
    .orderBy('searchName')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const {docs} = await (cursor ? query.startAfter(...cursor) : query).get();
  return docs;
}

/** A whole e-mail address finds its account under any filter; other text matches the start of a name. */
async function handleSearchUsers({input}) {
  const snapshots = z.regexes.unicodeEmail.test(input.searchText)
    ? await findByEmail(input.searchText.toLowerCase())
    : await findByNamePrefix(input);
  const lastSnapshot = snapshots[PAGE_SIZE - 1];
  return {
    items: await describeUsers(snapshots),
    nextCursor: lastSnapshot
      ? [lastSnapshot.get('searchName'), lastSnapshot.id]
      : null,
  };
}

export const searchUsers = defineAdminCallable({
  schema,
  handler: handleSearchUsers,
});
