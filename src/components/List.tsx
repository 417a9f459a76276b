import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import {
  buildListEntries,
  type ListEntry,
  type ListSection,
} from './listEntries';
import { ListGroupItem } from './ListGroup';
import { ContentBottomPaddingContext } from './Screen';
import { SectionHeader } from './Section';
import { EmptyState, type EmptyStateProps } from './states/EmptyState';
import {
  MissingDataState,
  type QueryState,
  type RequestError,
} from './states/QueryView';
import { SkeletonList } from './states/Skeleton';
import { useRefreshControl } from './useRefreshControl';

/** The part of a usePagedList result that a List needs. */
interface PagedQueryState {
  isLoading: boolean;
  error?: RequestError;
  refresh: () => unknown;
  isLoadingMore: boolean;
  loadMore: () => unknown;
}

type ListVariant = 'grouped' | 'cards';

interface ListProps<Item> {
  /** Omitted for items that no query provides. The list then has no pull to refresh. */
  query?: QueryState<unknown> | PagedQueryState;
  /** Undefined until there is data. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  empty: EmptyStateProps;
  /** `grouped` draws each section's ListRows as one card. `cards` only spaces the items. */
  variant?: ListVariant | ((item: Item) => ListVariant);
  getSection?: (item: Item) => ListSection;
  /** Content that scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The default is rows or cards, by `variant`. */
  skeleton?: ReactNode;
}

function toPagedQuery(
  query: ListProps<unknown>['query'],
  hasItems: boolean,
): Partial<PagedQueryState> {
  if (query === undefined) return {};
  if ('loadMore' in query) return query;
  const error = hasItems || query.isFetching ? undefined : query.error;
  return {
    isLoading: !hasItems && !error,
    error,
    refresh: query.refetch,
  };
}

/** A virtualized list with its loading, empty, error and offline states. Use it in a `fill` Screen. */
export function List<Item>({
  query,
  items,
  renderItem,
  getKey,
  empty,
  variant = 'grouped',
  getSection,
  header,
  footer,
  skeleton = <SkeletonList variant={variant === 'cards' ? 'cards' : 'rows'} />,
}: ListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useContext(ContentBottomPaddingContext);
  const { isLoading, error, refresh, isLoadingMore, loadMore } = toPagedQuery(
    query,
    items !== undefined,
  );
  const refreshControl = useRefreshControl(refresh);
  const getVariant = (item: Item) =>
    typeof variant === 'function' ? variant(item) : variant;

  const renderEntry = ({
    item: entry,
    index,
  }: ListRenderItemInfo<ListEntry<Item>>) => {
    if (entry.type === 'section') {
      const { title, detail, action } = entry.section;
      return (
        <View style={[styles.section, index > 0 && styles.laterSection]}>
          <SectionHeader
            title={title}
            detail={detail}
            action={action}
            variant={entry.section.variant}
          />
        </View>
      );
    }
    const content = renderItem(entry.item, entry.index);
    if (getVariant(entry.item) === 'cards')
      return <View style={!entry.isLast && styles.card}>{content}</View>;
    return (
      <ListGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
        {content}
      </ListGroupItem>
    );
  };

  return (
    <FlashList
      data={buildListEntries(items ?? [], getKey, getSection)}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) =>
        entry.type === 'item' ? getVariant(entry.item) : entry.type
      }
      // By default FlashList would keep a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={loadMore}
      contentContainerStyle={{
        // Centres the empty and error states.
        flexGrow: items?.length ? 0 : 1,
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.gutter,
        paddingBottom,
      }}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={
        refresh && (isLoading || error) ? (
          <MissingDataState
            error={error}
            onRetry={refresh}
            skeleton={skeleton}
          />
        ) : (
          <EmptyState {...empty} />
        )
      }
      ListFooterComponent={
        <View style={Boolean(isLoadingMore || footer) && styles.footer}>
          {isLoadingMore && (
            <ActivityIndicator
              aria-label={t('states.loading')}
              color={colors.textSecondary}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  section: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  laterSection: { paddingTop: spacing.xl },
  card: { paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});
