import {getDayId, MAX_REPORTS_PER_DAY} from '@tidypin/domain';
import {cleanReport} from '../../__tests__/support/reports';
import {createUser} from '../../__tests__/support/users';
import {firestore} from '../../functions/src/core/firebase';
import {DEMO_ACCOUNTS} from '../seed/demoAccounts';

export const REPORT_COMMENT = 'Bottles behind the bus stop';

/** A scenario that really sends uses a new account in another city, so the demo map stays as seeded. */
export async function prepareSender() {
  return {
    account: await createUser({displayName: 'Louis T.'}),
    device: {position: {lat: 45.7 + Math.random() / 10, lon: 4.83}},
  };
}

export async function prepareSenderAtDailyLimit() {
  const sender = await prepareSender();
  await firestore
    .doc(`users/${sender.account.id}/quotas/reports`)
    .set({dayId: getDayId(new Date()), count: MAX_REPORTS_PER_DAY});
  return sender;
}

/** Cleans the only report of `account` on the server, as another user. */
export async function cleanAsOtherUser(account) {
  const {docs} = await firestore
    .collection('reports')
    .where('reporterId', '==', account.id)
    .get();
  const {lat, lon} = docs[0].data();
  await cleanReport(
    await createUser({displayName: DEMO_ACCOUNTS.citizen.displayName}),
    {id: docs[0].id, lat, lon},
  );
}

export const openForm = ({press}) => press('button', 'common.trashFound');

export async function openCategoriesStep(phone) {
  await openForm(phone);
  const checkboxes = phone.page.getByRole('checkbox');
  await checkboxes.nth(0).click();
  await checkboxes.nth(1).click();
}

export async function openLocationStep(phone) {
  await openCategoriesStep(phone);
  await phone.fill('report.categories.comment', REPORT_COMMENT);
  await phone.press('button', 'common.next');
}

/** Sends a report and waits for the title resultKey. */
export async function sendReport(phone, resultKey = 'report.sent.title') {
  await openLocationStep(phone);
  await phone.press('button', 'report.send');
  await phone.findByText(resultKey);
}

/** Sends a report that `device` keeps from the server, and leaves the result screen. */
export async function enqueueReport(phone, device) {
  await phone.setDevice(device);
  await openLocationStep(phone);
  await phone.press('button', 'report.send');
  await phone.press('button', 'report.sent.leave');
}

/** Sends a report, then confirms its cleanup offline. */
export async function enqueueOwnCleanup(phone) {
  await sendReport(phone);
  await phone.setDevice({isOnline: false});
  await phone.press('button', 'report.sent.cleaned');
  await phone.press('button', 'report.cleanup.confirm');
}
