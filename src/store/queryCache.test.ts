import {
  createCacheSnapshot,
  MAX_CACHE_LENGTH,
  MAX_CACHED_QUERY_COUNT,
} from './queryCache';

function listSnapshotKeys(queries) {
  const cache = { queries, provided: { keys: {} } };
  return Object.keys(createCacheSnapshot(cache).queries);
}

test('drops the oldest query past the count limit', () => {
  const entries = [...Array(MAX_CACHED_QUERY_COUNT + 1).keys()].map((index) => [
    `query-${index}`,
    { data: {}, fulfilledTimeStamp: index },
  ]);

  const keys = listSnapshotKeys(Object.fromEntries(entries));

  expect(keys).toHaveLength(MAX_CACHED_QUERY_COUNT);
  expect(keys).not.toContain('query-0');
});

test('skips a query that is too long and keeps older ones', () => {
  const keys = listSnapshotKeys({
    roster: { data: 'x'.repeat(MAX_CACHE_LENGTH), fulfilledTimeStamp: 2 },
    shifts: { data: {}, fulfilledTimeStamp: 1 },
  });

  expect(keys).toEqual(['shifts']);
});

test('drops data that the server no longer lets the user see', () => {
  const keys = listSnapshotKeys({
    forbidden: { data: {}, error: { status: 403 } },
    failed: { data: {}, error: { status: 500 } },
  });

  expect(keys).toEqual(['failed']);
});

test('never stores live positions', () => {
  const keys = listSnapshotKeys({
    positions: { data: {}, endpointName: 'listLiveLocations' },
    shifts: { data: {}, endpointName: 'listShifts' },
  });

  expect(keys).toEqual(['shifts']);
});
