import * as adminFunctions from '../../../functions/src/admin';
import {firestore} from '../../../functions/src/core/firebase';
import {createCategoryInput, getRelativeDayId} from '../../support/admin';
import {readDatabase} from '../../support/database';
import {resetEmulators} from '../../support/emulators';
import {createOrganisationMember} from '../../support/organisations';
import {callFunction, createAdmin, createUser} from '../../support/users';

const FUNCTION_NAMES = Object.keys(adminFunctions);

const COMPETITION = {
  competitionId: 'spring',
  title: 'Spring Sweep',
  startDate: getRelativeDayId(5),
  endDate: getRelativeDayId(9),
};
const SPONSOR = {
  sponsorId: 'farm',
  competitionId: 'spring',
  name: 'Farm',
  logoUrl: 'file:///logo.jpg',
};
const MODERATION = {
  targetType: 'user',
  targetId: 'maya',
  actions: ['suspendAuthor'],
  reason: 'spam',
};

const MALFORMED_INPUTS = [
  [
    'correctTerritory',
    'territoryBBox',
    {orgId: 'council', territoryBBox: [2, 49, 3, 48]},
  ],
  ['deleteCompetition', 'competitionId', {competitionId: 7}],
  ['deleteSponsor', 'sponsorId', {}],
  ['dismissFlags', 'targetType', {targetType: 'bin', targetId: 'bin'}],
  [
    'dismissFlags',
    'conversationId',
    {targetType: 'message', targetId: 'first'},
  ],
  ['getUserDetails', 'userId', {userId: 'maya/blocks/tomas'}],
  ['moderateTarget', 'actions', {...MODERATION, actions: []}],
  ['moderateTarget', 'actions', {...MODERATION, actions: ['removeContent']}],
  ['moderateTarget', 'reason', {...MODERATION, reason: 'notLitter'}],
  ['reinstateUser', 'role', {userId: 'maya', role: 'admin'}],
  ['reorderCategories', 'categoryIds', {categoryIds: ['glass', 'missing']}],
  ['reviewOrganisation', 'status', {orgId: 'council', status: 'pending'}],
  [
    'reviewOrganisation',
    'reason',
    {orgId: 'council', status: 'rejected', reason: ' '},
  ],
  ['saveCategory', 'labels', createCategoryInput({labels: {en: 'Tyres'}})],
  ['saveCategory', 'labels', createCategoryInput({label: '???'})],
  ['saveCategory', 'labels', createCategoryInput({label: 'Constructor'})],
  ['saveCategory', 'color', createCategoryInput({color: 'red'})],
  ['saveCategory', 'icon', createCategoryInput({icon: 'missing'})],
  ['saveCompetition', 'title', {...COMPETITION, title: 'x'.repeat(61)}],
  ['saveCompetition', 'startDate', {...COMPETITION, startDate: '2099-02-30'}],
  [
    'saveCompetition',
    'endDate',
    {...COMPETITION, endDate: getRelativeDayId(4)},
  ],
  ['saveCompetition', 'endDate', {...COMPETITION, endDate: '9999-12-31'}],
  ['saveSponsor', 'logoUrl', {...SPONSOR, logoUrl: 'logo'}],
  ['searchUsers', 'cursor', {cursor: ['maya']}],
  ['setAdminRole', 'isAdmin', {userId: 'maya', isAdmin: 'true'}],
  ['setCategoryArchived', 'isArchived', {categoryId: 'glass'}],
  ['suspendUser', 'reason', {userId: 'maya'}],
  ['unpublishOrganisation', 'orgId', {orgId: ''}],
];

const callers = {'a signed-out caller': null};
let admin;

beforeAll(async () => {
  await resetEmulators();
  admin = await createAdmin();
  const suspendedAdmin = await createAdmin();
  await firestore.doc(`users/${suspendedAdmin.id}`).update({isSuspended: true});
  callers['a citizen'] = await createUser();
  callers['an authority'] = await createOrganisationMember();
  callers['a suspended admin'] = suspendedAdmin;
});

describe.each([
  ['a signed-out caller', 'unauthenticated'],
  ['a citizen', 'admin-required'],
  ['an authority', 'admin-required'],
  ['a suspended admin', 'account-suspended'],
])('%s', (callerName, reason) => {
  test.each(FUNCTION_NAMES)('is refused by %s', async functionName => {
    await expect(
      callFunction(functionName, callers[callerName]),
    ).rejects.toMatchObject({details: {reason}});
  });
});

test('the malformed inputs cover every admin function', () => {
  expect(
    new Set(MALFORMED_INPUTS.map(([functionName]) => functionName)),
  ).toEqual(new Set(FUNCTION_NAMES));
});

test.each(MALFORMED_INPUTS)(
  '%s names a malformed %s',
  async (functionName, field, input) => {
    await expect(admin.call(functionName, input)).rejects.toMatchObject({
      details: {reason: 'invalid-argument', field},
    });
  },
);

test('malformed input writes nothing', async () => {
  const expectedDatabase = await readDatabase();

  await Promise.allSettled(
    MALFORMED_INPUTS.map(([functionName, , input]) =>
      admin.call(functionName, input),
    ),
  );

  expect(await readDatabase()).toEqual(expectedDatabase);
});
