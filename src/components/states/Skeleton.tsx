import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius as radii, sizes, spacing, useTheme } from '@/theme';

import { Card } from '../Card';
import { ListGroup } from '../ListGroup';
import { Row, Stack } from '../Stack';

const FORM_FIELD_COUNT = 5;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing placeholder. Reanimated skips the animation when the system reduces motion. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.sm,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}

function SkeletonRow() {
  return (
    <Row style={{ paddingVertical: spacing.md }}>
      <Skeleton
        width={sizes.rowLeading}
        height={sizes.rowLeading}
        radius={radii.md}
      />
      <Stack gap="sm" isFlexible>
        <Skeleton width="55%" />
        <Skeleton width="80%" height={10} />
      </Stack>
    </Row>
  );
}

function SkeletonCard() {
  return (
    <Card>
      <Skeleton width="50%" height={18} />
      <Skeleton width="75%" height={12} />
      <Skeleton width="35%" height={12} />
    </Card>
  );
}

/** Announces its placeholders as one element that is loading. */
export function SkeletonGroup(props: Pick<ViewProps, 'children' | 'style'>) {
  const { t } = useTranslation();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      {...props}
    />
  );
}

export function SkeletonRows({ count }: { count: number }) {
  return (
    <ListGroup>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </ListGroup>
  );
}

export function SkeletonList({
  variant = 'rows',
  count = 5,
}: {
  variant?: 'rows' | 'cards';
  count?: number;
}) {
  return (
    <SkeletonGroup>
      {variant === 'rows' ? (
        <SkeletonRows count={count} />
      ) : (
        Array.from({ length: count }, (_, index) => (
          <SkeletonCard key={index} />
        ))
      )}
    </SkeletonGroup>
  );
}

/** A card with a label, a key figure and a line of detail. */
export function SkeletonFigure({ children }: { children?: ReactNode }) {
  return (
    <Card>
      <Skeleton width="30%" height={10} />
      <Skeleton width="50%" height={32} />
      <Skeleton width="65%" height={12} />
      {children}
    </Card>
  );
}

/** For a screen that shows a key figure above the rows that make it up. */
export function SkeletonSummary() {
  return (
    <SkeletonGroup>
      <SkeletonFigure />
      <View style={{ paddingTop: spacing.lg, paddingBottom: spacing.xs }}>
        <Skeleton width="30%" height={18} />
      </View>
      <SkeletonRows count={4} />
    </SkeletonGroup>
  );
}

export function SkeletonForm() {
  return (
    <SkeletonGroup style={{ gap: spacing.gutter }}>
      {Array.from({ length: FORM_FIELD_COUNT }, (_, index) => (
        <Stack key={index} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={sizes.control} radius={radii.md} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}

/** For a screen that shows a card above a photo. */
export function SkeletonAttachment() {
  return (
    <SkeletonGroup>
      <SkeletonCard />
      <Skeleton height={220} radius={radii.md} />
      <SkeletonRows count={1} />
    </SkeletonGroup>
  );
}

/** A row of StatTiles. */
export function SkeletonTiles({
  count,
  height,
}: {
  count: number;
  height: number;
}) {
  return (
    <Row gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Stack key={index} isFlexible>
          <Skeleton height={height} radius={radii.md} />
        </Stack>
      ))}
    </Row>
  );
}
