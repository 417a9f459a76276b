import type {
  MissingTimesheet,
  QueuedTimesheet,
} from '@/services/api/generated';

export type QueueRow =
  | { group: 'needsCheck' | 'asScheduled'; id: string; item: QueuedTimesheet }
  | { group: 'missing'; id: string; item: MissingTimesheet };

interface LoadedPages<Item> {
  items: Item[];
  hasMore: boolean;
}

function toSubmittedRow(item: QueuedTimesheet): QueueRow {
  return {
    group: item.needsCheck ? 'needsCheck' : 'asScheduled',
    id: item.id,
    item,
  };
}

function toMissingRow(item: MissingTimesheet): QueueRow {
  return { group: 'missing', id: `${item.shiftId}-${item.userId}`, item };
}

/**
 * Merges two paged lists, problems first: timesheets to check, missing ones, then those as scheduled.
 * A group appears once the previous one is complete, so that a new page never inserts rows above the end.
 */
export function mergeQueueRows(
  submitted: LoadedPages<QueuedTimesheet>,
  missing: LoadedPages<MissingTimesheet>,
): { rows: QueueRow[]; nextPageSource: 'submitted' | 'missing' } {
  const submittedRows = submitted.items.map(toSubmittedRow);
  const needsCheckRows = submittedRows.filter(
    ({ group }) => group === 'needsCheck',
  );
  const asScheduledRows = submittedRows.filter(
    ({ group }) => group === 'asScheduled',
  );
  if (submitted.hasMore && asScheduledRows.length === 0) {
    return { rows: needsCheckRows, nextPageSource: 'submitted' };
  }
  const problemRows = [...needsCheckRows, ...missing.items.map(toMissingRow)];
  return missing.hasMore
    ? { rows: problemRows, nextPageSource: 'missing' }
    : {
        rows: [...problemRows, ...asScheduledRows],
        nextPageSource: 'submitted',
      };
}
