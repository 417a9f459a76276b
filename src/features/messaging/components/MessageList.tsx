import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';

import { toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { spacing, useTheme } from '@/theme';

import type { ChatRow } from '../chatRows';
import { MessageBubble } from './MessageBubble';

/** Within this distance of the end, the list follows new messages and the keyboard. */
const END_THRESHOLD = 120;

interface MessageListProps {
  rows: ChatRow[];
  isTeam: boolean;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
}

export function MessageList({
  rows,
  isTeam,
  isLoadingOlder,
  onLoadOlder,
}: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = toIsoDate(useNow());
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isAtEndRef = useRef(true);
  const lastRow = rows.at(-1);
  const lastOwnRowId = lastRow?.isOwn ? lastRow.id : undefined;

  useEffect(() => {
    if (lastOwnRowId) listRef.current?.scrollToEnd();
  }, [lastOwnRowId]);

  function trackPosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    isAtEndRef.current =
      contentSize.height - contentOffset.y - layoutMeasurement.height <
      END_THRESHOLD;
  }

  function keepEndVisible() {
    if (isAtEndRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.list} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => (
          <MessageBubble row={item} isTeam={isTeam} today={today} />
        )}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.2,
        }}
        onScroll={(event) => trackPosition(event.nativeEvent)}
        onStartReached={onLoadOlder}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isLoadingOlder && (
        <ActivityIndicator
          aria-label={t('states.loading')}
          color={colors.textSecondary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingBottom: spacing.sm },
  spinner: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
