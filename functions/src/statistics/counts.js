// "Counts" is a tree of numbers whose top-level keys are document paths. These functions define
// what each record adds to every counter; transactions and the recount both derive from them.
import {getDayId, getMonthId, UNKNOWN_COUNTRY_KEY} from '@tidypin/domain';

const SHARD_COUNT = 10;

/** Adds `factor` times each number of `source` to `target`, and returns `target`. */
export function addCounts(target, source, factor = 1) {
  for (const [key, value] of Object.entries(source)) {
    const current = Object.hasOwn(target, key) ? target[key] : undefined;
    target[key] =
      typeof value === 'number'
        ? (current ?? 0) + factor * value
        : addCounts(current ?? {}, value, factor);
  }
  return target;
}

export function sumCounts(countsList) {
  return countsList.reduce((sum, counts) => addCounts(sum, counts), {});
}

// A report always uses the same shard, so no shard goes negative and each can be recounted.
function getShardIndex(reportId) {
  const byteSum = Buffer.from(reportId).reduce((sum, byte) => sum + byte, 0);
  return byteSum % SHARD_COUNT;
}

function getEventCounts(report, timestamp, amounts) {
  const shardIndex = getShardIndex(report.clientId);
  const countryKey = report.countryCode ?? UNKNOWN_COUNTRY_KEY;
  const categories = Object.fromEntries(
    report.categoryIds.map(categoryId => [categoryId, amounts]),
  );
  return {
    [`globalCounts/${shardIndex}`]: {
      ...amounts,
      categories,
      countries: {[countryKey]: amounts},
    },
    [`dailyCounts/${getDayId(timestamp.toDate())}_${shardIndex}`]: {
      countries: {[countryKey]: {...amounts, categories}},
    },
  };
}

/** A missing or removed report counts nowhere. */
export function getReportCounts(report) {
  if (!report || report.status === 'removed') {
    return {};
  }
  const registration = {registeredCount: 1, cleanedCount: 0};
  const cleanup = {registeredCount: 0, cleanedCount: 1};
  return sumCounts([
    getEventCounts(report, report.createdAt, registration),
    report.cleanedAt ? getEventCounts(report, report.cleanedAt, cleanup) : {},
  ]);
}

function getMonthlyCounts(userId, timestamp, amounts) {
  if (!timestamp) {
    return {};
  }
  const monthId = getMonthId(timestamp.toDate());
  return {[`users/${userId}/monthlyCounts/${monthId}`]: amounts};
}

export function getRankingCounts(contribution) {
  const {userId, locatorPoints, cleanerPoints} = contribution;
  const getEntryPath = periodId => `rankings/${periodId}/entries/${userId}`;
  return sumCounts([
    ...contribution.locatorPeriodIds.map(periodId => ({
      [getEntryPath(periodId)]: {locatorPoints, cleanerPoints: 0},
    })),
    ...contribution.cleanerPeriodIds.map(periodId => ({
      [getEntryPath(periodId)]: {locatorPoints: 0, cleanerPoints},
    })),
  ]);
}

/** `user` is undefined once its erasure has begun. A suspended user has no ranking entries. */
export function getContributionCounts(contribution, user) {
  if (!user) {
    return {};
  }
  const {userId, isReporter, isCleaner, status} = contribution;
  return sumCounts([
    {
      [`users/${userId}`]: {
        locatorPoints: contribution.locatorPoints,
        cleanerPoints: contribution.cleanerPoints,
        registeredCount: Number(isReporter),
        cleanedCount: Number(isCleaner),
        uncleanedCount: Number(isReporter && status === 'uncleaned'),
      },
    },
    getMonthlyCounts(userId, contribution.reportedAt, {
      registeredCount: 1,
      cleanedCount: 0,
    }),
    getMonthlyCounts(userId, contribution.cleanedAt, {
      registeredCount: 0,
      cleanedCount: 1,
    }),
    user.isSuspended ? {} : getRankingCounts(contribution),
  ]);
}

export function isRankingEntry(reference) {
  return reference.parent.id === 'entries';
}

export function hasNonZeroCount(counts) {
  return Object.values(counts).some(value =>
    typeof value === 'number' ? value !== 0 : hasNonZeroCount(value),
  );
}
