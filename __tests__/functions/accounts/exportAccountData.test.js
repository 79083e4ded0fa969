import {resetEmulators} from '../../support/emulators';
import {createReport} from '../../support/reports';
import {createUser} from '../../support/users';
import {writeDocuments} from '../../support/writeDocuments';
import {createCommunity} from './createCommunity';

describe('an account with every kind of record', () => {
  let community;
  let page;

  beforeAll(async () => {
    await resetEmulators();
    community = await createCommunity();
    page = await community.user.call('exportAccountData');
  });

  test('fits in one page', () => {
    expect(page.nextCursor).toBeNull();
  });

  test('exports the profile with its e-mail and ISO 8601 dates', () => {
    const {id, email, displayName} = community.user;

    expect(page.records.profile).toMatchObject([
      {id, email, displayName, consentAt: expect.stringMatching(/^\d{4}-.+Z$/)},
    ]);
  });

  test.each([
    ['contributions', 3],
    ['photos', 3],
    ['rankings', 2],
    ['monthlyCounts', 1],
    ['conversations', 1],
    ['messages', 1],
    ['blocks', 1],
    ['notifications', 3],
    ['abuseFlags', 3],
    ['organisations', 1],
    ['invitations', 1],
    ['adminActionsReceived', 2],
  ])('exports %s with length %i', (sectionName, recordCount) => {
    expect(page.records[sectionName]).toHaveLength(recordCount);
  });

  test.each(['Comment', 'Message'])(
    "exports the user's %s and nobody else's",
    kind => {
      const text = JSON.stringify(page);

      expect(text).toContain(`${kind} of the user`);
      expect(text).not.toContain(`${kind} of the other user`);
    },
  );

  test.each(['users/other/blocks/first', 'users', ''])(
    'refuses a cursor at the path %j',
    async documentPath => {
      const cursor = {section: 'blocks', documentPath};

      await expect(
        community.user.call('exportAccountData', {cursor}),
      ).rejects.toMatchObject({
        code: 'invalid-argument',
        details: {field: 'cursor'},
      });
    },
  );
});

test('a large account exports whole across pages', async () => {
  await resetEmulators();
  const user = await createUser();
  await createReport(user);
  await writeDocuments(
    Array.from({length: 1100}, (_, index) => [
      `rankings/competition-${index}/entries/${user.id}`,
      {userId: user.id},
    ]),
  );

  const firstPage = await user.call('exportAccountData', {cursor: null});
  const lastPage = await user.call('exportAccountData', {
    cursor: firstPage.nextCursor,
  });

  const entries = [...firstPage.records.rankings, ...lastPage.records.rankings];
  expect(entries).toHaveLength(1102);
  expect(new Set(entries.map(entry => entry.periodId)).size).toBe(1102);
  expect(lastPage).toMatchObject({
    records: {monthlyCounts: [{registeredCount: 1}]},
    nextCursor: null,
  });
});
