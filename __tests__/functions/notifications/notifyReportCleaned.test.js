import {handleContributionUpdated} from '../../../functions/src/notifications/notifyReportCleaned';
import {readNotifications} from '../../support/chat';
import {createChatUsers} from '../../support/createChatUsers';
import {cleanReport, createReport} from '../../support/reports';
import {waitUntil} from '../../support/waitUntil';

test('a cleanup notifies a reporter whose name is hidden', async () => {
  const {maya, tomas} = await createChatUsers();
  const report = await createReport(maya, {isNameHidden: true});

  await cleanReport(tomas, report);

  const notification = await waitUntil(
    async () => (await readNotifications(maya))[0],
  );
  expect(notification).toMatchObject({
    type: 'reportCleaned',
    targetId: report.id,
    actorId: null,
  });
});

test.each([
  ['the reporter’s own cleanup', 'uncleaned', true],
  ['a later change of a cleaned report', 'cleaned', false],
])('%s notifies nobody', async (_, previousStatus, isCleaner) => {
  const {maya} = await createChatUsers();

  await handleContributionUpdated({
    before: {status: previousStatus},
    after: {
      userId: maya.id,
      reportId: 'report-1',
      status: 'cleaned',
      isCleaner,
    },
  });

  expect(await readNotifications(maya)).toEqual([]);
});
