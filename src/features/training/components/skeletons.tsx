import { Skeleton, SkeletonGroup } from '@/components';
import { radius } from '@/theme';

const ANSWER_HEIGHT = 62;

export function ContentSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={160} radius={radius.md} />
      <Skeleton />
      <Skeleton width="90%" />
      <Skeleton />
      <Skeleton width="60%" />
    </SkeletonGroup>
  );
}

export function QuizSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={8} />
      <Skeleton width="30%" height={10} />
      <Skeleton height={18} />
      <Skeleton width="70%" height={18} />
      <Skeleton height={ANSWER_HEIGHT} radius={radius.md} />
      <Skeleton height={ANSWER_HEIGHT} radius={radius.md} />
      <Skeleton height={ANSWER_HEIGHT} radius={radius.md} />
    </SkeletonGroup>
  );
}
