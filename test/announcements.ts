import { AccessibilityInfo } from 'react-native';

/** Returns a function that lists what the screen reader was asked to say since this call. */
export function recordAnnouncements(): () => string[] {
  const mocks = [
    jest.mocked(AccessibilityInfo.announceForAccessibility),
    jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions),
  ];
  mocks.forEach((mock) => mock.mockClear());
  return () => mocks.flatMap(({ mock }) => mock.calls.map(([text]) => text));
}
