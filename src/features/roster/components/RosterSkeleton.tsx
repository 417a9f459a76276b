import {
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  SkeletonTiles,
} from '@/components';
import { radius, sizes } from '@/theme';

/** The state filters, the search field and the first rows. */
export function RosterSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonTiles count={4} height={58} />
      <Skeleton height={sizes.touchTarget} radius={radius.md} />
      <SkeletonRows count={5} />
    </SkeletonGroup>
  );
}
