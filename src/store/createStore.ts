import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';

import { CACHE_PERSIST_KEY } from '@/services/api/baseApi';
import { api } from '@/services/api/generated';
import type { Services } from '@/services/createServices';

import { preferencesSlice } from './preferencesSlice';
import { cacheSnapshotTransform, retainRecentQueries } from './queryCache';
import { sessionSlice } from './sessionSlice';

const CACHE_WRITE_INTERVAL_MS = 250;

// With the default timeout, a slow read starts empty and overwrites the stored state.
const persistOptions = { storage: AsyncStorage, timeout: 0 };

function createRootReducer() {
  return combineReducers({
    [api.reducerPath]: api.reducer,
    session: persistReducer(
      {
        ...persistOptions,
        key: 'session',
        whitelist: ['user', 'faceMismatchCount'],
      },
      sessionSlice.reducer,
    ),
    preferences: persistReducer(
      { ...persistOptions, key: 'preferences' },
      preferencesSlice.reducer,
    ),
  });
}

/** Turns "1.12.3" into 1012003, since redux-persist needs a number. */
function toCacheVersion(appVersion: string): number {
  return (appVersion.match(/\d+/g) ?? []).reduce(
    (version, part) => version * 1_000 + Number(part),
    0,
  );
}

export function createStore(services: Services, appVersion: string) {
  const reducer = persistReducer<RootState>(
    {
      ...persistOptions,
      key: CACHE_PERSIST_KEY,
      whitelist: [api.reducerPath],
      transforms: [cacheSnapshotTransform],
      throttle: CACHE_WRITE_INTERVAL_MS,
      // RTK Query merges the stored queries itself, in extractRehydrationInfo.
      stateReconciler: false,
      // Another app version may expect other response shapes.
      version: toCacheVersion(appVersion),
      migrate: async (state: PersistedState, version) =>
        state?._persist.version === version ? state : undefined,
    },
    createRootReducer(),
  );

  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainRecentQueries, api.middleware),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
