import {DEMO_INCIDENT_IDS, DEMO_REPORT_IDS} from '../../seed/demoIds';
import {defineOrganisation, MEMBER, pressEach} from '../organisationSteps';

const INCIDENTS_TAB = ['tab', 'organisation.tabs.incidents'];

export const scenarios = [
  {name: 'incidents', ...MEMBER, steps: pressEach(INCIDENTS_TAB)},
  {
    name: 'incidents-closed',
    ...MEMBER,
    steps: pressEach(INCIDENTS_TAB, ['radio', 'map.incidents.statuses.closed']),
  },
  {
    name: 'incidents-empty',
    ...defineOrganisation(),
    steps: pressEach(INCIDENTS_TAB),
  },
  {
    name: 'incident-duplicate',
    ...MEMBER,
    route: 'IncidentForm',
    params: {reportId: DEMO_REPORT_IDS.hazardous},
  },
  {
    name: 'incident-close',
    ...MEMBER,
    route: 'IncidentForm',
    params: {incidentId: DEMO_INCIDENT_IDS.toxic},
    steps: pressEach(['button', 'organisation.incidents.close']),
  },
  {
    name: 'incident-new',
    ...MEMBER,
    route: 'IncidentForm',
    params: {reportId: DEMO_REPORT_IDS.distant},
  },
  {
    name: 'incident-edit',
    ...MEMBER,
    route: 'IncidentForm',
    params: {incidentId: DEMO_INCIDENT_IDS.toxic},
  },
];
