import {
  MAX_CACHE_BYTES,
  MAX_CACHE_ENTRY_COUNT,
  offlineCacheSlice,
  setCacheEntry,
} from '../../../src/store/offlineCacheSlice';
import {endSession} from '../../../src/store/sessionSlice';

function getKeysAfter(actions) {
  return Object.keys(
    actions.reduce(offlineCacheSlice.reducer, undefined).entries,
  );
}

function createReportActions(count, data = 'report') {
  return Array.from({length: count}, (_, index) =>
    setCacheEntry({key: `report/${index}`, data, syncedAt: index + 1}),
  );
}

test('holds no more than MAX_CACHE_ENTRY_COUNT entries', () => {
  expect(
    getKeysAfter(createReportActions(MAX_CACHE_ENTRY_COUNT + 5)),
  ).toHaveLength(MAX_CACHE_ENTRY_COUNT);
});

test('evicts the oldest entry when the UTF-8 size exceeds MAX_CACHE_BYTES', () => {
  const threeByteCharacters = '垃'.repeat(MAX_CACHE_BYTES / 8);

  expect(getKeysAfter(createReportActions(3, threeByteCharacters))).toEqual([
    'report/1',
    'report/2',
  ]);
});

test('many reports do not evict an older entry of another group', () => {
  const dashboardAction = setCacheEntry({
    key: 'dashboard',
    data: {},
    syncedAt: 0,
  });

  expect(
    getKeysAfter([
      dashboardAction,
      ...createReportActions(MAX_CACHE_ENTRY_COUNT),
    ]),
  ).toContain('dashboard');
});

test('an entry larger than the whole cache evicts nothing', () => {
  const oversizedAction = setCacheEntry({
    key: 'nearby',
    data: 'x'.repeat(MAX_CACHE_BYTES),
    syncedAt: 9,
  });

  expect(getKeysAfter([...createReportActions(1), oversizedAction])).toEqual([
    'report/0',
  ]);
});

test('sign-out empties the cache', () => {
  expect(getKeysAfter([...createReportActions(2), endSession()])).toEqual([]);
});
