import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const {seedDocument, signIn, getFirestoreWithToken, getSignedOutFirestore} =
  setUpRules();

describe.each(['abuseFlags', 'auditLog'])('%s', collectionPath => {
  const documentPath = `${collectionPath}/existing`;
  const listDocuments = firestore =>
    getDocs(collection(firestore, collectionPath));

  beforeEach(() =>
    seedDocument(documentPath, {byUserId: 'maya', targetUserId: 'maya'}),
  );

  test('an admin can list it', async () => {
    await assertSucceeds(listDocuments(await signIn('ada', {role: 'admin'})));
  });

  test.each([
    ['a citizen', {role: 'citizen'}],
    ['an authority', {role: 'authority', orgId: 'council'}],
    ['a suspended admin', {role: 'admin', isSuspended: true}],
  ])('%s cannot list it', async (_, fields) => {
    await assertFails(listDocuments(await signIn('maya', fields)));
  });

  test('a signed-out client cannot list it', async () => {
    await assertFails(listDocuments(getSignedOutFirestore()));
  });

  test('a demoted admin cannot list it with an old token', async () => {
    await signIn('ada', {role: 'citizen'});

    await assertFails(
      listDocuments(getFirestoreWithToken('ada', {role: 'admin'})),
    );
  });

  test('a new admin cannot list it before their token is refreshed', async () => {
    await signIn('ada', {role: 'admin'});

    await assertFails(
      listDocuments(getFirestoreWithToken('ada', {role: 'citizen'})),
    );
  });

  test('a user cannot read a document that names them', async () => {
    await assertFails(getDoc(doc(await signIn('maya'), documentPath)));
  });

  test('not even an admin can write it', async () => {
    const firestore = await signIn('ada', {role: 'admin'});

    await assertFails(
      setDoc(doc(firestore, collectionPath, 'new'), {byUserId: 'ada'}),
    );
    await assertFails(
      updateDoc(doc(firestore, documentPath), {targetUserId: null}),
    );
    await assertFails(deleteDoc(doc(firestore, documentPath)));
  });
});
