import { DEMO_VENUE, getPositionNorthOf } from '@dev/fakes/demoVenue';

import { buildClusters, computeZoom } from './clusters';

const buildMembers = (...distancesM) =>
  distancesM.map((distanceM) => ({
    location: getPositionNorthOf(DEMO_VENUE, distanceM),
  }));
const listSizes = (clusters) =>
  clusters.map(({ members }) => members.length).sort();

test('zoom 0 shows the world on one tile', () => {
  expect(computeZoom(360, 256)).toBe(0);
});

test('groups people whose markers would overlap', () => {
  expect(listSizes(buildClusters(buildMembers(0, 30, 2_000), 14))).toEqual([
    1, 2,
  ]);
});

test('separates them at a higher zoom level', () => {
  expect(listSizes(buildClusters(buildMembers(0, 30, 2_000), 18))).toEqual([
    1, 1, 1,
  ]);
});

test.each([
  [30, true],
  [0, false],
])(
  'a cluster of two people %i m apart has isExpandable=%s',
  (distanceM, isExpandable) => {
    expect(buildClusters(buildMembers(0, distanceM), 14)).toMatchObject([
      { isExpandable },
    ]);
  },
);

test('keeps each of 500 people in exactly one cluster', () => {
  const members = buildMembers(
    ...Array.from({ length: 500 }, (_, index) => index),
  );

  const clusteredMembers = buildClusters(members, 15).flatMap(
    (cluster) => cluster.members,
  );

  expect(clusteredMembers).toHaveLength(500);
  expect(new Set(clusteredMembers)).toEqual(new Set(members));
});
