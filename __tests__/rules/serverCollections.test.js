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

const SHARED_COLLECTIONS = [
  'globalCounts',
  'categories',
  'competitions',
  'sponsors',
];
const PRIVATE_COLLECTIONS = [
  'dailyCounts',
  'rankings/allTime/entries',
  'media',
  'media/photo.jpg/variants',
  'users/maya/quotas',
  'deletionRequests',
  'unlisted',
  'users/maya/unlisted',
];
const SERVER_WRITTEN_COLLECTIONS = [
  'reports',
  'contributions',
  'users/maya/monthlyCounts',
  ...SHARED_COLLECTIONS,
  ...PRIVATE_COLLECTIONS,
];
const OWNER_FIELDS = {userId: 'maya', reporterId: 'maya', uploaderId: 'maya'};

const {seedDocument, signIn, getSignedOutFirestore} = setUpRules();

test.each(SHARED_COLLECTIONS)('a signed-in user reads %s', async path => {
  await assertSucceeds(getDocs(collection(await signIn('maya'), path)));
});

test.each(PRIVATE_COLLECTIONS)(
  'not even an admin reads their own document in %s',
  async path => {
    const firestore = await signIn('maya', {role: 'admin'});
    await seedDocument(`${path}/maya`, OWNER_FIELDS);

    await assertFails(getDoc(doc(firestore, path, 'maya')));
    await assertFails(getDocs(collection(firestore, path)));
  },
);

describe.each(SERVER_WRITTEN_COLLECTIONS)('%s', path => {
  test('a signed-out user cannot read it', async () => {
    await assertFails(getDoc(doc(getSignedOutFirestore(), path, 'maya')));
  });

  test('not even an admin writes their own document', async () => {
    const reference = doc(await signIn('maya', {role: 'admin'}), path, 'maya');

    await assertFails(setDoc(reference, OWNER_FIELDS));
    await seedDocument(reference.path, OWNER_FIELDS);
    await assertFails(updateDoc(reference, {status: 'cleaned'}));
    await assertFails(deleteDoc(reference));
  });
});
