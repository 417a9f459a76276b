import { useEffect, useState } from 'react';

export const LEAVING_DURATION_MS = 240;

/**
 * Returns the previous `data` for LEAVING_DURATION_MS after a row has left it.
 * A recycling list cannot use exiting animations, since scrolling would also
 * trigger them. `data` must keep its identity while it is unchanged.
 */
export function useLeavingRows<Data>(
  data: Data,
  getRows: (data: Data) => readonly { id: string }[],
) {
  const [shownData, setShownData] = useState(data);
  const currentIds = new Set(getRows(data).map(({ id }) => id));
  const isLeaving = (id: string) => !currentIds.has(id);
  const hasLeavingRows = getRows(shownData).some(({ id }) => isLeaving(id));
  if (!hasLeavingRows && shownData !== data) setShownData(data);

  useEffect(() => {
    if (!hasLeavingRows) return;
    const timer = setTimeout(() => setShownData(data), LEAVING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [data, hasLeavingRows]);

  return { shownData, isLeaving };
}
