import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';
import {
  cleanAsOtherUser,
  enqueueOwnCleanup,
  enqueueReport,
  prepareSender,
  prepareSenderAtDailyLimit,
  REPORT_COMMENT,
} from '../reportSteps';

const base = {account: DEMO_ACCOUNTS.citizen, route: 'Contributions'};
const emptyBase = {...base, account: DEMO_ACCOUNTS.newcomer};

function openQueuedOptions({press}) {
  return press('button', `More options · ${REPORT_COMMENT}`);
}

async function chooseUncleanedOption(phone, labelKey) {
  await phone.press('tab', 'common.uncleaned');
  await phone.press('button', /^More options/);
  await phone.press('button', labelKey);
}

async function deleteQueued(phone, target) {
  await openQueuedOptions(phone);
  await phone.press('button', `contributions.deleteLabels.${target}`);
  await phone.press('button', 'common.delete');
}

async function replaceCleanupWithComment(phone) {
  await openQueuedOptions(phone);
  await phone.press('button', 'contributions.editComment');
  await phone.fill('contributions.comment', `${REPORT_COMMENT} and the bench`);
  await phone.press('button', 'common.save');
  await deleteQueued(phone, 'cleanup');
}

/** The notice for a queued stage whose report another user cleans first. changeItem starts from a queued cleanup. */
function defineConflict(stageType, changeItem) {
  return {
    name: `conflict-${stageType}`,
    route: base.route,
    prepare: prepareSender,
    async steps(phone, {account}) {
      await enqueueOwnCleanup(phone);
      await phone.press('button', 'common.done');
      await changeItem?.(phone);
      await cleanAsOtherUser(account);
      await phone.setDevice({isOnline: true});
      await phone.findByText(`contributions.conflicts.${stageType}`);
    },
  };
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
    steps: phone => enqueueReport(phone, device),
  })),
  {
    ...base,
    name: 'daily-limit',
    prepare: prepareSenderAtDailyLimit,
    async steps(phone) {
      await enqueueReport(phone, {});
      await phone.findByText('errors.daily-limit-reached');
    },
  },
  defineConflict('cleanup'),
  defineConflict('update', replaceCleanupWithComment),
  defineConflict('removal', phone => deleteQueued(phone, 'report')),
  {
    ...base,
    name: 'queued-options',
    async steps(phone) {
      await enqueueReport(phone, {isOnline: false});
      await openQueuedOptions(phone);
    },
  },
  {
    ...base,
    name: 'pending-deletion',
    async steps(phone) {
      await enqueueReport(phone, {mediaFault: 'slow'});
      // The upload finishes and the submission starts, but never reaches the server.
      await phone.setDevice({serverState: 'failing'});
      await phone.setDevice({mediaFault: null});
      await phone.setDevice({isOnline: false});
      await deleteQueued(phone, 'report');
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
