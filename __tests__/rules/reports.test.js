import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const {seedDocument, signIn, getSignedOutFirestore} = setUpRules();

let firestore;

beforeEach(async () => {
  firestore = await signIn('maya');
});

function listWhere(client, collectionId, field, value) {
  return getDocs(
    query(collection(client, collectionId), where(field, '==', value)),
  );
}

describe('reports', () => {
  test('a signed-in user gets a report of any status by id', async () => {
    await seedDocument('reports/report1', {status: 'cleaned'});

    await assertSucceeds(getDoc(doc(firestore, 'reports/report1')));
  });

  test('a signed-in user lists uncleaned reports', async () => {
    await assertSucceeds(
      listWhere(firestore, 'reports', 'status', 'uncleaned'),
    );
  });

  test('a signed-out user cannot list uncleaned reports', async () => {
    await assertFails(
      listWhere(getSignedOutFirestore(), 'reports', 'status', 'uncleaned'),
    );
  });

  test.each([
    ['status', 'cleaned'],
    ['reporterId', 'tomas'],
  ])('nobody lists reports whose %s is %s', async (field, value) => {
    await assertFails(listWhere(firestore, 'reports', field, value));
  });
});

describe('contributions', () => {
  test('a user gets their own contribution, even a missing one', async () => {
    await assertSucceeds(getDoc(doc(firestore, 'contributions/maya_report1')));
  });

  test('a user lists their own contributions', async () => {
    await assertSucceeds(
      listWhere(firestore, 'contributions', 'userId', 'maya'),
    );
  });

  test("a user cannot learn whether another user's contribution exists", async () => {
    await assertFails(getDoc(doc(firestore, 'contributions/tomas_report1')));
  });

  test.each([
    ['userId', 'tomas'],
    ['reportId', 'report1'],
  ])(
    'an admin cannot list contributions whose %s is %s',
    async (field, value) => {
      const adminFirestore = await signIn('ada', {role: 'admin'});

      await assertFails(
        listWhere(adminFirestore, 'contributions', field, value),
      );
    },
  );
});

describe('monthlyCounts', () => {
  test('a user lists their own counts', async () => {
    await assertSucceeds(
      getDocs(collection(firestore, 'users/maya/monthlyCounts')),
    );
  });

  test("a user cannot list another user's counts", async () => {
    await assertFails(
      getDocs(collection(firestore, 'users/tomas/monthlyCounts')),
    );
  });
});
