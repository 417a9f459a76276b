import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { View } from 'react-native';

import { Badge, getNameTone, Text } from '@/components';
import { formatRelativeDate, joinDetails, toIsoDate } from '@/formatting';
import { createStyles, radius, spacing } from '@/theme';

import type { ChatRow } from '../chatRows';
import { MessageStatus } from './MessageStatus';

interface MessageBubbleProps {
  row: ChatRow;
  isTeam: boolean;
  today: string;
}

/** Rows are rebuilt for every new message, so they are compared by value. */
function arePropsEqual(
  { row: previousRow, ...previousProps }: MessageBubbleProps,
  { row, ...props }: MessageBubbleProps,
): boolean {
  return shallowEqual(previousRow, row) && shallowEqual(previousProps, props);
}

export const MessageBubble = memo(function MessageBubble({
  row,
  isTeam,
  today,
}: MessageBubbleProps) {
  const { t } = useTranslation('messaging');
  const styles = useStyles();
  const { stored, isOwn } = row;
  const ownStyle = stored ? styles.ownBubble : styles.unsentBubble;

  return (
    <View
      style={[
        styles.row,
        row.startsRun && styles.firstRow,
        isOwn && styles.ownRow,
      ]}
    >
      {row.startsDay && (
        <View style={styles.date}>
          <Badge label={formatRelativeDate(toIsoDate(row.sentAt), today)} />
        </View>
      )}
      {stored && isTeam && !isOwn && row.startsRun && (
        <Text variant="caption" color={getNameTone(stored.senderName)}>
          {joinDetails(stored.senderName, stored.isFromManager && t('manager'))}
        </Text>
      )}
      <View style={[styles.bubble, isOwn && ownStyle]}>
        <Text
          selectable
          variant="bodyLarge"
          color={isOwn && stored ? 'onSolid' : 'default'}
        >
          {row.text}
        </Text>
      </View>
      <MessageStatus row={row} isTeam={isTeam} />
    </View>
  );
}, arePropsEqual);

const useStyles = createStyles((colors) => ({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  firstRow: { paddingTop: spacing.sm },
  ownRow: { alignItems: 'flex-end' },
  date: { alignSelf: 'center', paddingBottom: spacing.sm },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  ownBubble: {
    borderColor: colors.tones.primary.solid,
    backgroundColor: colors.tones.primary.solid,
  },
  unsentBubble: {
    borderColor: colors.tones.primary.text,
    backgroundColor: colors.tones.primary.tint,
  },
}));
