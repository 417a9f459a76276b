import { addTagTypes, api } from '@/services/api/generated';
import type { DataChangedFrame } from '@/services/socket/frames';

import type { AppStore } from './createStore';

export const INVALIDATION_INTERVAL_MS = 2_000;

type Tag = (typeof addTagTypes)[number];
type Row = { id?: unknown; items?: Row[] };

/** A newer server may name tags that this version of the app lacks. */
function filterKnownTags(tags: readonly string[]): Tag[] {
  return addTagTypes.filter((tag) => tags.includes(tag));
}

export function invalidateTags(tags: readonly string[] = addTagTypes) {
  return api.util.invalidateTags(filterKnownTags(tags));
}

/** Returns false when a query with this tag lacks the row, which may now belong in it. */
function patchRow(store: AppStore, tag: Tag, id: string, row: object): boolean {
  const queries = api.util.selectInvalidatedBy(store.getState(), [tag]);
  let patchedCount = 0;
  for (const { endpointName, originalArgs } of queries) {
    const patchData = (data: Row | null) => {
      const cachedRow = [data, ...(data?.items ?? [])].find(
        (candidate) => candidate?.id === id,
      );
      if (cachedRow) {
        Object.assign(cachedRow, row);
        patchedCount += 1;
      }
    };
    // The endpoint is known only at runtime, so its types cannot be checked.
    store.dispatch(
      api.util.updateQueryData(
        endpointName as never,
        originalArgs as never,
        patchData as never,
      ),
    );
  }
  return patchedCount === queries.length;
}

/** Applies `data.changed` frames. Each tag is invalidated at most once per interval. */
export function createDataChangeHandler(store: AppStore) {
  const timersByTag = new Map<Tag, ReturnType<typeof setTimeout>>();
  const deferredTags = new Set<Tag>();

  function invalidateThrottled(tag: Tag): void {
    if (timersByTag.has(tag)) {
      deferredTags.add(tag);
      return;
    }
    store.dispatch(invalidateTags([tag]));
    const timer = setTimeout(() => {
      timersByTag.delete(tag);
      if (deferredTags.delete(tag)) {
        invalidateThrottled(tag);
      }
    }, INVALIDATION_INTERVAL_MS);
    timersByTag.set(tag, timer);
  }

  return {
    handleChange({ tags, id, row }: DataChangedFrame): void {
      for (const tag of filterKnownTags(tags)) {
        const isPatched = id && row ? patchRow(store, tag, id, row) : false;
        if (!isPatched) {
          invalidateThrottled(tag);
        }
      }
    },
    stop(): void {
      timersByTag.forEach((timer) => clearTimeout(timer));
      timersByTag.clear();
      deferredTags.clear();
    },
  };
}
