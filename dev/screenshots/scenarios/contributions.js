import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';

const QUEUED_COMMENT = 'Cans in the flower bed';

const base = {account: DEMO_ACCOUNTS.citizen, route: 'Contributions'};
const emptyBase = {...base, account: DEMO_ACCOUNTS.newcomer};

/** Sends a report that `device` keeps from the server, so the demo data stays as it is. */
async function queueReport({press, fill, setDevice}, device) {
  await setDevice(device);
  await press('button', 'common.trashFound');
  await press('checkbox', 'Metal');
  await fill('report.categories.comment', QUEUED_COMMENT);
  await press('button', 'common.next');
  await press('button', /^Send/);
  await press('button', 'report.sent.leave');
}

function openQueuedOptions({press}) {
  return press('button', `More options · ${QUEUED_COMMENT}`);
}

async function chooseUncleanedOption(phone, labelKey) {
  await phone.press('tab', 'common.uncleaned');
  await phone.press('button', /^More options/);
  await phone.press('button', labelKey);
}

export const scenarios = [
  {...base, name: 'list', isMain: true},
  {...emptyBase, name: 'empty'},
  {
    ...emptyBase,
    name: 'empty-cleaned',
    steps: ({press}) => press('tab', 'common.cleaned'),
  },
  {
    ...emptyBase,
    name: 'empty-uncleaned',
    steps: ({press}) => press('tab', 'common.uncleaned'),
  },
  {...base, name: 'loading', device: {serverState: 'stalled'}},
  {...base, name: 'slow', device: {serverState: 'stalled'}, isSlow: true},
  {...base, name: 'error', device: {serverState: 'failing'}},
  {...base, name: 'offline-uncached', device: {isOnline: false}},
  {
    ...base,
    name: 'error-cached',
    async steps({press, setDevice}) {
      await press('tab', 'common.cleaned');
      await setDevice({serverState: 'failing'});
      await press('tab', 'contributions.all');
    },
  },
  {
    ...base,
    name: 'sort',
    steps: ({press}) => press('button', 'contributions.sortBy'),
  },
  ...['category', 'status'].map(sortKey => ({
    ...base,
    name: `by-${sortKey}`,
    async steps({press}) {
      await press('button', 'contributions.sortBy');
      await press('radio', `contributions.sortKeys.${sortKey}`);
    },
  })),
  ...Object.entries({
    pending: {isOnline: false},
    uploading: {mediaFault: 'slow'},
    retrying: {mediaFault: 'fail'},
    failed: {mediaFault: 'refuse'},
  }).map(([name, device]) => ({
    ...base,
    name,
    steps: phone => queueReport(phone, device),
  })),
  {
    ...base,
    name: 'queued-options',
    async steps(phone) {
      await queueReport(phone, {isOnline: false});
      await openQueuedOptions(phone);
    },
  },
  {
    ...base,
    name: 'pending-deletion',
    async steps(phone) {
      await queueReport(phone, {mediaFault: 'slow'});
      // The upload finishes and the submission starts, but never reaches the server.
      await phone.setDevice({serverState: 'failing'});
      await phone.setDevice({mediaFault: null});
      await phone.setDevice({isOnline: false});
      await openQueuedOptions(phone);
      await phone.press('button', 'contributions.deleteLabels.report');
      await phone.press('button', 'common.delete');
    },
  },
  {
    ...base,
    name: 'options-offline',
    async steps(phone) {
      await phone.setDevice({isOnline: false});
      await chooseUncleanedOption(phone, 'contributions.nameLabels.hide');
    },
  },
  {
    ...base,
    name: 'edit-comment',
    steps: phone => chooseUncleanedOption(phone, 'contributions.editComment'),
  },
  {
    ...base,
    name: 'delete',
    steps: phone =>
      chooseUncleanedOption(phone, 'contributions.deleteLabels.report'),
  },
];
