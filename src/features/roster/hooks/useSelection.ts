import { useState } from 'react';

export interface Selection<Item> {
  /** An item that has left `items` is no longer selected. */
  selectedItems: Item[];
  isSelected(item: Item): boolean;
  setSelected(items: readonly Item[], isSelected: boolean): void;
}

export function useSelection<Item>(
  items: readonly Item[],
  getId: (item: Item) => string,
): Selection<Item> {
  const [selectedIds, setSelectedIds] = useState<Record<string, boolean>>({});
  const isSelected = (item: Item) => selectedIds[getId(item)] === true;
  return {
    selectedItems: items.filter(isSelected),
    isSelected,
    setSelected: (changedItems, value) =>
      setSelectedIds((previous) => ({
        ...previous,
        ...Object.fromEntries(changedItems.map((item) => [getId(item), value])),
      })),
  };
}
