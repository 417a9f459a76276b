import { useMemo } from 'react';

import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { api } from '@/services/api/generated';

import { mergeQueueRows, type QueueRow } from '../queueRows';

const NO_ROWS: QueueRow[] = [];

/** The review queue as one paged list. It has no rows until both of its sources have loaded. */
export function useQueueRows(eventId: string | undefined) {
  const refresh = useRefreshAll();
  const submitted = usePagedList(api.endpoints.listTimesheetQueue, { eventId });
  const missing = usePagedList(api.endpoints.listMissingTimesheets, {
    eventId,
  });
  const isLoading = submitted.isLoading || missing.isLoading;
  const error = submitted.error ?? missing.error;

  const { rows, nextPageSource } = useMemo(
    () =>
      mergeQueueRows(
        { items: submitted.items, hasMore: submitted.hasMore },
        { items: missing.items, hasMore: missing.hasMore },
      ),
    [submitted.items, submitted.hasMore, missing.items, missing.hasMore],
  );
  const { loadMore, isLoadingMore } =
    nextPageSource === 'missing' ? missing : submitted;

  return {
    rows: isLoading || error ? NO_ROWS : rows,
    query: { isLoading, error, refresh, loadMore, isLoadingMore },
  };
}
