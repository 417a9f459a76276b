import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

interface PhotoGridProps {
  columnCount: number;
  aspectRatio?: number;
  /** Each child fills one tile. */
  children: ReactNode;
}

export function PhotoGrid({
  columnCount,
  aspectRatio = 1,
  children,
}: PhotoGridProps) {
  const styles = useStyles();
  // Rounded down, so that a rounding error cannot wrap the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { width }]}>
              <View style={[styles.tile, { aspectRatio }]}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    borderRadius: radius.md,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
}));
