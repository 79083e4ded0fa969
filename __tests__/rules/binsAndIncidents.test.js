import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {getGeohash} from '@tidypin/domain';
import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const MEMBER = {role: 'authority', orgId: 'council'};
const CLOSING = {status: 'closed', closedAt: serverTimestamp()};

const createPosition = (lat, lon) => ({
  lat,
  lon,
  geohash: getGeohash({lat, lon}),
});

const COMMON_FIELDS = {
  orgId: 'council',
  note: '',
  createdAt: serverTimestamp(),
  ...createPosition(48.5, 2.5),
};

const DOCUMENTS = {
  bins: {...COMMON_FIELDS, kind: 'bin', categoryIds: ['glass'], active: true},
  incidents: {
    ...COMMON_FIELDS,
    reportId: null,
    kind: 'toxic',
    severity: 'high',
    status: 'open',
    closedAt: null,
  },
};

const {seedDocument, signIn, getFirestoreWithToken, getSignedOutFirestore} =
  setUpRules();

let member;

function seedOrganisation(fields, orgId = 'council') {
  return seedDocument(`organisations/${orgId}`, {
    verified: true,
    status: 'verified',
    territoryBBox: [2, 48, 3, 49],
    ...fields,
  });
}

function createDocument(firestore, collectionName, overrides) {
  return setDoc(doc(firestore, collectionName, 'new'), {
    ...DOCUMENTS[collectionName],
    ...overrides,
  });
}

function updateDocument(firestore, collectionName, changes) {
  return updateDoc(doc(firestore, collectionName, 'stored'), changes);
}

async function assertNoWriteAccess(firestore) {
  for (const collectionName of Object.keys(DOCUMENTS)) {
    await assertFails(createDocument(firestore, collectionName));
    await assertFails(
      updateDocument(firestore, collectionName, {note: 'Edited'}),
    );
  }
  await assertFails(deleteDoc(doc(firestore, 'bins/stored')));
  await assertFails(updateDocument(firestore, 'incidents', CLOSING));
}

beforeEach(async () => {
  [member] = await Promise.all([
    signIn('camille', MEMBER),
    seedOrganisation(),
    seedDocument('bins/stored', DOCUMENTS.bins),
    seedDocument('incidents/stored', DOCUMENTS.incidents),
  ]);
});

describe('write access', () => {
  test('a citizen has none', async () => {
    await assertNoWriteAccess(await signIn('maya'));
  });

  test("another verified organisation's member has none", async () => {
    await seedOrganisation({}, 'contractor');

    await assertNoWriteAccess(
      await signIn('hugo', {...MEMBER, orgId: 'contractor'}),
    );
  });

  test.each(['pending', 'revoked'])(
    'a member of a %s organisation has none',
    async status => {
      await seedOrganisation({verified: false, status});

      await assertNoWriteAccess(member);
    },
  );

  test('a removed member holding an old token has none', async () => {
    await signIn('chloe');

    await assertNoWriteAccess(getFirestoreWithToken('chloe', MEMBER));
  });

  test('a suspended member has none', async () => {
    await assertNoWriteAccess(
      await signIn('chloe', {...MEMBER, isSuspended: true}),
    );
  });
});

describe.each(Object.keys(DOCUMENTS))('%s', name => {
  test('a citizen reads one', async () => {
    await assertSucceeds(getDoc(doc(await signIn('maya'), name, 'stored')));
  });

  test('a signed-out client cannot read one', async () => {
    await assertFails(getDoc(doc(getSignedOutFirestore(), name, 'stored')));
  });

  test('a member creates one on the edge of the territory', async () => {
    await assertSucceeds(createDocument(member, name, createPosition(49, 2)));
  });

  test('a member cannot create one outside the territory', async () => {
    await assertFails(
      createDocument(member, name, createPosition(49.001, 2.5)),
    );
    await assertFails(
      createDocument(member, name, createPosition(48.5, 3.001)),
    );
  });

  test('a territory across the antimeridian admits only its own longitudes', async () => {
    await seedOrganisation({territoryBBox: [177, -19, -178, -16]});

    await assertFails(createDocument(member, name, createPosition(-17, 0)));
    await assertSucceeds(
      createDocument(member, name, createPosition(-17, 179)),
    );
    await assertSucceeds(
      updateDocument(member, name, createPosition(-17, -179)),
    );
  });

  test('a member cannot move one outside the territory', async () => {
    await assertFails(updateDocument(member, name, createPosition(50, 2.5)));
  });

  test('a member edits one that a corrected territory no longer covers', async () => {
    await seedOrganisation({territoryBBox: [4, 45, 5, 46]});

    await assertSucceeds(updateDocument(member, name, {note: 'Edited'}));
  });

  test('a member cannot give one to another organisation', async () => {
    await assertFails(updateDocument(member, name, {orgId: 'contractor'}));
  });
});

test.each([
  ['bins', 'kind', 'skip'],
  ['bins', 'categoryIds', []],
  ['bins', 'note', 'a'.repeat(201)],
  ['bins', 'active', 'yes'],
  ['bins', 'geohash', 'u09'],
  ['bins', 'importId', 'import1'],
  ['bins', 'createdAt', new Date(0)],
  ['incidents', 'kind', 'fire'],
  ['incidents', 'severity', 'extreme'],
  ['incidents', 'note', 'a'.repeat(501)],
  ['incidents', 'status', 'closed'],
  ['incidents', 'reportId', 'a/b'],
  ['incidents', 'authorId', 'camille'],
])('%s refuses an invalid %s', async (name, field, value) => {
  await assertFails(createDocument(member, name, {[field]: value}));
});

test('a member deactivates a bin', async () => {
  await assertSucceeds(updateDocument(member, 'bins', {active: false}));
});

test('a member deletes a bin', async () => {
  await assertSucceeds(deleteDoc(doc(member, 'bins/stored')));
});

test('a member closes an incident', async () => {
  await assertSucceeds(updateDocument(member, 'incidents', CLOSING));
});

test('a closed incident cannot change', async () => {
  await updateDocument(member, 'incidents', CLOSING);

  await assertFails(updateDocument(member, 'incidents', {note: 'Edited'}));
  await assertFails(
    updateDocument(member, 'incidents', {status: 'open', closedAt: null}),
  );
});

test('a member cannot delete an incident', async () => {
  await assertFails(deleteDoc(doc(member, 'incidents/stored')));
});

test('an incident links to a report inside the territory', async () => {
  await seedDocument('reports/sofa', createPosition(48.6, 2.6));

  await assertSucceeds(createDocument(member, 'incidents', {reportId: 'sofa'}));
});

test('an incident cannot link to a report outside the territory', async () => {
  await seedDocument('reports/sofa', createPosition(52.5, 13.4));

  await assertFails(createDocument(member, 'incidents', {reportId: 'sofa'}));
});
