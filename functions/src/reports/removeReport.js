import {z} from 'zod';
import {checkDailyQuota} from '../core/dailyQuota.js';
import {defineCallable} from '../core/defineCallable.js';
import {runTransaction} from '../core/runTransaction.js';
import {assertNotCleaned, assertReporter} from './reportAssertions.js';
import {findContribution, readReportState} from './reportState.js';
import {writeTombstone} from './writeTombstone.js';

const TOMBSTONE_QUOTA = {
  name: 'tombstones',
  limit: 200,
  reason: 'daily-limit-reached',
};

const schema = z.strictObject({reportId: z.guid()});

export async function handleRemoveReport({caller, input: {reportId}, now}) {
  await runTransaction(async transaction => {
    const state = await readReportState(transaction, reportId);
    if (state.report?.status === 'removed') {
      return;
    }
    if (state.report) {
      assertReporter(findContribution(state, caller.id), reportId);
      assertNotCleaned(state.report);
      await writeTombstone(transaction, {state, reportId, now});
      return;
    }
    // An unknown id gets a tombstone too, so that a delayed submission cannot publish it.
    const consumeQuota = await checkDailyQuota(transaction, {
      quota: TOMBSTONE_QUOTA,
      userId: caller.id,
      now,
    });
    await writeTombstone(transaction, {state, reportId, now});
    consumeQuota();
  });
}

export const removeReport = defineCallable({
  schema,
  handler: handleRemoveReport,
});
