import {DAY_MS, getDayId} from '@tidypin/domain';
import sharp from 'sharp';
import {firestore} from '../../functions/src/core/firebase';
import {encodePhoto} from '../../functions/src/media/encodePhoto';
import {claimMedia} from '../../functions/src/media/mediaRecords';
import {DEMO_ACCOUNTS} from './demoAccounts';
import {DEMO_COMPETITION_IDS} from './demoIds';
import {seedMedia} from './seedMedia';

const RULES =
  'Every point you earn between the start and the end counts. The best Cleaner and the best Locator win. Reports removed by a moderator do not count, and tied winners share the prize.';

const COMPETITIONS = [
  {
    id: DEMO_COMPETITION_IDS.active,
    title: 'City Sweep',
    startDayOffset: -19,
    endDayOffset: 13,
    prizes:
      'Best Cleaner: a refurbished city bike. Best Locator: a year of weekly vegetable boxes.',
  },
  {
    id: DEMO_COMPETITION_IDS.ended,
    title: 'Riverbank Rally',
    startDayOffset: -150,
    endDayOffset: -60,
    prizes: 'A guided kayak trip for two for each winner.',
  },
];

const SPONSORS = [
  {
    id: 'demo-verdelle',
    name: 'Verdelle Farms',
    competitionId: DEMO_COMPETITION_IDS.active,
    logo: '<path d="M26 68Q20 28 78 22Q80 76 34 72Z" fill="#12805A"/><path d="M22 80Q36 52 62 38" fill="none" stroke="#8FDDB9" stroke-width="4" stroke-linecap="round"/>',
  },
  {
    id: 'demo-rouelibre',
    name: 'Roue Libre Cycles',
    competitionId: DEMO_COMPETITION_IDS.active,
    logo: '<g fill="none" stroke="#D9622B" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"><circle cx="28" cy="60" r="14"/><circle cx="72" cy="60" r="14"/><path d="M28 60L42 40H64L50 60ZM72 60L61 30H69M36 32H46"/></g>',
  },
  {
    id: 'demo-bluebend',
    name: 'Bluebend Kayaks',
    competitionId: DEMO_COMPETITION_IDS.ended,
    logo: '<path d="M20 34q10-10 20 0t20 0 20 0M20 51q10-10 20 0t20 0 20 0M20 68q10-10 20 0t20 0 20 0" fill="none" stroke="#1F6FC5" stroke-width="6" stroke-linecap="round"/>',
  },
];

function seedCompetition({id, startDayOffset, endDayOffset, ...fields}, now) {
  const getMidnight = dayOffset =>
    new Date(getDayId(now.getTime() + dayOffset * DAY_MS));
  return firestore.doc(`competitions/${id}`).set({
    ...fields,
    rules: RULES,
    startAt: getMidnight(startDayOffset),
    endAt: getMidnight(endDayOffset),
  });
}

function drawLogo(markup) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100"><rect width="100" height="100" fill="#FFF"/>${markup}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 95}).toBuffer();
}

async function seedSponsor({id, logo, ...fields}, now) {
  const reference = firestore.doc(`sponsors/${id}`);
  const logoUrl = await seedMedia({
    variants: await encodePhoto(await drawLogo(logo)),
    uploaderId: DEMO_ACCOUNTS.admin.id,
    now,
  });
  const batch = firestore.batch();
  batch.set(reference, {...fields, logoUrl});
  claimMedia(batch, [logoUrl], reference.path);
  await batch.commit();
}

/** Writes the documents directly, because the admin functions refuse dates in the past. */
export async function seedCompetitions({now}) {
  for (const competition of COMPETITIONS) {
    await seedCompetition(competition, now);
  }
  for (const sponsor of SPONSORS) {
    await seedSponsor(sponsor, now);
  }
}
