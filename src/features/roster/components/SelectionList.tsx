import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ChoiceRow, List, type ListSection } from '@/components';

import type { Selection } from '../hooks/useSelection';

interface SelectionListProps<Item> extends Pick<
  ComponentProps<typeof List<Item>>,
  'query' | 'items' | 'getKey' | 'empty'
> {
  selection: Selection<Item>;
  describeItem: (item: Item) => { name: string; detail: string };
}

/** People with a checkbox each. "Select all" applies to the items that are listed. */
export function SelectionList<Item>({
  selection,
  describeItem,
  ...listProps
}: SelectionListProps<Item>) {
  const { t } = useTranslation('roster');
  const { items = [] } = listProps;
  const isAllSelected = items.every(selection.isSelected);
  const section: ListSection = {
    id: 'selection',
    title: t('selection.count', { count: selection.selectedItems.length }),
    action: {
      label: t(isAllSelected ? 'selection.none' : 'selection.all'),
      onPress: () => selection.setSelected(items, !isAllSelected),
    },
  };

  const renderItem = (item: Item) => {
    const { name, detail } = describeItem(item);
    const isSelected = selection.isSelected(item);
    return (
      <ChoiceRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={detail}
        isSelected={isSelected}
        onPress={() => selection.setSelected([item], !isSelected)}
      />
    );
  };

  return (
    <List {...listProps} getSection={() => section} renderItem={renderItem} />
  );
}
