import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const {seedDocument, signIn, getSignedOutFirestore} = setUpRules();

const PATH = 'conversations/maya_tomas';

const READS = [
  ['get the conversation', firestore => getDoc(doc(firestore, PATH))],
  [
    'list a member’s conversations',
    firestore =>
      getDocs(
        query(
          collection(firestore, 'conversations'),
          where('memberIds', 'array-contains', 'maya'),
        ),
      ),
  ],
  [
    'get a message',
    firestore => getDoc(doc(firestore, PATH, 'messages/first')),
  ],
  [
    'list the messages',
    firestore => getDocs(collection(firestore, PATH, 'messages')),
  ],
];

beforeEach(async () => {
  const message = {senderId: 'tomas', text: 'Hello'};
  await seedDocument(PATH, {
    memberIds: ['maya', 'tomas'],
    lastMessageAt: new Date(),
    lastMessage: {id: 'first', ...message},
    unread: {maya: 3, tomas: 2},
  });
  await seedDocument(`${PATH}/messages/first`, message);
});

describe('reading', () => {
  test.each(READS)('a member can %s', async (_, read) => {
    await assertSucceeds(read(await signIn('maya')));
  });

  test.each(READS)('a third user cannot %s', async (_, read) => {
    await assertFails(read(await signIn('noor')));
  });

  test.each(READS)('an admin cannot %s', async (_, read) => {
    await assertFails(read(await signIn('ada', {role: 'admin'})));
  });

  test.each(READS)('a signed-out client cannot %s', async (_, read) => {
    await assertFails(read(getSignedOutFirestore()));
  });

  test('a member can get a conversation that does not exist yet', async () => {
    const firestore = await signIn('maya');

    await assertSucceeds(getDoc(doc(firestore, 'conversations/maya_noor')));
  });

  test('a user whose id is a prefix of a member’s id is not a member', async () => {
    await assertFails(getDoc(doc(await signIn('may'), PATH)));
  });

  test('an admin cannot query messages across conversations', async () => {
    const firestore = await signIn('ada', {role: 'admin'});

    await assertFails(getDocs(collectionGroup(firestore, 'messages')));
  });
});

describe('writing without a message', () => {
  test('a member can clear their own unread count', async () => {
    const firestore = await signIn('maya');

    await assertSucceeds(updateDoc(doc(firestore, PATH), {'unread.maya': 0}));
  });

  test.each([
    ['set their own count to another value', {'unread.maya': 1}],
    ['clear the other member’s count', {'unread.tomas': 0}],
    ['raise the other member’s count', {'unread.tomas': 3}],
    ['add a count', {'unread.noor': 0}],
    ['change the members', {memberIds: ['maya', 'noor']}],
    ['change the preview', {'lastMessage.text': 'Forged'}],
    ['change the time', {lastMessageAt: new Date(0)}],
  ])('a member cannot %s', async (_, fields) => {
    const firestore = await signIn('maya');

    await assertFails(
      updateDoc(doc(firestore, PATH), {'unread.maya': 0, ...fields}),
    );
  });

  test.each([
    ['a third user', 'noor', {}],
    ['an admin', 'ada', {role: 'admin'}],
    ['a suspended member', 'maya', {isSuspended: true}],
  ])('%s cannot clear an unread count', async (_, userId, profile) => {
    const firestore = await signIn(userId, profile);

    await assertFails(
      updateDoc(doc(firestore, PATH), {[`unread.${userId}`]: 0}),
    );
  });

  test('a member cannot delete the conversation', async () => {
    await assertFails(deleteDoc(doc(await signIn('maya'), PATH)));
  });
});
