import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

import { baseApi, type QueryCacheState } from '@/services/api/baseApi';

export const MAX_CACHED_QUERY_COUNT = 200;
/** Android cannot read an AsyncStorage value over 2 MB, and redux-persist escapes this JSON once more. */
export const MAX_CACHE_LENGTH = 750_000;

const ACCESS_LOST_STATUSES: unknown[] = [403, 404];

/** A person's position may be seen only while they are tracked, so it is never kept for later. */
const UNCACHED_ENDPOINT_NAME = 'listLiveLocations';

interface CachedQuery {
  endpointName?: string;
  originalArgs?: { period?: string };
  data?: unknown;
  error?: { status?: number };
  fulfilledTimeStamp?: number;
}

/** An offline clock-in needs the upcoming shifts, so no newer query may evict them. */
function isPinned({ endpointName, originalArgs }: CachedQuery): boolean {
  return endpointName === 'listShifts' && originalArgs?.period === 'upcoming';
}

/** The queries whose data may still be shown: the pinned ones, then the newest. */
function listRecentQueries(cache: QueryCacheState): [string, CachedQuery][] {
  return Object.entries(cache.queries as Record<string, CachedQuery>)
    .filter(([, query]) => query.data !== undefined)
    .filter(([, query]) => query.endpointName !== UNCACHED_ENDPOINT_NAME)
    .filter(([, query]) => !ACCESS_LOST_STATUSES.includes(query.error?.status))
    .sort(
      ([, first], [, second]) =>
        Number(isPinned(second)) - Number(isPinned(first)) ||
        (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0),
    )
    .slice(0, MAX_CACHED_QUERY_COUNT);
}

/** The part of the cache that is written to disk, within both limits. */
export function createCacheSnapshot(cache: QueryCacheState) {
  const queries: Record<string, unknown> = {};
  const tagsByKey: Record<string, unknown> = {};
  const providedTags: Record<string, unknown> = cache.provided.keys;
  let remainingLength = MAX_CACHE_LENGTH;

  for (const [key, query] of listRecentQueries(cache)) {
    // A query whose refetch is pending or failed still has its earlier data.
    const entry = { ...query, status: QueryStatus.fulfilled, error: undefined };
    const length = JSON.stringify(entry).length;
    if (length <= remainingLength) {
      remainingLength -= length;
      queries[key] = entry;
      tagsByKey[key] = providedTags[key] ?? [];
    }
  }
  return { queries, mutations: {}, provided: { keys: tagsByKey, tags: {} } };
}

export const cacheSnapshotTransform = createTransform(
  createCacheSnapshot,
  null,
  { whitelist: [baseApi.reducerPath] },
);

/**
 * RTK Query removes a query that no screen shows: when it expires, when it is
 * invalidated, and on resume and reconnect. Recent ones are kept instead, so
 * that their screens open offline. They are refetched when a screen mounts.
 */
export const retainRecentQueries: Middleware<
  object,
  { api: QueryCacheState }
> = (store) => (next) => (action) => {
  if (baseApi.internalActions.removeQueryResult.match(action)) {
    const isRecent = listRecentQueries(store.getState().api).some(
      ([key]) => key === action.payload.queryCacheKey,
    );
    if (isRecent) {
      return action;
    }
  }
  return next(action);
};
