export function createFakePermissions() {
  const statuses = {
    camera: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  return {
    async checkPermission(name) {
      return statuses[name] === 'unasked' ? 'denied' : statuses[name];
    },
    async requestPermission(name) {
      if (statuses[name] === 'unasked') {
        statuses[name] = 'granted';
      }
      return statuses[name];
    },
    async openSettings() {},

    /** Takes the service's statuses, or 'unasked': denied until it is requested, then granted. */
    setStatuses(statusesByName) {
      Object.assign(statuses, statusesByName);
    },
  };
}
