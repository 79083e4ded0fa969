import {readDocument} from '../../../__tests__/support/emulators';
import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';
import {DEMO_REPORT_IDS} from '../../seed/demoIds';
import {replaceCollections} from '../replaceCollections';
import {
  cleanAsOtherUser,
  enqueueOwnCleanup,
  enqueueReport,
  openCategoriesStep,
  openForm,
  openLocationStep,
  prepareSender,
  prepareSenderAtDailyLimit,
  REPORT_COMMENT,
  sendReport,
} from '../reportSteps';

const account = DEMO_ACCOUNTS.citizen;

async function openPhotosStep(phone) {
  await openForm(phone);
  await phone.press('button', 'common.back');
}

async function restartWithDraft(phone) {
  await openCategoriesStep(phone);
  await phone.waitUntilIdle();
  await phone.page.reload();
  await phone.page.waitForFunction(() => window.phoneControls);
  await phone.findByText('report.draft.reminderTitle');
  await phone.waitUntilIdle();
}

async function openEditForm(phone) {
  await enqueueReport(phone, {isOnline: false});
  await phone.navigate('Contributions');
  await phone.press('button', REPORT_COMMENT);
  await phone.press('button', 'contributions.editReport');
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
    prepare: prepareSender,
    isMain: true,
    steps: phone => sendReport(phone),
  },
  {
    name: 'camera-denied',
    account,
    device: {permissions: {camera: 'blocked'}},
    isMain: true,
    steps: openForm,
  },
  {
    name: 'photo-unreadable',
    account,
    async steps(phone) {
      await openPhotosStep(phone);
      await phone.press('button', 'report.photos.remove');
      await phone.chooseFiles(
        {
          name: 'damaged.jpg',
          mimeType: 'image/jpeg',
          buffer: Buffer.from('damaged'),
        },
        'button',
        'report.photos.gallery',
      );
    },
  },
  {
    name: 'add-photo',
    account,
    async steps(phone) {
      await openForm(phone);
      await phone.press('button', 'report.photos.add');
    },
  },
  {
    name: 'categories-none',
    account,
    prepare: () => replaceCollections({categories: {}}),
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
  {name: 'draft-reminder', account, steps: restartWithDraft},
  {
    name: 'resumed-draft',
    account,
    async steps(phone) {
      await restartWithDraft(phone);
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
    name: 'location-searching',
    account,
    device: {gpsState: 'searching'},
    steps: openLocationStep,
  },
  {
    name: 'location-offline-no-pin',
    account,
    device: {isOnline: false, gpsState: 'disabled'},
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
  {
    name: 'sent-daily-limit',
    prepare: prepareSenderAtDailyLimit,
    steps: phone => sendReport(phone, 'errors.daily-limit-reached'),
  },
  {name: 'edit-photos', account, steps: openEditForm},
  {
    name: 'edit-location',
    account,
    async steps(phone) {
      await openEditForm(phone);
      await phone.press('button', 'common.next');
      await phone.press('button', 'common.next');
    },
  },
  defineCleanup('cleanup-no-photo', DEMO_REPORT_IDS.nearby),
  defineCleanup('cleanup', DEMO_REPORT_IDS.nearby, {steps: takePhoto}),
  defineCleanup('cleanup-too-far', DEMO_REPORT_IDS.distant),
  defineCleanup('cleanup-safety', DEMO_REPORT_IDS.hazardous),
  defineCleanup('cleanup-location-denied', DEMO_REPORT_IDS.nearby, {
    device: {permissions: {location: 'blocked'}},
  }),
  {
    name: 'cleanup-sent',
    prepare: prepareSender,
    async steps(phone) {
      await sendReport(phone);
      await phone.press('button', 'report.sent.cleaned');
      await phone.press('button', 'report.cleanup.confirm');
      await phone.findByText('report.cleanup.sentTitle');
    },
  },
  {
    name: 'cleanup-sent-offline',
    prepare: prepareSender,
    steps: enqueueOwnCleanup,
  },
  {
    name: 'cleanup-superseded',
    prepare: prepareSender,
    async steps(phone, scenario) {
      await enqueueOwnCleanup(phone);
      await cleanAsOtherUser(scenario.account);
      await phone.setDevice({isOnline: true});
      await phone.findByText('report.outcomes.superseded');
    },
  },
];
