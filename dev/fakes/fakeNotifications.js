import {createEmitter} from './createEmitter';

export function createFakeNotifications() {
  const presses = createEmitter();
  const displayChanges = createEmitter();
  let displayed = [];

  function setDisplayed(notifications) {
    displayed = notifications;
    displayChanges.emit();
  }

  const omitNotification = id => displayed.filter(other => other.id !== id);

  return {
    async displayNotification(notification) {
      setDisplayed([...omitNotification(notification.id), notification]);
    },
    async cancelNotification(id) {
      setDisplayed(omitNotification(id));
    },
    async cancelAllNotifications() {
      setDisplayed([]);
    },
    onNotificationPress: presses.subscribe,
    getInitialNotification: async () => null,

    getDisplayed: () => displayed,
    onDisplayChange: displayChanges.subscribe,
    pressNotification({id, data}) {
      setDisplayed(omitNotification(id));
      presses.emit(data);
    },
  };
}
