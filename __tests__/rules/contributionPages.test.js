// The app's own queries for My Contributions, under the real rules.
import {Timestamp} from 'firebase/firestore';
import {
  CONTRIBUTIONS_PAGE_SIZE,
  fetchContribution,
  fetchContributionsPage,
} from '../../src/services/firebase/contributions';
import {setUpRules} from '../support/rules';

const {seedDocument, signIn} = setUpRules();
const BY_DATE = {status: null, sortKey: 'date'};

/** Stores one contribution for each of fieldsList, newest first; its report id is its index. */
async function seedContributions(fieldsList) {
  await Promise.all(
    fieldsList.flatMap(
      ({status = 'uncleaned', categoryIds = ['plastic']}, index) => [
        seedDocument(`reports/${index}`, {status, categoryIds}),
        seedDocument(`contributions/maya_${index}`, {
          userId: 'maya',
          reportId: String(index),
          status,
          categoryIds,
          activityAt: Timestamp.fromMillis(1_800_000_000_000 - index),
        }),
      ],
    ),
  );
}

async function readPages(selection, readerId = 'maya') {
  const firebase = {firestore: await signIn(readerId)};
  const pages = [];
  let cursor = null;
  do {
    const page = await fetchContributionsPage(
      firebase,
      'maya',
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
  const firebase = {firestore: await signIn('maya')};

  expect(await fetchContribution(firebase, 'maya', 'unknown')).toBeNull();
});
