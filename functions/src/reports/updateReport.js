import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {createRefusal} from '../core/refusal.js';
import {runTransaction} from '../core/runTransaction.js';
import {documentIdSchema} from '../core/schemas.js';
import {
  assertNotCleaned,
  assertPublished,
  assertReporter,
} from './reportAssertions.js';
import {commentSchema} from './reportSchemas.js';
import {
  applyContribution,
  findContribution,
  readReportState,
  writeReportState,
} from './reportState.js';

const schema = z.strictObject({
  reportId: documentIdSchema,
  comment: commentSchema.optional(),
  isNameHidden: z.boolean().optional(),
});

async function handleUpdateReport({caller, input}) {
  const {reportId} = input;
  await runTransaction(async transaction => {
    const state = await readReportState(transaction, reportId);
    const {report} = state;
    assertPublished(report, reportId);
    const contribution = findContribution(state, caller.id);
    if (!contribution) {
      throw createRefusal(
        'not-report-owner',
        `The caller neither reported nor cleaned reports/${reportId}`,
      );
    }
    const {comment = report.comment, isNameHidden = contribution.isNameHidden} =
      input;
    // An unchanged comment is a replay, which succeeds after a cleanup too.
    if (comment !== report.comment) {
      assertReporter(contribution, reportId);
      assertNotCleaned(report);
    }

    const nextState = applyContribution(
      {...state, report: {...report, comment}},
      {...contribution, isNameHidden},
    );
    await writeReportState(transaction, state, nextState);
  });
}

export const updateReport = defineCallable({
  schema,
  handler: handleUpdateReport,
});
