import { DEMO_VENUE, getPositionNorthOf } from '@dev/fakes/demoVenue';

import { isPointStale, selectFixesToRecord } from './trackingRules';

function buildFix(second, distanceM = 0) {
  return {
    ...getPositionNorthOf(DEMO_VENUE, distanceM),
    accuracyM: 10,
    isMocked: false,
    timestampMs: second * 1_000,
  };
}

test('records a stationary phone every 60 s, and a 60 m move at once', () => {
  const fixes = Array.from({ length: 600 }, (_, second) =>
    buildFix(second, second >= 555 ? 60 : 0),
  );

  const seconds = selectFixesToRecord(null, fixes).map(
    (fix) => fix.timestampMs / 1_000,
  );

  expect(seconds).toEqual([0, 60, 120, 180, 240, 300, 360, 420, 480, 540, 555]);
});

test.each([
  [59, 0, 0],
  [60, 0, 1],
  [1, 49.9, 0],
  [1, 50.1, 1],
])(
  'a fix %i s and %d m after the last point gives %i points',
  (second, distanceM, expectedCount) => {
    expect(
      selectFixesToRecord(buildFix(0), [buildFix(second, distanceM)]),
    ).toHaveLength(expectedCount);
  },
);

test('keeps recording after the clock is set back', () => {
  expect(selectFixesToRecord(buildFix(1_200), [buildFix(10)])).toHaveLength(1);
});

test.each([
  ['2027-03-05T19:05:00Z', false],
  ['2027-03-05T19:05:01Z', true],
])(
  'at %s, the staleness of a point from 19:00 is %s',
  (now, isExpectedStale) => {
    expect(isPointStale('2027-03-05T19:00:00Z', Date.parse(now))).toBe(
      isExpectedStale,
    );
  },
);
