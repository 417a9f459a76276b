import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setThemePreference } from '@/store/preferencesSlice';
import type { ThemePreference } from '@/theme';

export function useThemePreference(): [
  ThemePreference,
  (preference: ThemePreference) => void,
] {
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.preferences.theme);
  return [preference, (value) => void dispatch(setThemePreference(value))];
}
