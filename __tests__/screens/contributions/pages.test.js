// The app's own queries for My Contributions, under the real rules.
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {
  CONTRIBUTIONS_PAGE_SIZE,
  fetchContribution,
  fetchContributionsPage,
} from '../../../src/services/firebase/contributions';
import {createTestServices} from '../../support/createTestServices';
import {resetEmulators} from '../../support/emulators';
import {createAuthUser} from '../../support/users';
import {writeDocuments} from '../../support/writeDocuments';

const BY_DATE = {status: null, sortKey: 'date'};

let user, firebase;

beforeAll(resetEmulators);
beforeEach(async () => {
  user = await createAuthUser();
  ({firebase} = await createTestServices({user}));
});

/** Stores one contribution for each of fieldsList, newest first; its report id is its index. */
async function seedContributions(fieldsList) {
  const entries = fieldsList.flatMap((overrides, index) => {
    const fields = {
      status: 'uncleaned',
      categoryIds: ['plastic'],
      ...overrides,
    };
    const contribution = {
      ...fields,
      userId: user.id,
      reportId: String(index),
      activityAt: new Date(1_800_000_000_000 - index),
    };
    return [
      [`reports/${index}`, {...fields, ...DEMO_POSITION}],
      [`contributions/${user.id}_${index}`, contribution],
    ];
  });
  await writeDocuments(entries);
}

async function readPages(selection, userId = user.id) {
  const pages = [];
  let cursor = null;
  do {
    const page = await fetchContributionsPage(
      firebase,
      userId,
      selection,
      cursor,
    );
    pages.push(page.items.map(({report}) => Number(report.id)));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

function createRange(start, end) {
  return Array.from({length: end - start}, (_, index) => start + index);
}

test('the date order is newest first, in full pages', async () => {
  await seedContributions(Array(23).fill({}));

  expect(await readPages(BY_DATE)).toEqual([
    createRange(0, CONTRIBUTIONS_PAGE_SIZE),
    createRange(CONTRIBUTIONS_PAGE_SIZE, 23),
  ]);
});

test('the status order starts with an uncleaned report older than a whole page', async () => {
  await seedContributions([...Array(22).fill({status: 'cleaned'}), {}]);

  const pages = await readPages({status: null, sortKey: 'status'});

  expect(pages.flat()).toEqual([22, ...createRange(0, 22)]);
});

test('the category order lists a report of several categories once', async () => {
  await seedContributions([
    ...Array(22).fill({categoryIds: ['glass', 'plastic']}),
    {categoryIds: ['glass']},
    {categoryIds: ['glass', 'hazardous']},
  ]);

  const pages = await readPages({
    status: null,
    sortKey: 'category',
    categoryIds: ['hazardous', 'plastic', 'metal', 'glass'],
  });

  expect(pages.flat()).toEqual([23, ...createRange(0, 23)]);
});

test.each(['date', 'category', 'status'])(
  'the Cleaned tab in %s order holds only cleaned reports',
  async sortKey => {
    await seedContributions([{}, {status: 'cleaned'}]);

    expect(
      await readPages({status: 'cleaned', sortKey, categoryIds: ['plastic']}),
    ).toEqual([[1]]);
  },
);

test("another user's pages are denied", async () => {
  await expect(readPages(BY_DATE, 'tomas')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a contribution that the user does not have reads as null', async () => {
  expect(await fetchContribution(firebase, user.id, 'unknown')).toBeNull();
});
