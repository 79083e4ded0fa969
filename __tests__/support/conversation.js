import {screen, waitFor} from '@testing-library/react-native';
import {readThread} from './chat';
import {fillField, pressButton} from './controls';

export async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

export function findDeliveredMessage(text) {
  return screen.findByLabelText(new RegExp(`^You · ${text} · \\d`));
}

export function expectNoUnreadMessage(recipient, sender) {
  return waitFor(async () => {
    const {conversation} = await readThread(recipient, sender);
    expect(conversation.unread[recipient.id]).toBe(0);
  });
}
