/** Registers the Jest hooks that give each test a fake clock set to 09:00 UTC. */
export function setUpFakeClock() {
  beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-01T09:00Z')}));
  afterEach(() => jest.useRealTimers());
}

/** The default lets every healthy request finish, and no timeout or backoff expire. */
export function advanceTime(durationMs = 1000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
