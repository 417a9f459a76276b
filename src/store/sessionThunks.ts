import { api } from '@/services/api/generated';
import type { SessionEndCause } from '@/services/createServices';
import type { CurrentUser } from '@/services/session/permissions';

import type { AppThunk } from './createStore';
import {
  faceStepStarted,
  sessionEnded,
  sessionStarted,
  type FaceStep,
} from './sessionSlice';

/** Decides between Login and Home at launch, without the network. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { tokenStore }) => {
    const { user } = getState().session;
    let hasToken: boolean;
    try {
      hasToken = (await tokenStore.read()) !== null;
    } catch {
      // A locked keychain says nothing about the session, so nothing is cleared.
      dispatch(user ? sessionStarted(user) : sessionEnded(null));
      return;
    }
    if (hasToken) {
      dispatch(sessionStarted(user));
    } else {
      await dispatch(endSession(null));
    }
  };
}

/** Continues after a correct password or login code. */
export function continueSignIn(login: {
  token: string;
  faceStep: FaceStep | 'none';
}): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    if (login.faceStep === 'none') {
      await dispatch(startSession(login.token, null));
    } else {
      tokenStore.setInMemory(login.token);
      dispatch(faceStepStarted(login.faceStep));
    }
  };
}

/** With a null `user`, the profile is fetched before Home opens. */
export function startSession(
  token: string,
  user: CurrentUser | null,
): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.save(token);
    dispatch(api.util.resetApiState());
    dispatch(sessionStarted(user));
  };
}

/** Clears the token, the local descriptor, downloads and the cache. Unsent queue items are kept. */
export function endSession(
  message: string | null,
  cause: SessionEndCause = 'signOut',
): AppThunk {
  return async (dispatch, _getState, services) => {
    const cleared = Promise.all([
      services.tokenStore.clear(),
      services.localDescriptor.clear(),
      services.fileDownloader.deleteDownloads(),
    ]);
    services.offlineQueue.stop();
    services.sessionEnded.emit(cause);
    dispatch(sessionEnded(message));
    dispatch(api.util.resetApiState());
    await cleared;
  };
}

/** Ends the session on this phone at once, also when the server cannot be told. */
export function signOut(message: string | null = null): AppThunk {
  return async (dispatch, _getState, { sessionRevoker, tokenStore }) => {
    const token = await tokenStore.read().catch(() => null);
    if (token) {
      void sessionRevoker.revoke(token);
    }
    await dispatch(endSession(message));
  };
}
