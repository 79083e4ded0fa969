import {
  getGeohash,
  getLocatorPoints,
  hasHazardousCategory,
  MAX_CATEGORY_COUNT,
  MAX_REPORT_PHOTO_COUNT,
  MAX_REPORTS_PER_DAY,
} from '@tidypin/domain';
import {Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {checkDailyQuota} from '../core/dailyQuota.js';
import {defineCallable} from '../core/defineCallable.js';
import {runTransaction} from '../core/runTransaction.js';
import {
  documentIdSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../core/schemas.js';
import {claimMedia, verifyMediaUrl} from '../media/mediaRecords.js';
import {mediaUrlSchema} from '../media/mediaUrlSchema.js';
import {getGeohashCells} from '../organisations/geohashPrefixes.js';
import {readPeriodIds} from '../rankings/periods.js';
import {createContribution} from './createContribution.js';
import {findCountryCode} from './findCountryCode.js';
import {readCategories} from './readCategories.js';
import {assertReporter} from './reportAssertions.js';
import {commentSchema} from './reportSchemas.js';
import {
  applyContribution,
  findContribution,
  readReportState,
  writeReportState,
} from './reportState.js';

const REPORT_QUOTA = {
  name: 'reports',
  limit: MAX_REPORTS_PER_DAY,
  reason: 'daily-limit-reached',
};

function createSetSchema(itemSchema, maxCount) {
  return z
    .array(itemSchema)
    .min(1)
    .max(maxCount)
    .refine(
      items => new Set(items).size === items.length,
      'expected unique items',
    );
}

const schema = z.strictObject({
  clientId: z.guid(),
  photoUrls: createSetSchema(mediaUrlSchema, MAX_REPORT_PHOTO_COUNT),
  categoryIds: createSetSchema(documentIdSchema, MAX_CATEGORY_COUNT),
  lat: latitudeSchema,
  lon: longitudeSchema,
  comment: commentSchema.optional(),
  capturedAt: timestampSchema
    .refine(date => date.getTime() >= 0, 'expected a time after 1970')
    .optional(),
  isNameHidden: z.boolean().optional(),
});

async function createReportState({caller, input, photoUrls, now}) {
  const {clientId, categoryIds, lat, lon} = input;
  const [categories, periodIds, countryCode] = await Promise.all([
    readCategories(categoryIds),
    readPeriodIds(now),
    findCountryCode(input),
  ]);
  const isHazardous = hasHazardousCategory(categories);
  const createdAt = Timestamp.fromDate(now);
  const capturedAt = Timestamp.fromMillis(
    Math.min(input.capturedAt ?? now, now),
  );
  const report = {
    clientId,
    photoUrls,
    cleanPhotoUrl: null,
    categoryIds,
    isHazardous,
    comment: input.comment ?? null,
    lat,
    lon,
    geohash: getGeohash(input),
    geohashCells: getGeohashCells(input),
    countryCode,
    status: 'uncleaned',
    cleanerId: null,
    createdAt,
    capturedAt,
    cleanedAt: null,
  };
  const contribution = createContribution({
    userId: caller.id,
    reportId: clientId,
    isReporter: true,
    isNameHidden: input.isNameHidden ?? false,
    locatorPoints: getLocatorPoints({isHazardous}),
    reportedAt: createdAt,
    locatorPeriodIds: periodIds,
    activityAt: capturedAt,
    categoryIds,
  });
  return applyContribution({report, contributions: []}, contribution);
}

function createResult(state, userId) {
  const reportId = state.report.clientId;
  if (state.report.status === 'removed') {
    return {reportId, awardedPoints: 0};
  }
  const contribution = findContribution(state, userId);
  assertReporter(contribution, reportId);
  return {reportId, awardedPoints: contribution.locatorPoints};
}

export function handleSubmitReport({caller, input, now}) {
  return runTransaction(async transaction => {
    const state = await readReportState(transaction, input.clientId);
    if (state.report) {
      return createResult(state, caller.id);
    }
    const consumeQuota = await checkDailyQuota(transaction, {
      quota: REPORT_QUOTA,
      userId: caller.id,
      now,
    });
    const photoUrls = [];
    for (const url of input.photoUrls) {
      photoUrls.push(
        await verifyMediaUrl(transaction, {
          url,
          uploaderId: caller.id,
          field: 'photoUrls',
        }),
      );
    }
    const nextState = await createReportState({caller, input, photoUrls, now});

    await writeReportState(transaction, state, nextState);
    claimMedia(transaction, photoUrls, `reports/${input.clientId}`);
    consumeQuota();
    return createResult(nextState, caller.id);
  });
}

export const submitReport = defineCallable({
  schema,
  handler: handleSubmitReport,
});
