import type { SectionHeaderProps } from './Section';

/** Consecutive items with the same id (by default, the same title) share a section. */
export type ListSection = SectionHeaderProps & { id?: string };

export type ListEntry<Item> =
  | { type: 'section'; key: string; section: ListSection }
  | {
      type: 'item';
      key: string;
      item: Item;
      index: number;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens items and their section headings into the entries of a virtualized list. */
export function buildListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSection?: (item: Item) => ListSection,
): ListEntry<Item>[] {
  const sections = items.map((item) => getSection?.(item));
  const sectionIds = sections.map((section) => section?.id ?? section?.title);

  return items.flatMap((item, index): ListEntry<Item>[] => {
    const key = getKey(item);
    const section = sections[index];
    const isFirst = index === 0 || sectionIds[index] !== sectionIds[index - 1];
    const isLast =
      index === items.length - 1 || sectionIds[index] !== sectionIds[index + 1];
    const entry: ListEntry<Item> = {
      type: 'item',
      key,
      item,
      index,
      isFirst,
      isLast,
    };
    return section && isFirst
      ? [{ type: 'section', key: `section-${key}`, section }, entry]
      : [entry];
  });
}
