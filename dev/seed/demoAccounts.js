// The preview and the phone's dev entry import this file, so it imports nothing.

/** Place de la République, Paris. */
export const DEMO_POSITION = {lat: 48.8674, lon: 2.3636};

const PASSWORD = 'tidypin-demo';

// A contribution id is {userId}_{reportId}, so a user id has no underscore.
function defineAccount(name, displayName, countryCode = 'FR') {
  return {
    id: `demo-${name}`,
    email: `${name}@example.org`,
    password: PASSWORD,
    displayName,
    countryCode,
  };
}

export const DEMO_ACCOUNTS = {
  citizen: defineAccount('citizen', 'Maya K.'),
  neighbour: defineAccount('neighbour', 'Tomás R.'),
  newcomer: defineAccount('newcomer', 'Noor B.'),
  authority: defineAccount('authority', 'Camille D.'),
  applicant: defineAccount('applicant', 'Hugo L.'),
  admin: defineAccount('admin', 'Ada M.'),
};

/** The other users in the rankings. */
export const COMMUNITY_ACCOUNTS = {
  amina: defineAccount('amina', 'Amina S.'),
  liWei: defineAccount('liwei', 'Li Wei'),
  jonas: defineAccount('jonas', 'Jonas B.', 'DE'),
  giulia: defineAccount('giulia', 'Giulia F.', 'IT'),
  ines: defineAccount('ines', 'Inês C.', 'PT'),
  lucia: defineAccount('lucia', 'Lucía M.', 'ES'),
  youssef: defineAccount('youssef', 'Youssef A.', 'MA'),
  rafael: defineAccount('rafael', 'Rafael O.', 'BR'),
  priya: defineAccount('priya', 'Priya N.', 'IN'),
  olivia: defineAccount('olivia', 'Olivia W.', 'AU'),
  chloe: defineAccount('chloe', 'Chloé P.'),
  marc: defineAccount('marc', 'Marc V.'),
};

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
