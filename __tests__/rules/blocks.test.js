import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const {signIn} = setUpRules();

const BLOCKS_PATH = 'users/maya/blocks';

function writeBlock(firestore, blockedUserId = 'tomas', fields = {}) {
  return setDoc(doc(firestore, BLOCKS_PATH, blockedUserId), {
    blockedUserId,
    createdAt: serverTimestamp(),
    ...fields,
  });
}

const WRITES = [
  ['create', firestore => writeBlock(firestore)],
  ['delete', firestore => deleteDoc(doc(firestore, BLOCKS_PATH, 'tomas'))],
];
const OPERATIONS = [
  ['get', firestore => getDoc(doc(firestore, BLOCKS_PATH, 'tomas'))],
  ['list', firestore => getDocs(collection(firestore, BLOCKS_PATH))],
  ...WRITES,
];

beforeEach(() => signIn('tomas'));

test.each(OPERATIONS)(
  'a user can %s their own blocks',
  async (_, operation) => {
    await assertSucceeds(operation(await signIn('maya')));
  },
);

test.each(OPERATIONS)(
  'the blocked user cannot %s them',
  async (_, operation) => {
    await assertFails(operation(await signIn('tomas')));
  },
);

test.each(OPERATIONS)('an admin cannot %s them', async (_, operation) => {
  await assertFails(operation(await signIn('ada', {role: 'admin'})));
});

test.each(WRITES)('a suspended user cannot %s a block', async (_, write) => {
  await assertFails(write(await signIn('maya', {isSuspended: true})));
});

test('a user can repeat a block', async () => {
  const firestore = await signIn('maya');
  await writeBlock(firestore);

  await assertSucceeds(writeBlock(firestore));
});

test.each([
  ['name its owner', 'maya', {}],
  ['name a user without an account', 'unknown', {}],
  ['differ from its id', 'tomas', {blockedUserId: 'noor'}],
  ['be backdated', 'tomas', {createdAt: new Date(0)}],
  ['have an unknown field', 'tomas', {note: 'Rude'}],
])('a block cannot %s', async (_, blockedUserId, fields) => {
  await assertFails(writeBlock(await signIn('maya'), blockedUserId, fields));
});
