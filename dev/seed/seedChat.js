import {MINUTE_MS} from '@tidypin/domain';
import {firestore} from '../../functions/src/core/firebase';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS} from './demoAccounts';
import {DEMO_REPORT_IDS} from './demoIds';
import {storeMessage} from './storeMessage';

const REPLY_DELAY_MS = 2 * MINUTE_MS;

const {citizen, neighbour, authority} = DEMO_ACCOUNTS;
const {amina, liWei, chloe, rafael} = COMMUNITY_ACCOUNTS;

/** The citizen's conversations. A message is `[sender, text, fields?]`. */
const THREADS = [
  {
    member: neighbour,
    ageMinutes: 25,
    messages: [
      [
        citizen,
        'Is this still there? I can bring bags on Saturday.',
        {reportId: DEMO_REPORT_IDS.nearby},
      ],
      [
        neighbour,
        'Yes, I walked past it this morning. It will take two of us.',
      ],
      [citizen, 'Ten o’clock at the fountain?'],
      [neighbour, 'See you there. I’ll bring gloves.', {isRead: false}],
    ],
  },
  {
    member: liWei,
    ageMinutes: 190,
    messages: [
      [
        citizen,
        'I can borrow a van this weekend. Could you help me lift it?',
        {reportId: DEMO_REPORT_IDS.distant},
      ],
      [liWei, 'Gladly! Sunday works best for me.', {isRead: false}],
      [liWei, 'The recycling centre closes at noon.', {isRead: false}],
    ],
  },
  {
    member: authority,
    ageMinutes: 1500,
    messages: [
      [
        citizen,
        'This one looks unsafe to touch. Can your team take it?',
        {reportId: DEMO_REPORT_IDS.hazardous},
      ],
      [authority, 'Please leave it where it is. A crew will collect it.'],
      [citizen, 'Thank you, that was quick.'],
    ],
  },
  {
    member: amina,
    ageMinutes: 4400,
    messages: [
      [amina, 'A few of us are cleaning the canal bank next week. Join us?'],
      [citizen, 'Count me in.'],
      [amina, 'Wonderful. I have spare litter pickers.'],
    ],
  },
  {
    member: chloe,
    ageMinutes: 17_000,
    messages: [[chloe, 'Thanks for clearing the playground!']],
  },
];

async function seedThread({member, ageMinutes, messages}, now) {
  for (const [index, [sender, text, fields]] of messages.entries()) {
    await storeMessage({
      senderId: sender.id,
      recipientId: sender === citizen ? member.id : citizen.id,
      text,
      sentAt: new Date(now - ageMinutes * MINUTE_MS + index * REPLY_DELAY_MS),
      isRead: true,
      ...fields,
    });
  }
}

export async function seedChat({now}) {
  // An interrupted seed has already stored some messages.
  await firestore.recursiveDelete(firestore.collection('conversations'));
  await Promise.all(THREADS.map(thread => seedThread(thread, now)));
  await firestore
    .doc(`users/${citizen.id}/blocks/${rafael.id}`)
    .set({blockedUserId: rafael.id, createdAt: now});
}
