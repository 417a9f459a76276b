import Supercluster from 'supercluster';

import type { Coordinates } from '@/device';

const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 44;
const MAX_CLUSTER_ZOOM = 22;
/** Apple Maps and Google Maps both reach this level everywhere. */
const MAX_MAP_ZOOM = 19;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

export interface Cluster<Member> {
  position: Coordinates;
  members: [Member, ...Member[]];
  /** False when no zoom level separates the members. */
  isExpandable: boolean;
}

/** The zoom level at which `lngDelta` degrees fill `widthPx`. */
export function computeZoom(lngDelta: number, widthPx: number): number {
  return Math.log2((360 * widthPx) / (lngDelta * TILE_SIZE_PX));
}

/** Groups the members whose markers would overlap at `zoom`. */
export function buildClusters<Member extends { location: Coordinates }>(
  members: Member[],
  zoom: number,
): Cluster<Member>[] {
  const index = new Supercluster<{ member: Member }>({
    extent: TILE_SIZE_PX,
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    members.map((member) => ({
      type: 'Feature',
      properties: { member },
      geometry: {
        type: 'Point',
        coordinates: [member.location.lng, member.location.lat],
      },
    })),
  );

  return index
    .getClusters(WORLD_BOUNDS, Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM))
    .map(({ properties, geometry }) => {
      if (!('cluster_id' in properties)) {
        const { member } = properties;
        return {
          position: member.location,
          members: [member],
          isExpandable: false,
        };
      }
      const [lng, lat] = geometry.coordinates as [number, number];
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return {
        position: { lat, lng },
        members: leaves.map(
          (leaf) => leaf.properties.member,
        ) as Cluster<Member>['members'],
        isExpandable:
          index.getClusterExpansionZoom(properties.cluster_id) <= MAX_MAP_ZOOM,
      };
    });
}
