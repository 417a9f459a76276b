import { Dimensions } from 'react-native';

/** Sets the window's width and the system's text size. Call it before rendering; it lasts for the test file. */
export function setWindowDimensions({ width = 390, fontScale = 1 }): void {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}
