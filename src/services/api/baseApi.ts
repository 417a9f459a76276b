import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
} from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import type { ApiClient, ApiRequest } from './apiClient';
import { toApiError, type ApiError } from './apiError';

export const CACHE_PERSIST_KEY = 'cache';

export type QueryCacheState = CombinedState<Record<never, never>, never, 'api'>;

const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { extra, signal },
) => {
  const { apiClient } = extra as { apiClient: ApiClient };
  try {
    return { data: await apiClient.request({ ...request, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** `npm run generate:api` injects the endpoints; import them from ./generated. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  // `retainRecentQueries` decides which unused queries stay, so no timer is needed.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // With the default, one slow request delays every invalidation.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo(action): QueryCacheState | undefined {
    if (action.type === REHYDRATE && action.key === CACHE_PERSIST_KEY) {
      return (action.payload as { api?: QueryCacheState } | undefined)?.api;
    }
    return undefined;
  },
  endpoints: () => ({}),
});
