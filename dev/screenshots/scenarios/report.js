import {createUser} from '../../../__tests__/support/users';
import {readDocument} from '../../../__tests__/support/emulators';
import {DEMO_ACCOUNTS, DEMO_REPORT_IDS} from '../../seed/demoAccounts';

const account = DEMO_ACCOUNTS.citizen;

// A scenario that really sends uses a new account in another city, so the demo map stays as seeded.
const SENDING = {
  prepare: async () => ({
    account: await createUser({displayName: 'Louis T.'}),
    device: {position: {lat: 45.7 + Math.random() / 10, lon: 4.83}},
  }),
};

const openForm = ({press}) => press('button', 'common.trashFound');

async function openPhotosStep(phone) {
  await openForm(phone);
  await phone.press('button', 'common.back');
}

async function openCategoriesStep(phone) {
  await openForm(phone);
  const checkboxes = phone.page.getByRole('checkbox');
  await checkboxes.nth(0).click();
  await checkboxes.nth(1).click();
}

async function openLocationStep(phone) {
  await openCategoriesStep(phone);
  await phone.fill('report.categories.comment', 'Bottles behind the bus stop');
  await phone.press('button', 'common.next');
}

async function sendReport(phone, resultKey) {
  await openLocationStep(phone);
  await phone.press('button', 'report.send');
  await phone.findByText(resultKey);
}

function defineCleanup(name, reportId, {steps, ...fields} = {}) {
  return {
    name,
    account,
    route: 'TrashDetail',
    params: {reportId},
    ...fields,
    async steps(phone) {
      await phone.press('button', /\+\d/);
      await steps?.(phone);
    },
  };
}

const takePhoto = ({press}) => press('button', 'report.photos.camera');

export const scenarios = [
  {name: 'photos', account, isMain: true, steps: openPhotosStep},
  {name: 'categories', account, isMain: true, steps: openCategoriesStep},
  {name: 'location', account, isMain: true, steps: openLocationStep},
  {
    name: 'sent',
    ...SENDING,
    isMain: true,
    steps: phone => sendReport(phone, 'report.sent.title'),
  },
  {
    name: 'camera-denied',
    account,
    device: {permissions: {camera: 'blocked'}},
    steps: openForm,
  },
  {
    name: 'leave-draft',
    account,
    async steps(phone) {
      await openPhotosStep(phone);
      await phone.press('button', 'common.close');
    },
  },
  {
    name: 'resumed-draft',
    account,
    async steps(phone) {
      await openCategoriesStep(phone);
      await phone.waitUntilIdle();
      await phone.page.reload();
      await phone.page.waitForFunction(() => window.phoneControls);
      await phone.press('button', 'common.continue');
    },
  },
  {
    name: 'duplicate',
    account,
    async prepare() {
      const {lat, lon} = await readDocument(
        `reports/${DEMO_REPORT_IDS.nearby}`,
      );
      return {device: {position: {lat: lat + 0.00007, lon}}};
    },
    steps: openLocationStep,
  },
  {
    name: 'location-denied',
    account,
    device: {permissions: {location: 'denied'}},
    steps: openLocationStep,
  },
  {
    name: 'location-offline',
    account,
    device: {isOnline: false},
    steps: openLocationStep,
  },
  {
    name: 'sending',
    account,
    device: {serverState: 'stalled'},
    steps: phone => sendReport(phone, 'report.outcomes.sending'),
  },
  {
    name: 'sent-offline',
    account,
    device: {isOnline: false},
    steps: phone => sendReport(phone, 'report.outcomes.saved'),
  },
  {
    name: 'sent-refused',
    account,
    device: {mediaFault: 'refuse'},
    steps: phone => sendReport(phone, 'report.outcomes.failed'),
  },
  defineCleanup('cleanup', DEMO_REPORT_IDS.nearby, {steps: takePhoto}),
  defineCleanup('cleanup-too-far', DEMO_REPORT_IDS.distant),
  defineCleanup('cleanup-safety', DEMO_REPORT_IDS.hazardous),
  defineCleanup('cleanup-location-denied', DEMO_REPORT_IDS.nearby, {
    device: {permissions: {location: 'blocked'}},
  }),
  {
    name: 'cleanup-sent',
    ...SENDING,
    async steps(phone) {
      await sendReport(phone, 'report.sent.title');
      await phone.press('button', 'report.sent.cleaned');
      await phone.press('button', 'report.cleanup.confirm');
      await phone.findByText('report.cleanup.sentTitle');
    },
  },
];
