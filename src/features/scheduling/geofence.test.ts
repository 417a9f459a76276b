import { computeDistanceM } from '@/geo/distance';
import cases from '@test/cases/geofence.json';

import { evaluateGeofence } from './geofence';

test.each(cases.geofence)(
  '$name is $expected',
  ({ name, expected, ...input }) => {
    expect(evaluateGeofence(input)).toBe(expected);
  },
);

test.each(cases.distance)('measures $name', ({ from, to, expectedM }) => {
  const errorM = Math.abs(computeDistanceM(from, to) - expectedM);

  expect(errorM).toBeLessThanOrEqual(cases.distanceToleranceM);
});
