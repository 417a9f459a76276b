import { computeEnclosingRegion } from './region';

test('centres on the middle of the outermost positions', () => {
  const region = computeEnclosingRegion([
    { lat: 50, lng: 0 },
    { lat: 50.1, lng: 1 },
    { lat: 52, lng: 4 },
  ]);

  expect(region).toEqual({ lat: 51, lng: 2, latDelta: 2.6, lngDelta: 5.2 });
});

test('widens the longitude span of a circle with its latitude', () => {
  const { latDelta, lngDelta } = computeEnclosingRegion([
    { lat: 60, lng: 0, radiusM: 150 },
  ]);

  expect(lngDelta / latDelta).toBeCloseTo(2);
});
