import {runTransaction} from '../core/runTransaction.js';
import {assertNotCleaned, assertPublished} from './reportAssertions.js';
import {readReportState} from './reportState.js';
import {writeTombstone} from './writeTombstone.js';

/** Removes anyone's uncleaned report. addWrites(transaction) adds writes to the same commit. */
export async function removeReportById({reportId, now, addWrites}) {
  await runTransaction(async transaction => {
    const state = await readReportState(transaction, reportId);
    assertPublished(state.report, reportId);
    assertNotCleaned(state.report);
    await writeTombstone(transaction, {state, reportId, now});
    addWrites(transaction);
  });
}
