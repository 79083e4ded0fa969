// The preview and the phone's dev entry import this file, so it imports nothing.

export function createReportId(serialNumber) {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

/** Reports near DEMO_POSITION that screenshots and other seeds refer to. */
export const DEMO_REPORT_IDS = {
  // Uncleaned plastic and glass by the neighbour, 120 m away, with three photos.
  nearby: createReportId(1),
  // Uncleaned hazardous waste by Amina, 160 m away.
  hazardous: createReportId(2),
  // Uncleaned bulky waste by Li Wei, 650 m away.
  distant: createReportId(3),
  // Uncleaned, by the citizen.
  own: createReportId(4),
  // Reported by the citizen and cleaned by the neighbour, with an after photo.
  cleaned: createReportId(5),
  // Uncleaned, by Marc with his name hidden.
  anonymous: createReportId(6),
  // A tombstone.
  removed: createReportId(7),
};

export const DEMO_COMPETITION_IDS = {
  active: 'demo-city-sweep',
  ended: 'demo-riverbank-rally',
};

/** Bins of Riverside Council that screenshots refer to. */
export const DEMO_BIN_IDS = {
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
