import { renderHook } from '@testing-library/react-native';

import { setWindowDimensions } from '@test/windowDimensions';

import { useFontScale, useIsCompactLayout } from './textLayout';

test('the font scale stops at the limit of Text', () => {
  setWindowDimensions({ fontScale: 3.1 });

  expect(renderHook(useFontScale).result.current).toBe(2);
});

test.each([
  [360, 1.29, false],
  [359, 1, true],
  [430, 1.3, true],
])(
  'at width %d and font scale %d, compact is %s',
  (width, fontScale, expected) => {
    setWindowDimensions({ width, fontScale });

    expect(renderHook(useIsCompactLayout).result.current).toBe(expected);
  },
);
