import {DAY_MS, getDayId, HOUR_MS} from '@tidypin/domain';
import {handleSaveCompetition} from '../../functions/src/admin/competitions/saveCompetition';
import {createActionLogger} from '../../functions/src/admin/defineAdminCallable';
import {handleDismissFlags} from '../../functions/src/admin/moderation/dismissFlags';
import {handleReviewOrganisation} from '../../functions/src/admin/organisations/reviewOrganisation';
import {setSuspension} from '../../functions/src/admin/users/setSuspension';
import {handleFlagAbuse} from '../../functions/src/flags/flagAbuse';
import {handleApplyForOrganisation} from '../../functions/src/organisations/applyForOrganisation';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS} from './demoAccounts';
import {DEMO_REPORT_IDS} from './demoIds';
import {storeMessage} from './storeMessage';

const {amina, chloe, giulia, ines, jonas, marc, rafael} = COMMUNITY_ACCOUNTS;

function getReportTarget(reportId) {
  return {targetType: 'report', targetId: reportId};
}

/** Returns the `{now, logAction}` of a request made ageHours before seedTime. */
function createRequest(seedTime, ageHours) {
  const now = new Date(seedTime - ageHours * HOUR_MS);
  return {now, logAction: createActionLogger(DEMO_ACCOUNTS.admin.id, now)};
}

async function seedOpenFlags(seedTime) {
  const {id, conversationId} = await storeMessage({
    senderId: rafael.id,
    recipientId: giulia.id,
    text: 'Want to top the ranking? I sell 500 Cleaner points for €20. Today only!',
    sentAt: createRequest(seedTime, 7).now,
  });
  const flags = [
    [amina, getReportTarget(DEMO_REPORT_IDS.anonymous), 'noLongerThere', 8],
    [chloe, getReportTarget(DEMO_REPORT_IDS.anonymous), 'noLongerThere', 5],
    [giulia, getReportTarget(DEMO_REPORT_IDS.anonymous), 'notLitter', 2],
    [giulia, {targetType: 'message', targetId: id, conversationId}, 'spam', 6],
    [amina, getReportTarget(DEMO_REPORT_IDS.cleaned), 'notCleaned', 3],
    [chloe, {targetType: 'user', targetId: rafael.id}, 'spam', 1],
  ];
  for (const [caller, target, reason, ageHours] of flags) {
    await handleFlagAbuse({
      caller,
      input: {...target, reason},
      ...createRequest(seedTime, ageHours),
    });
  }
}

async function seedApplications(seedTime) {
  await handleApplyForOrganisation({
    caller: ines,
    input: {
      name: 'Southbank Parks Service',
      type: 'authority',
      contact: 'parks@southbank.example.org',
      territoryBBox: [2.3, 48.82, 2.38, 48.85],
    },
    ...createRequest(seedTime, 4),
  });
  const {orgId} = await handleApplyForOrganisation({
    caller: jonas,
    input: {
      name: 'Quick Haul',
      type: 'professional',
      contact: 'info@quickhaul.example.org',
      territoryBBox: [2.2, 48.8, 2.5, 48.92],
    },
    ...createRequest(seedTime, 70),
  });
  await handleReviewOrganisation({
    input: {
      orgId,
      status: 'rejected',
      reason: 'Nobody answered at this address. Please add a phone number.',
    },
    ...createRequest(seedTime, 26),
  });
}

async function seedPastDecisions(seedTime) {
  const userId = marc.id;
  await setSuspension({
    userId,
    isSuspended: true,
    reason: 'offensive',
    ...createRequest(seedTime, 75),
  });
  await setSuspension({
    userId,
    isSuspended: false,
    ...createRequest(seedTime, 25),
  });

  const target = getReportTarget(DEMO_REPORT_IDS.distant);
  await handleFlagAbuse({
    caller: chloe,
    input: {...target, reason: 'notLitter'},
    ...createRequest(seedTime, 9),
  });
  await handleDismissFlags({input: target, ...createRequest(seedTime, 3)});
}

function seedUpcomingCompetition(seedTime) {
  return handleSaveCompetition({
    input: {
      competitionId: 'demo-park-patrol',
      title: 'Park Patrol',
      startDate: getDayId(seedTime.getTime() + 30 * DAY_MS),
      endDate: getDayId(seedTime.getTime() + 60 * DAY_MS),
      rules: null,
      prizes: 'A tree planted in the name of each winner.',
    },
    ...createRequest(seedTime, 2),
  });
}

/** Fills the admin queues, and the audit log through the admin functions. */
export async function seedModeration({now}) {
  await seedOpenFlags(now);
  await seedApplications(now);
  await seedPastDecisions(now);
  await seedUpcomingCompetition(now);
}
