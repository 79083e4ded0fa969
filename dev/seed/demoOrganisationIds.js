/** Bins of Riverside Council that screenshots refer to. */
export const DEMO_BIN_IDS = {
  glass: 'demo-bin-0',
  collectionPoint: 'demo-bin-1',
  inactive: 'demo-bin-3',
};

export const DEMO_INCIDENT_IDS = {
  // Open, linked to DEMO_REPORT_IDS.hazardous.
  toxic: 'demo-incident-toxic',
  // Open, with no report.
  bulky: 'demo-incident-bulky',
  dangerous: 'demo-incident-dangerous',
  closed: 'demo-incident-closed',
};
