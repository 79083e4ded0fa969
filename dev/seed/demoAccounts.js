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
