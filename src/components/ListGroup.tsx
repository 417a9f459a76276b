import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

/** A card of rows, with a divider between its children. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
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
    group: { ...surface, borderWidth: 1, borderRadius: radius.md },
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
