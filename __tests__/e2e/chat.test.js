import {DEMO_SCENES} from '../../dev/seed/demoScenes';
import {drawPhoto} from '../../dev/seed/photos/drawPhoto';
import {seedMedia} from '../../dev/seed/seedMedia';
import {encodePhoto} from '../../functions/src/media/encodePhoto';
import {setUpBrowser} from '../support/browser';
import {createMessage} from '../support/chat';
import {createChatUsers} from '../support/createChatUsers';
import {createReport} from '../support/reports';
import {waitUntil} from '../support/waitUntil';

const DELIVERY_TIMEOUT_MS = 3000;

const {openPhone} = setUpBrowser();

/** A browser cannot load the file URL that createReport uses by default. */
async function uploadPhoto(user) {
  const variants = await encodePhoto(await drawPhoto(DEMO_SCENES.sofa));
  return seedMedia({variants, uploaderId: user.id, now: new Date()});
}

async function openScreen(user, ...route) {
  const phone = await openPhone();
  await phone.signIn(user);
  await phone.navigate(...route);
  return phone;
}

test('a cleaner and a reporter chat between two phones, within 3 seconds a message', async () => {
  const {maya, tomas} = await createChatUsers();
  const report = await createReport(tomas, {
    comment: 'Old sofa',
    photoUrls: [await uploadPhoto(tomas)],
  });
  const cleaner = await openScreen(maya, 'TrashDetail', {
    reportId: report.id,
  });
  const reporter = await openScreen(tomas, 'ChatList');

  await cleaner.press('button', 'Message reporter');
  await cleaner.fill('Message', 'Is this still there?');
  await cleaner.press('button', 'Send');
  await reporter.findByRole('button', /Maya K\. · Unread messages: 1/);

  await cleaner.fill('Message', 'I can borrow a van.');
  await (await cleaner.findByRole('button', 'Send')).click();
  const row = reporter.page.getByRole('button', {
    name: /Unread messages: 2 · I can borrow a van/,
  });
  await row.waitFor({timeout: DELIVERY_TIMEOUT_MS});

  await reporter.navigate('Conversation', {userId: maya.id});
  await reporter.findByRole('button', /^Old sofa/);
  await reporter.fill('Message', 'See you at ten.');
  await reporter.press('button', 'Send');

  const reply = await cleaner.findByText('See you at ten.');
  expect(await reply.isVisible()).toBe(true);
});

test('scrolling up a long thread reaches its first message', async () => {
  const {maya, tomas} = await createChatUsers();
  for (let index = 0; index < 25; index += 1) {
    await createMessage(tomas, maya, {text: `Message ${index}`});
  }
  const phone = await openScreen(maya, 'Conversation', {userId: tomas.id});
  await phone.findByText('Message 24');

  const firstMessage = phone.page.getByText('Message 0', {exact: true});
  await waitUntil(async () => {
    await phone.scroll(-1000);
    return firstMessage.isVisible();
  });

  expect(await phone.page.getByText(/^Message \d+$/).count()).toBe(25);
});
