import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useFontScale, useIsCompactLayout, useIsLargeText } from './textLayout';
import { Touchable } from './Touchable';

/** An action moves to its own line if it would leave the rest of the row less than this. */
const MIN_CONTENT_WIDTH = 180;

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** A line under the subtitle, in the warning colour. */
  warning?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of the icon tile, such as an Avatar. */
  leading?: ReactNode;
  value?: string;
  badge?: BadgeProps;
  /** Content at the end that is not a control. */
  trailing?: ReactNode;
  /** A control at the end. It is a sibling of the row's own button. */
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** The line limit of the title and the subtitle at the default text size. There is none by default. */
  numberOfLines?: number;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  warning,
  icon,
  tone,
  leading,
  value,
  badge,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !action,
  isDestructive,
  isDisabled,
  numberOfLines,
  accessibilityLabel,
}: ListRowProps) {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactLayout();
  // A narrow screen has room for a value, but not beside an avatar or an icon.
  const isStacked =
    isLargeText || (isCompact && Boolean(badge || leading || icon));
  const lineLimit = numberOfLines && Math.round(numberOfLines * fontScale);
  const status = Boolean(value || badge) && (
    <View
      style={[
        styles.status,
        isStacked ? styles.stackedStatus : styles.inlineStatus,
      ]}
    >
      {value ? (
        <Text variant="cardTitle" isTabular>
          {value}
        </Text>
      ) : null}
      {badge && <Badge {...badge} />}
    </View>
  );
  const content = (
    <>
      {leading ??
        (icon && (
          <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />
        ))}
      <View style={styles.text}>
        <Text
          variant="rowTitle"
          color={isDestructive ? 'danger' : 'default'}
          numberOfLines={lineLimit}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondary" numberOfLines={lineLimit}>
            {subtitle}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="detail" weight="medium" color="warning">
            {warning}
          </Text>
        ) : null}
        {isStacked && status}
      </View>
      {!isStacked && status}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  content: {
    flexBasis: MIN_CONTENT_WIDTH,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  action: { paddingVertical: spacing.sm },
  text: { flex: 1, gap: 2 },
  status: { gap: spacing.xs },
  inlineStatus: { alignItems: 'flex-end', maxWidth: '45%' },
  stackedStatus: { alignItems: 'flex-start' },
});
