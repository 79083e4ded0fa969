import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const PATH = 'organisations/council';
const MEMBER = {role: 'authority', orgId: 'council'};

const {seedDocument, signIn, getFirestoreWithToken, getSignedOutFirestore} =
  setUpRules();

beforeEach(() => seedDocument(PATH, {verified: false, status: 'pending'}));

test('a member reads their organisation', async () => {
  await assertSucceeds(getDoc(doc(await signIn('camille', MEMBER), PATH)));
});

test('a new member reads it before their token is refreshed', async () => {
  await signIn('camille', MEMBER);
  const firestore = getFirestoreWithToken('camille', {
    role: 'citizen',
    orgId: null,
  });

  await assertSucceeds(getDoc(doc(firestore, PATH)));
});

test('a removed member holding an old token cannot read it', async () => {
  await signIn('camille');

  await assertFails(
    getDoc(doc(getFirestoreWithToken('camille', MEMBER), PATH)),
  );
});

test("another organisation's member cannot read it", async () => {
  const firestore = await signIn('hugo', {...MEMBER, orgId: 'contractor'});

  await assertFails(getDoc(doc(firestore, PATH)));
});

test('a signed-out client cannot read it', async () => {
  await assertFails(getDoc(doc(getSignedOutFirestore(), PATH)));
});

test('an admin lists organisations', async () => {
  const firestore = await signIn('ada', {role: 'admin'});

  await assertSucceeds(getDocs(collection(firestore, 'organisations')));
});

test('a member cannot list organisations', async () => {
  const firestore = await signIn('camille', MEMBER);

  await assertFails(getDocs(collection(firestore, 'organisations')));
});

test.each([
  ['a member', MEMBER],
  ['an admin', {role: 'admin'}],
])('%s cannot write the verification', async (_, fields) => {
  const firestore = await signIn('camille', fields);

  await assertFails(updateDoc(doc(firestore, PATH), {verified: true}));
});

test('a member cannot list invitations', async () => {
  await assertFails(
    getDocs(collection(await signIn('camille', MEMBER), 'invitations')),
  );
});

test('a member cannot write an invitation', async () => {
  const firestore = await signIn('camille', MEMBER);

  await assertFails(
    setDoc(doc(firestore, 'invitations/ABCDEFGHJK'), {orgId: 'council'}),
  );
});
