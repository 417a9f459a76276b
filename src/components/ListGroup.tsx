import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

/**
 * A card of rows with dividers. Each divider is clipped with its row, so a child
 * that renders nothing leaves no line, and the first is clipped by the card.
 */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.rows}>
        {Children.map(children, (child) => (
          <View style={styles.row}>
            <View style={styles.rowDivider} />
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a ListGroup, for a virtualized list that renders its rows separately. */
export function ListGroupItem({
  isFirst,
  isLast,
  children,
}: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divided} />;
}

const useStyles = createStyles((colors) => {
  const surface = {
    paddingHorizontal: spacing.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
  };
  return {
    group: {
      ...surface,
      borderWidth: 1,
      borderRadius: radius.md,
      overflow: 'hidden',
    },
    rows: { marginTop: -1 },
    row: { overflow: 'hidden' },
    rowDivider: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: 1,
      backgroundColor: colors.border,
    },
    item: { ...surface, borderLeftWidth: 1, borderRightWidth: 1 },
    firstItem: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.md,
      borderTopRightRadius: radius.md,
    },
    lastItem: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.md,
      borderBottomRightRadius: radius.md,
    },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
  };
});
