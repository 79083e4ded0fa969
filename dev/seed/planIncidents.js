import {DAY_MS} from '@tidypin/domain';
import {DEMO_POSITION} from './demoAccounts';
import {DEMO_INCIDENT_IDS, DEMO_REPORT_IDS} from './demoIds';
import {offsetPosition} from './offsetPosition';
import {planNotableReports} from './planNotableReports';

const DEFAULTS = {reportId: null, status: 'open', closedAt: null};

/** Plans the incidents of DEMO_INCIDENT_IDS. */
export function planIncidents(now) {
  const subtractDays = days => new Date(now - days * DAY_MS);
  const hazardousReport = planNotableReports(now).find(
    report => report.id === DEMO_REPORT_IDS.hazardous,
  );
  return [
    {
      id: DEMO_INCIDENT_IDS.toxic,
      reportId: hazardousReport.id,
      kind: 'toxic',
      severity: 'high',
      note: 'Leaking canister. Do not touch it; a crew is on its way.',
      createdAt: subtractDays(0.8),
      ...hazardousReport.position,
    },
    {
      id: DEMO_INCIDENT_IDS.bulky,
      kind: 'bulky',
      severity: 'low',
      note: 'Mattresses and a wardrobe left by the canal.',
      createdAt: subtractDays(2),
      ...offsetPosition(DEMO_POSITION, 1500, 40),
    },
    {
      id: DEMO_INCIDENT_IDS.dangerous,
      kind: 'dangerous',
      severity: 'medium',
      note: 'Broken window panes across the cycle lane.',
      createdAt: subtractDays(4),
      ...offsetPosition(DEMO_POSITION, 2100, 235),
    },
    {
      id: DEMO_INCIDENT_IDS.closed,
      kind: 'bulky',
      severity: 'medium',
      note: 'Building rubble on the pavement.',
      status: 'closed',
      createdAt: subtractDays(12),
      closedAt: subtractDays(9),
      ...offsetPosition(DEMO_POSITION, 900, 120),
    },
  ].map(incident => ({...DEFAULTS, ...incident}));
}
