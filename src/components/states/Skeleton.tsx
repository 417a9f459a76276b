import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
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

function SkeletonHero() {
  return <Skeleton height={240} radius={radii.lg} />;
}

const PLACEHOLDERS = {
  rows: SkeletonRow,
  cards: SkeletonCard,
  hero: SkeletonHero,
};

export function SkeletonList({
  variant = 'rows',
  count = 5,
}: {
  variant?: keyof typeof PLACEHOLDERS;
  count?: number;
}) {
  const { t } = useTranslation();
  const Placeholder = PLACEHOLDERS[variant];
  const placeholders = Array.from({ length: count }, (_, index) => (
    <Placeholder key={index} />
  ));
  return (
    <Stack accessible role="progressbar" aria-label={t('states.loading')}>
      {variant === 'rows' ? (
        <ListGroup>{placeholders}</ListGroup>
      ) : (
        placeholders
      )}
    </Stack>
  );
}
