import { clampOffset, clampScale, computeZoomedOffset } from './zoom';

test.each([
  [0.5, 1],
  [3, 3],
  [6, 5],
])('clamps a scale of %d to %d', (scale, expectedScale) => {
  expect(clampScale(scale)).toBe(expectedScale);
});

test.each([
  [199, 199],
  [201, 200],
  [-201, -200],
])(
  'clamps an offset of %d to %d at twice a size of 400',
  (offset, expected) => {
    expect(clampOffset(offset, 400, 2)).toBe(expected);
  },
);

test('centres an image that is not zoomed', () => {
  expect(clampOffset(80, 400, 1)).toBe(0);
});

test('keeps the focal point still while zooming', () => {
  expect(computeZoomedOffset(0, 300, 400, 2)).toBe(-100);
});
