import { StyleSheet } from 'react-native';

import {
  Card,
  Row,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  Stack,
} from '@/components';
import { DAYS_PER_WEEK } from '@/formatting';
import { radius, sizes, spacing } from '@/theme';

const WEEKS_PER_MONTH = 5;

export function ShiftCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.shiftCard}>
        <Row justify="space-between">
          <Skeleton width="40%" height={12} />
          <Skeleton width="30%" height={22} radius={radius.md} />
        </Row>
        <Skeleton width="55%" height={24} />
        <Skeleton width="45%" />
        <Skeleton width="35%" height={12} />
        <Skeleton width="60%" height={12} />
        <Skeleton height={sizes.control} radius={radius.md} />
      </Card>
    </SkeletonGroup>
  );
}

export function ShiftDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={200} radius={radius.lg} />
      <Stack gap="sm" style={styles.title}>
        <Skeleton width="55%" height={24} />
        <Skeleton width="40%" />
      </Stack>
      <SkeletonRows count={4} />
    </SkeletonGroup>
  );
}

export function CalendarSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="90%" />
      <Skeleton width="40%" />
      <Card style={styles.calendar}>
        <Row justify="center">
          <Skeleton width="35%" height={18} />
        </Row>
        {Array.from({ length: WEEKS_PER_MONTH }, (_week, weekIndex) => (
          <Row key={weekIndex} gap="none" justify="space-between">
            {Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => (
              <Skeleton key={dayIndex} width={28} height={28} />
            ))}
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  shiftCard: { padding: spacing.gutter, borderRadius: radius.lg },
  title: { paddingVertical: spacing.sm },
  calendar: { gap: spacing.xl, paddingVertical: spacing.xl },
});
