import {encodePhoto} from '../../functions/src/media/encodePhoto';
import {handleMarkReportCleaned} from '../../functions/src/reports/markReportCleaned';
import {handleRemoveReport} from '../../functions/src/reports/removeReport';
import {handleSubmitReport} from '../../functions/src/reports/submitReport';
import {DEMO_ACCOUNTS} from './demoAccounts';
import {DEMO_REPORT_IDS} from './demoIds';
import {drawPhoto} from './photos/drawPhoto';
import {planNotableReports} from './planNotableReports';
import {planReports} from './planReports';
import {seedMedia} from './seedMedia';

const variantsCache = new Map();

async function uploadPhoto(uploader, photoOptions, now) {
  const cacheKey = JSON.stringify(photoOptions);
  if (!variantsCache.has(cacheKey)) {
    variantsCache.set(cacheKey, drawPhoto(photoOptions).then(encodePhoto));
  }
  return seedMedia({
    variants: await variantsCache.get(cacheKey),
    uploaderId: uploader.id,
    now,
  });
}

async function submitReport(plan) {
  const {reporter, scene, reportedAt, photoCount = 1} = plan;
  const photoUrls = [];
  for (let index = 0; index < photoCount; index++) {
    const shapeNames = scene.shapeNames.slice(index);
    const photoOptions = {ground: scene.ground, shapeNames};
    photoUrls.push(await uploadPhoto(reporter, photoOptions, reportedAt));
  }
  await handleSubmitReport({
    caller: reporter,
    input: {
      clientId: plan.id,
      photoUrls,
      categoryIds: scene.categoryIds,
      comment: scene.comment,
      isNameHidden: plan.isNameHidden,
      ...plan.position,
    },
    now: reportedAt,
  });
}

async function cleanReport(plan) {
  const {cleaner, cleanedAt} = plan;
  const photoOptions = {ground: plan.scene.ground, shapeNames: []};
  const cleanPhotoUrl =
    cleaner === plan.reporter
      ? null
      : await uploadPhoto(cleaner, photoOptions, cleanedAt);
  await handleMarkReportCleaned({
    caller: cleaner,
    input: {reportId: plan.id, cleanPhotoUrl, ...plan.position},
    now: cleanedAt,
  });
}

export async function seedReports({now}) {
  const plans = [...planReports(now), ...planNotableReports(now)].sort(
    (first, second) => first.reportedAt - second.reportedAt,
  );
  // Transactions that share a user contend, so only different reporters run concurrently.
  const reporters = new Set(plans.map(plan => plan.reporter));
  await Promise.all(
    [...reporters].map(async reporter => {
      const reporterPlans = plans.filter(plan => plan.reporter === reporter);
      for (const plan of reporterPlans) {
        await submitReport(plan);
        if (plan.cleaner === reporter) {
          await cleanReport(plan);
        }
      }
    }),
  );
  for (const plan of plans) {
    if (plan.cleaner && plan.cleaner !== plan.reporter) {
      await cleanReport(plan);
    }
  }
  await handleRemoveReport({
    caller: DEMO_ACCOUNTS.neighbour,
    input: {reportId: DEMO_REPORT_IDS.removed},
    now,
  });
}
