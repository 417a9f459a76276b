import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { Persistor } from 'redux-persist';

import { showToast } from '@/components';
import type { Unsubscribe } from '@/device';
import { i18n } from '@/locales/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import type { ApiError } from '@/services/api/apiError';
import type { Services } from '@/services/createServices';

import { invalidateTags } from './cacheUpdates';
import type { AppStore } from './createStore';
import { endSession, restoreSession } from './sessionThunks';

const TAGS_BY_QUEUE_ITEM_KIND = {
  clockEvent: ['Shifts', 'ClockEvents', 'Timesheets', 'Roster', 'Events'],
  message: ['Threads'],
};

function listenForResumeAndReconnect(
  store: AppStore,
  persistor: Persistor,
  { connectivity, errorReporter, offlineQueue, sessionRevoker }: Services,
): Unsubscribe {
  function sendUnsentData() {
    void offlineQueue.flush();
    void errorReporter.flush();
    void sessionRevoker.flush();
  }

  return setupListeners(store.dispatch, (dispatch, actions) => {
    const unsubscribe = connectivity.changed.subscribe((isOnline) => {
      dispatch(isOnline ? actions.onOnline() : actions.onOffline());
      if (isOnline) {
        sendUnsentData();
      }
    });
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        dispatch(actions.onFocus());
        sendUnsentData();
      } else if (status === 'background') {
        dispatch(actions.onFocusLost());
        void persistor.flush();
      }
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  });
}

/** Writes show their own toast, in `useWrite`. */
function listenForReadTimeouts(
  store: AppStore,
  { apiClient, connectivity }: Services,
): Unsubscribe {
  return apiClient.failed.subscribe((error, method) => {
    const isReadTimeout = error.kind === 'timeout' && method === 'GET';
    if (isReadTimeout && connectivity.getIsOnline()) {
      showToast({
        tone: 'warning',
        title: error.message,
        action: {
          label: i18n.t('actions.retry'),
          onPress: () => store.dispatch(invalidateTags()),
        },
      });
    }
  });
}

/** After the last face mismatch, the clock-in screen offers "Ask my manager" and then signs out itself. */
function isAwaitingReviewRequest(error: ApiError): boolean {
  return (
    error.code === 'face_locked_out' &&
    navigationRef.getCurrentRoute()?.name === 'ClockIn'
  );
}

/** Connects the services to the rehydrated store, and restores the session. */
export function startServices(
  store: AppStore,
  persistor: Persistor,
  services: Services,
): Unsubscribe {
  const subscriptions = [
    services.connectivity.start(),
    listenForResumeAndReconnect(store, persistor, services),
    listenForReadTimeouts(store, services),
    services.apiClient.unauthorized.subscribe((error) => {
      if (!isAwaitingReviewRequest(error)) {
        void store.dispatch(endSession(error.message, 'unauthorized'));
      }
    }),
    services.offlineQueue.delivered.subscribe(({ kind }) => {
      store.dispatch(invalidateTags(TAGS_BY_QUEUE_ITEM_KIND[kind]));
    }),
  ];
  persistor.persist();
  void store.dispatch(restoreSession());
  void services.errorReporter.flush();
  void services.sessionRevoker.flush();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    void persistor.flush();
    // A late write from this store would overwrite the state of its successor.
    persistor.pause();
  };
}
