import { ListRow } from '@/components';

import {
  describeItem,
  getItemBadge,
  getItemIcon,
  getItemTitle,
  openItem,
  type Item,
} from '../items';

export function ItemRow({ item }: { item: Item }) {
  const badge = getItemBadge(item);
  return (
    <ListRow
      icon={getItemIcon(item)}
      tone={badge?.tone}
      title={getItemTitle(item)}
      subtitle={describeItem(item)}
      badge={badge}
      onPress={() => openItem(item)}
    />
  );
}
