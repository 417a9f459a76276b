import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '@/theme';

interface PreferencesState {
  theme: ThemePreference;
}

const initialState: PreferencesState = { theme: 'system' };

/** Settings of this phone. They survive sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setThemePreference(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
});

export const { setThemePreference } = preferencesSlice.actions;
