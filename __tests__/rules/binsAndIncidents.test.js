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

  test.each([
    ['north', {lat: 49.001}],
    ['south', {lat: 47.999}],
    ['east', {lon: 3.001}],
    ['west', {lon: 1.999}],
  ])('a member cannot create one %s of the territory', async (_, position) => {
    await assertFails(createDocument(member, name, position));
  });

  describe('in a territory across the antimeridian', () => {
    beforeEach(() => seedOrganisation({territoryBBox: [177, 48, -178, 49]}));

    test.each([179, -179])('a member creates one at lon %i', async lon => {
      await assertSucceeds(createDocument(member, name, {lon}));
    });

    test.each([0, 181, -181])(
      'a member cannot create one at lon %i',
      async lon => {
        await assertFails(createDocument(member, name, {lon}));
      },
    );
  });

  test('a member moves one inside the territory', async () => {
    await assertSucceeds(updateDocument(member, name, createPosition(48, 3)));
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

  test('a member cannot edit one to an invalid kind', async () => {
    await assertFails(updateDocument(member, name, {kind: 'skip'}));
  });
});

test.each([
  ['bins', 'kind', 'skip'],
  ['bins', 'categoryIds', []],
  ['bins', 'categoryIds', ['a/b']],
  ['bins', 'note', 'a'.repeat(201)],
  ['bins', 'active', 'yes'],
  ['bins', 'geohash', 'u09'],
  ['bins', 'importId', 'import1'],
  ['bins', 'createdAt', new Date(0)],
  ['bins', 'authorId', 'camille'],
  ['incidents', 'kind', 'fire'],
  ['incidents', 'severity', 'extreme'],
  ['incidents', 'note', 'a'.repeat(501)],
  ['incidents', 'status', 'closed'],
  ['incidents', 'closedAt', serverTimestamp()],
  ['incidents', 'createdAt', new Date(0)],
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

test.each([
  ['be backdated', {closedAt: new Date(0)}],
  ['set another status', {status: 'resolved'}],
  ['change the linked report', {reportId: 'sofa'}],
])('the closing of an incident cannot %s', async (_, fields) => {
  await assertFails(
    updateDocument(member, 'incidents', {...CLOSING, ...fields}),
  );
});

test.each([
  ['edited', {note: 'Edited'}],
  ['reopened', {status: 'open', closedAt: null}],
])('a closed incident cannot be %s', async (_, changes) => {
  await updateDocument(member, 'incidents', CLOSING);

  await assertFails(updateDocument(member, 'incidents', changes));
});

test('a member cannot delete an incident', async () => {
  await assertFails(deleteDoc(doc(member, 'incidents/stored')));
});

test('an incident links to a report inside the territory', async () => {
  await seedDocument('reports/sofa', createPosition(48.6, 2.6));

  await assertSucceeds(createDocument(member, 'incidents', {reportId: 'sofa'}));
});

test('an incident cannot link to a missing report', async () => {
  await assertFails(createDocument(member, 'incidents', {reportId: 'sofa'}));
});

test('an incident cannot link to a report with a malformed id', async () => {
  await seedDocument('reports/two words', createPosition(48.6, 2.6));

  await assertFails(
    createDocument(member, 'incidents', {reportId: 'two words'}),
  );
});

test('an incident cannot link to a report outside the territory', async () => {
  await seedDocument('reports/sofa', createPosition(52.5, 13.4));

  await assertFails(createDocument(member, 'incidents', {reportId: 'sofa'}));
});
