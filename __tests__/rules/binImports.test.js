import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {collection, doc, getDocs, setDoc} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const IMPORTS_PATH = 'organisations/riverside/binImports';

const {signIn, getFirestoreWithToken} = setUpRules();

test('a member lists the imports of their organisation', async () => {
  const firestore = await signIn('camille', {orgId: 'riverside'});

  await assertSucceeds(getDocs(collection(firestore, IMPORTS_PATH)));
});

test('a member of another organisation cannot list them', async () => {
  const firestore = await signIn('hugo', {orgId: 'hillside'});

  await assertFails(getDocs(collection(firestore, IMPORTS_PATH)));
});

test('a removed member with an old token cannot list them', async () => {
  await signIn('camille', {orgId: null});
  const firestore = getFirestoreWithToken('camille', {orgId: 'riverside'});

  await assertFails(getDocs(collection(firestore, IMPORTS_PATH)));
});

test('a new member cannot list them before their token is refreshed', async () => {
  await signIn('camille', {orgId: 'riverside'});
  const firestore = getFirestoreWithToken('camille', {orgId: null});

  await assertFails(getDocs(collection(firestore, IMPORTS_PATH)));
});

test('a member cannot write an import record', async () => {
  const firestore = await signIn('camille', {orgId: 'riverside'});

  await assertFails(
    setDoc(doc(firestore, IMPORTS_PATH, 'first'), {status: 'completed'}),
  );
});
