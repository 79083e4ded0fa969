import {firestore} from '../../../functions/src/core/firebase';
import {DEMO_ACCOUNTS, DEMO_POSITION} from '../../seed/demoAccounts';
import {
  DEMO_BIN_IDS,
  DEMO_INCIDENT_IDS,
  DEMO_REPORT_IDS,
} from '../../seed/demoIds';
import {defineQueryStates} from '../defineQueryStates';
import {enqueueReport, REPORT_COMMENT} from '../reportSteps';

const openReport = reportId => ({route: 'TrashDetail', params: {reportId}});
const openBin = binId => ({route: 'BinDetail', params: {binId}});
const openIncident = incidentId => ({
  route: 'IncidentDetail',
  params: {incidentId},
});
const openSuitableBins = position => ({
  route: 'SuitableBins',
  params: {
    report: {id: 'report', categoryIds: ['glass', 'metal'], ...position},
  },
});

const nearbyReport = openReport(DEMO_REPORT_IDS.nearby);
const cleanedReport = openReport(DEMO_REPORT_IDS.cleaned);

async function stripCleanedReport() {
  const reference = firestore.doc(`reports/${DEMO_REPORT_IDS.cleaned}`);
  const snapshot = await reference.get();
  await reference.update({photoUrls: [], cleanPhotoUrl: null, comment: null});
  return {cleanUp: () => reference.set(snapshot.data())};
}

export const scenarios = [
  {name: 'trash-detail', ...nearbyReport, isMain: true},
  {name: 'trash-detail-incident', ...openReport(DEMO_REPORT_IDS.hazardous)},
  {name: 'trash-detail-anonymous', ...openReport(DEMO_REPORT_IDS.anonymous)},
  {name: 'trash-detail-cleaned', ...cleanedReport},
  {
    name: 'trash-detail-no-photo',
    ...cleanedReport,
    prepare: stripCleanedReport,
  },
  {
    name: 'trash-detail-queued-cleanup',
    ...openReport(DEMO_REPORT_IDS.own),
    device: {isOnline: false},
    async steps({press, navigate}, {route, params}) {
      await press('button', 'map.cleanup.markCleaned', {count: 1});
      await press('button', 'report.cleanup.confirm');
      await navigate(route, params);
    },
  },
  {
    name: 'trash-detail-failed-cleanup',
    ...nearbyReport,
    device: {mediaFault: 'refuse'},
    async steps({press, navigate}, {route, params}) {
      await press('button', 'map.cleanup.markCleaned', {count: 2});
      await press('button', 'report.photos.camera');
      await press('button', 'report.cleanup.confirm');
      await navigate(route, params);
    },
  },
  ...Object.entries({
    'trash-detail-queued': {isOnline: false},
    'trash-detail-failed': {mediaFault: 'refuse'},
  }).map(([name, device]) => ({
    name,
    async steps(phone) {
      await enqueueReport(phone, device);
      await phone.press('button', new RegExp(`^${REPORT_COMMENT}`));
    },
  })),
  {
    name: 'trash-detail-own-menu',
    ...openReport(DEMO_REPORT_IDS.own),
    steps: ({press}) => press('button', 'common.moreOptions'),
  },
  {
    name: 'trash-detail-menu',
    ...nearbyReport,
    account: DEMO_ACCOUNTS.authority,
    steps: ({press}) => press('button', 'common.moreOptions'),
  },
  {name: 'trash-detail-removed', ...openReport(DEMO_REPORT_IDS.removed)},
  {name: 'trash-detail-missing', ...openReport('missing')},
  ...defineQueryStates({name: 'trash-detail', ...cleanedReport}),
  {
    name: 'photo-viewer',
    ...nearbyReport,
    steps: ({press}) => press('button', 'map.photos.open'),
  },
  {name: 'suitable-bins', ...openSuitableBins(DEMO_POSITION)},
  {name: 'suitable-bins-empty', ...openSuitableBins({lat: 47.2, lon: -1.55})},
  ...defineQueryStates({
    name: 'suitable-bins',
    ...openSuitableBins(DEMO_POSITION),
  }),
  {name: 'bin-detail', ...openBin(DEMO_BIN_IDS.collectionPoint)},
  {name: 'bin-detail-inactive', ...openBin(DEMO_BIN_IDS.inactive)},
  {name: 'bin-detail-missing', ...openBin('missing')},
  ...defineQueryStates({name: 'bin-detail', ...openBin(DEMO_BIN_IDS.inactive)}),
  {name: 'incident-detail', ...openIncident(DEMO_INCIDENT_IDS.toxic)},
  {name: 'incident-detail-closed', ...openIncident(DEMO_INCIDENT_IDS.closed)},
  {name: 'incident-detail-missing', ...openIncident('missing')},
  ...defineQueryStates({
    name: 'incident-detail',
    ...openIncident(DEMO_INCIDENT_IDS.closed),
  }),
].map(scenario => ({account: DEMO_ACCOUNTS.citizen, ...scenario}));
