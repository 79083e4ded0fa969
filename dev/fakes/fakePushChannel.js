import {createEmitter} from './createEmitter';

export function createFakePushChannel({permissions}) {
  const messages = createEmitter();
  return {
    async register() {
      const status = await permissions.requestPermission('notifications');
      return status === 'granted' ? 'fake-push-token' : null;
    },
    onMessage: messages.subscribe,

    emitMessage: messages.emit,
  };
}
