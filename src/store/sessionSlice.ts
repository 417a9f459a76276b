import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/services/api/generated';
import type { CurrentUser } from '@/services/session/permissions';

export type FaceStep = 'enrol' | 'verify';

interface SessionState {
  status: 'restoring' | 'signedOut' | FaceStep | 'signedIn';
  /** The last known profile. It is persisted. */
  user: CurrentUser | null;
  /** Consecutive face mismatches at clock-in. It is persisted, so a restart does not reset it. */
  faceMismatchCount: number;
  /** Why the last session ended, when the user did not end it. */
  endMessage: string | null;
}

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  faceMismatchCount: 0,
  endMessage: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    faceStepStarted(state, action: PayloadAction<FaceStep>) {
      state.status = action.payload;
      state.endMessage = null;
    },
    sessionStarted(state, action: PayloadAction<CurrentUser | null>) {
      state.status = 'signedIn';
      state.user = action.payload;
      state.endMessage = null;
    },
    sessionEnded(state, action: PayloadAction<string | null>) {
      state.status = 'signedOut';
      state.user = null;
      state.faceMismatchCount = 0;
      state.endMessage = action.payload;
    },
    faceMismatchCountChanged(state, action: PayloadAction<number>) {
      state.faceMismatchCount = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getMe.matchFulfilled, (state, action) => {
      if (state.status === 'signedIn') {
        state.user = action.payload;
      }
    });
  },
});

export const {
  faceStepStarted,
  sessionStarted,
  sessionEnded,
  faceMismatchCountChanged,
} = sessionSlice.actions;
