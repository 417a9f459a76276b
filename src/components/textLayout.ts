import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 360;

/** The factor by which the system's text size enlarges Text, for a layout that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}

/** True with large text or on a narrow screen, where secondary content moves under the main text. */
export function useIsCompactLayout(): boolean {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return useIsLargeText() || isNarrow;
}
