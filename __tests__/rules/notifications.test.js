import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDocs,
  updateDoc,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const {seedDocument, signIn} = setUpRules();

const COLLECTION_PATH = 'users/maya/notifications';
const DOCUMENT_PATH = `${COLLECTION_PATH}/reportCleaned_report-1`;
const NOTIFICATION = {type: 'reportCleaned', targetId: 'report-1'};

const OWNER_OPERATIONS = [
  ['list', firestore => getDocs(collection(firestore, COLLECTION_PATH))],
  ['delete', firestore => deleteDoc(doc(firestore, DOCUMENT_PATH))],
];
const SERVER_OPERATIONS = [
  [
    'create',
    firestore => addDoc(collection(firestore, COLLECTION_PATH), NOTIFICATION),
  ],
  [
    'update',
    firestore => updateDoc(doc(firestore, DOCUMENT_PATH), {type: 'moderation'}),
  ],
];
const OPERATIONS = [...OWNER_OPERATIONS, ...SERVER_OPERATIONS];

beforeEach(() => seedDocument(DOCUMENT_PATH, NOTIFICATION));

test.each(OWNER_OPERATIONS)(
  'a user can %s their notifications',
  async (_, operation) => {
    await assertSucceeds(operation(await signIn('maya')));
  },
);

test.each(SERVER_OPERATIONS)(
  'a user cannot %s their notifications',
  async (_, operation) => {
    await assertFails(operation(await signIn('maya')));
  },
);

test.each(OPERATIONS)('another user cannot %s them', async (_, operation) => {
  await assertFails(operation(await signIn('tomas')));
});

test.each(OPERATIONS)('an admin cannot %s them', async (_, operation) => {
  await assertFails(operation(await signIn('ada', {role: 'admin'})));
});

test('a suspended user cannot delete a notification', async () => {
  const firestore = await signIn('maya', {isSuspended: true});

  await assertFails(deleteDoc(doc(firestore, DOCUMENT_PATH)));
});
