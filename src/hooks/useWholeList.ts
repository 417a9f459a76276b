import { useEffect, useEffectEvent } from 'react';

export const MAX_PAGE_SIZE = 200;

interface PagedList {
  items: readonly object[];
  loadMore(): void;
}

/** Loads every page of a usePagedList result, for the options of a select. */
export function useWholeList<List extends PagedList>(list: List): List {
  const loadMore = useEffectEvent(() => list.loadMore());
  useEffect(() => loadMore(), [list.items.length]);
  return list;
}
