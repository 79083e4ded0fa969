import {
  getCleanerPoints,
  getDistanceMeters,
  MAX_CLEANUP_DISTANCE_METERS,
} from '@tidypin/domain';
import {Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {createRefusal} from '../core/refusal.js';
import {runTransaction} from '../core/runTransaction.js';
import {
  documentIdSchema,
  latitudeSchema,
  longitudeSchema,
} from '../core/schemas.js';
import {claimMedia, verifyMediaUrl} from '../media/mediaRecords.js';
import {mediaUrlSchema} from '../media/mediaUrlSchema.js';
import {readPeriodIds} from '../rankings/periods.js';
import {createContribution} from './createContribution.js';
import {assertNotCleaned, assertPublished} from './reportAssertions.js';
import {
  applyContribution,
  findContribution,
  readReportState,
  writeReportState,
} from './reportState.js';

const schema = z.strictObject({
  reportId: documentIdSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  cleanPhotoUrl: mediaUrlSchema.nullish(),
  isNameHidden: z.boolean().optional(),
});

function assertWithinRange(report, position) {
  const exactMeters = getDistanceMeters(report, position);
  if (exactMeters > MAX_CLEANUP_DISTANCE_METERS) {
    const distanceMeters = Math.round(exactMeters);
    throw createRefusal(
      'distance-exceeded',
      `distanceMeters (${exactMeters.toFixed(1)}) exceeds ${MAX_CLEANUP_DISTANCE_METERS}`,
      {distanceMeters},
    );
  }
}

function verifyCleanPhoto(transaction, {url, cleanerId, isReporter}) {
  if (url) {
    return verifyMediaUrl(transaction, {
      url,
      uploaderId: cleanerId,
      field: 'cleanPhotoUrl',
    });
  }
  if (!isReporter) {
    throw createRefusal(
      'clean-photo-required',
      'cleanPhotoUrl is required unless the caller is the reporter',
    );
  }
  return null;
}

export function handleMarkReportCleaned({caller, input, now}) {
  const cleanedAt = Timestamp.fromDate(now);
  return runTransaction(async transaction => {
    const state = await readReportState(transaction, input.reportId);
    const {report} = state;
    assertPublished(report, input.reportId);
    const contribution =
      findContribution(state, caller.id) ??
      createContribution({
        userId: caller.id,
        reportId: input.reportId,
        activityAt: cleanedAt,
        categoryIds: report.categoryIds,
      });
    if (contribution.isCleaner) {
      return {awardedPoints: contribution.cleanerPoints};
    }
    assertNotCleaned(report);
    assertWithinRange(report, input);
    const {isReporter} = contribution;
    const cleanPhotoUrl = await verifyCleanPhoto(transaction, {
      url: input.cleanPhotoUrl,
      cleanerId: caller.id,
      isReporter,
    });

    const awardedPoints = getCleanerPoints({
      isHazardous: report.isHazardous,
      isReporter,
    });
    const nextReport = {...report, status: 'cleaned', cleanPhotoUrl, cleanedAt};
    const nextState = applyContribution(
      {...state, report: nextReport},
      {
        ...contribution,
        isCleaner: true,
        // An own cleanup never reveals a name that the report hides.
        isNameHidden: contribution.isNameHidden || Boolean(input.isNameHidden),
        cleanerPoints: awardedPoints,
        cleanedAt,
        cleanerPeriodIds: await readPeriodIds(now),
      },
    );
    await writeReportState(transaction, state, nextState);
    claimMedia(transaction, [cleanPhotoUrl], `reports/${input.reportId}`);
    return {awardedPoints};
  });
}

export const markReportCleaned = defineCallable({
  schema,
  handler: handleMarkReportCleaned,
});
