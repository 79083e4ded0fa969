import {firestore} from '../../../functions/src/core/firebase';
import {handleReportCreated} from '../../../functions/src/organisations/notifyTerritoryMembers';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {
  createOrganisationMember,
  inviteColleague,
} from '../../support/organisations';
import {createReport} from '../../support/reports';
import {buildReport} from '../../support/territoryReports';
import {createUser} from '../../support/users';
import {waitUntil} from '../../support/waitUntil';

beforeEach(resetEmulators);

function handleBulkyReport(overrides) {
  return handleReportCreated({
    reportId: 'sofa',
    report: buildReport({categoryIds: ['bulky'], ...overrides}),
  });
}

const readNotifications = user =>
  readCollection(`users/${user.id}/notifications`);

test('notifies a member when a hazardous report is accepted', async () => {
  const member = await createOrganisationMember();

  const report = await createReport(await createUser(), {
    categoryIds: ['hazardous'],
  });

  const notification = await waitUntil(() =>
    readDocument(
      `users/${member.id}/notifications/territoryReport_${report.id}`,
    ),
  );
  expect(notification).toMatchObject({targetId: report.id, actorId: null});
});

test('notifies every member of each overlapping territory', async () => {
  const applicant = await createOrganisationMember();
  const members = [
    applicant,
    await inviteColleague(applicant),
    await createOrganisationMember({territoryBBox: [-5, 42, 8, 51]}),
  ];

  await handleBulkyReport();

  for (const member of members) {
    expect(await readNotifications(member)).toMatchObject([{targetId: 'sofa'}]);
  }
});

test.each([
  ['an ordinary report', {categoryIds: ['paper']}],
  ['a report just outside the territory', {lat: 48.9001}],
  ['a tombstone', {status: 'removed', categoryIds: undefined}],
])('ignores %s', async (_, overrides) => {
  const member = await createOrganisationMember();

  await handleBulkyReport(overrides);

  expect(await readNotifications(member)).toEqual([]);
});

test('does not notify an unverified organisation', async () => {
  const member = await createOrganisationMember({status: 'pending'});

  await handleBulkyReport();

  expect(await readNotifications(member)).toEqual([]);
});

test('does not notify a member of their own report with a hidden name', async () => {
  const member = await createOrganisationMember();
  const {id: reportId} = await createReport(member, {
    categoryIds: ['bulky'],
    isNameHidden: true,
  });

  await handleReportCreated({
    reportId,
    report: await readDocument(`reports/${reportId}`),
  });

  expect(await readNotifications(member)).toEqual([]);
});

test('does not notify a member who turned it off', async () => {
  const member = await createOrganisationMember();
  await firestore
    .doc(`users/${member.id}`)
    .update({'settings.notifications.territoryReport': false});

  await handleBulkyReport();

  expect(await readNotifications(member)).toEqual([]);
});
