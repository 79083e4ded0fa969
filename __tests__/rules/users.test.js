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

const {signIn, seedDocument, getFirestoreWithToken, getSignedOutFirestore} =
  setUpRules();

describe('users', () => {
  test('the owner reads their document', async () => {
    const firestore = await signIn('maya');

    await assertSucceeds(getDoc(doc(firestore, 'users/maya')));
  });

  test.each(['citizen', 'admin'])(
    "another %s cannot read a user's document",
    async role => {
      await signIn('maya');
      const firestore = await signIn('tomas', {role});

      await assertFails(getDoc(doc(firestore, 'users/maya')));
    },
  );

  test('not even an admin lists them', async () => {
    const firestore = await signIn('ada', {role: 'admin'});

    await assertFails(getDocs(collection(firestore, 'users')));
  });

  test.each([
    {displayName: 'Maya'},
    {displayName: 'a'.repeat(30)},
    {countryCode: 'MA'},
    {language: 'ar'},
    {pushToken: 'token'},
    {'settings.notifications.message': false},
  ])('the owner writes %j', async fields => {
    const firestore = await signIn('maya');

    await assertSucceeds(updateDoc(doc(firestore, 'users/maya'), fields));
  });

  test.each([
    {role: 'admin'},
    {orgId: 'riverside'},
    {locatorPoints: 99},
    {cleanerPoints: 99},
    {registeredCount: 99},
    {consentAt: new Date(0)},
  ])('the owner cannot write the server field %j', async fields => {
    const firestore = await signIn('maya');

    await assertFails(updateDoc(doc(firestore, 'users/maya'), fields));
  });

  test.each([
    {displayName: 'M'},
    {displayName: 'a'.repeat(31)},
    {displayName: '   '},
    {countryCode: 'FRA'},
    {language: 'nl'},
    {pushToken: 7},
    {pushToken: ''},
    {'settings.notifications.message': 'yes'},
    {'settings.notifications.newsletter': true},
    {'settings.theme': 'light'},
  ])('the owner cannot write the invalid value %j', async fields => {
    const firestore = await signIn('maya');

    await assertFails(updateDoc(doc(firestore, 'users/maya'), fields));
  });

  test.each(['citizen', 'admin'])(
    "another %s cannot write a user's document",
    async role => {
      await signIn('maya');
      const firestore = await signIn('tomas', {role});

      await assertFails(
        updateDoc(doc(firestore, 'users/maya'), {displayName: 'Renamed'}),
      );
    },
  );

  test('a suspended user cannot write their document', async () => {
    const firestore = await signIn('maya', {isSuspended: true});

    await assertFails(
      updateDoc(doc(firestore, 'users/maya'), {displayName: 'Renamed'}),
    );
  });

  test('a user cannot create their document', async () => {
    const firestore = getFirestoreWithToken('maya');

    await assertFails(
      setDoc(doc(firestore, 'users/maya'), {displayName: 'Maya K.'}),
    );
  });

  test('a user cannot delete their document', async () => {
    const firestore = await signIn('maya');

    await assertFails(deleteDoc(doc(firestore, 'users/maya')));
  });
});

describe('publicProfiles', () => {
  beforeEach(() =>
    seedDocument('publicProfiles/maya', {displayName: 'Maya K.'}),
  );

  test('a signed-in user reads one by id', async () => {
    const firestore = await signIn('tomas');

    await assertSucceeds(getDoc(doc(firestore, 'publicProfiles/maya')));
  });

  test('a signed-out client cannot read one', async () => {
    await assertFails(
      getDoc(doc(getSignedOutFirestore(), 'publicProfiles/maya')),
    );
  });

  test('nobody lists them', async () => {
    const firestore = await signIn('tomas');

    await assertFails(getDocs(collection(firestore, 'publicProfiles')));
  });

  test('the user cannot write theirs', async () => {
    const firestore = await signIn('maya');

    await assertFails(
      updateDoc(doc(firestore, 'publicProfiles/maya'), {
        displayName: 'Renamed',
      }),
    );
  });
});
