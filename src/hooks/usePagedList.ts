import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { ApiError } from '@/services/api/apiError';
import type { RootState } from '@/store/createStore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface Page {
  items: object[];
  nextCursor?: string | null;
}

/** `undefined` is the first page's cursor. */
type Cursor = string | undefined;
type Subscription = PromiseLike<unknown> & { unsubscribe(): void };

/** The part of a generated query endpoint that paging uses. */
interface PagedEndpoint<Args, Data> {
  Types: { QueryArg: Args; ResultType: Data };
  select(args: NoInfer<Args>): (state: RootState) => {
    data?: NoInfer<Data>;
    error?: unknown;
    isError: boolean;
  };
  initiate(
    args: NoInfer<Args>,
    options?: { subscribe: boolean; forceRefetch: boolean },
  ): ThunkAction<Subscription, RootState, unknown, UnknownAction>;
}

/** Follows `nextCursor` through the cache, up to the first page without data. */
function selectPages<Args, Data extends Page>(
  state: RootState,
  endpoint: PagedEndpoint<Args, Data>,
  args: Args,
  pageCount: number,
) {
  const pages: Data[] = [];
  let cursor: Cursor;
  while (pages.length < pageCount) {
    const { data, error, isError } = endpoint.select({ ...args, cursor })(
      state,
    );
    if (data === undefined) {
      return { pages, isPending: !isError, error: isError ? error : undefined };
    }
    pages.push(data);
    if (!data.nextCursor) {
      break;
    }
    cursor = data.nextCursor;
  }
  return { pages, isPending: false, error: undefined };
}

/** While pages are refetched, a row can be in two of them. */
function mergeItems<Data extends Page>(pages: Data[]): Data['items'] {
  const itemsById = new Map<unknown, object>();
  for (const item of pages.flatMap((page) => page.items)) {
    const id = 'id' in item ? item.id : item;
    itemsById.set(id, itemsById.get(id) ?? item);
  }
  return [...itemsById.values()];
}

/** Subscribes to each cursor's query once, since a new subscription refetches. */
function usePageSubscriptions<Args, Data>(
  endpoint: PagedEndpoint<Args, Data>,
  args: Args,
  cursors: Cursor[],
): void {
  const dispatch = useAppDispatch();
  const [subscriptions] = useState(() => new Map<Cursor, Subscription>());

  useEffect(
    () => () => {
      subscriptions.forEach((subscription) => subscription.unsubscribe());
      subscriptions.clear();
    },
    [args, endpoint, subscriptions],
  );

  useEffect(() => {
    for (const [cursor, subscription] of subscriptions) {
      if (!cursors.includes(cursor)) {
        subscription.unsubscribe();
        subscriptions.delete(cursor);
      }
    }
    for (const cursor of cursors.filter((each) => !subscriptions.has(each))) {
      const subscription = dispatch(endpoint.initiate({ ...args, cursor }));
      subscriptions.set(cursor, subscription);
    }
  }, [args, cursors, dispatch, endpoint, subscriptions]);
}

/**
 * Reads a cursor-paged list. Each page is an ordinary cached query, so all
 * loaded pages are refetched on invalidation and are available offline.
 */
export function usePagedList<Args, Data extends Page>(
  endpoint: PagedEndpoint<Args, Data>,
  queryArgs: NoInfer<Args>,
  { skip = false } = {},
) {
  const dispatch = useAppDispatch();
  const argsKey = JSON.stringify(queryArgs);
  const args = useMemo(() => JSON.parse(argsKey) as Args, [argsKey]);
  const [paging, setPaging] = useState({ args, pageCount: 1 });
  const requestedPageCount = paging.args === args ? paging.pageCount : 1;
  const pageCount = skip ? 0 : requestedPageCount;

  const { pages, isPending, error } = useAppSelector(
    (state) => selectPages(state, endpoint, args, pageCount),
    (first, second) =>
      shallowEqual(first.pages, second.pages) &&
      first.isPending === second.isPending &&
      first.error === second.error,
  );
  const cursors = useMemo(
    () =>
      [undefined, ...pages.flatMap((page) => page.nextCursor ?? [])].slice(
        0,
        pageCount,
      ),
    [pageCount, pages],
  );
  usePageSubscriptions(endpoint, args, cursors);

  // A refetch can move a page's cursor. The earlier rows stay until that page
  // arrives, so that the list does not shrink under the user's finger.
  const [settled, setSettled] = useState({ args, pages });
  if (
    !isPending &&
    !(settled.args === args && shallowEqual(settled.pages, pages))
  ) {
    setSettled({ args, pages });
  }
  const shownPages = isPending && settled.args === args ? settled.pages : pages;
  const items = useMemo(() => mergeItems(shownPages), [shownPages]);

  const [isRefreshing, setIsRefreshing] = useState(false);
  const fetchPage = (cursor: Cursor) =>
    dispatch(
      endpoint.initiate(
        { ...args, cursor },
        { subscribe: false, forceRefetch: true },
      ),
    );

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(cursors.map(fetchPage));
    setIsRefreshing(false);
  }

  const nextCursor = pages.at(-1)?.nextCursor;

  function loadMore(): void {
    if (!nextCursor || isPending) {
      return;
    }
    if (error) {
      void fetchPage(nextCursor);
    } else {
      setPaging({ args, pageCount: pages.length + 1 });
    }
  }

  const firstPage = shownPages[0];
  return {
    items,
    firstPage,
    isLoading: isPending && !firstPage,
    /** Set only when there is nothing to show. */
    error: firstPage ? undefined : (error as ApiError | undefined),
    isRefreshing,
    refresh,
    hasMore: Boolean(nextCursor),
    isLoadingMore: isPending && Boolean(firstPage),
    loadMore,
  };
}
