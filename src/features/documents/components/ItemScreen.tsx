import type { ReactNode } from 'react';

import {
  getVisibleData,
  QueryView,
  Screen,
  SkeletonAttachment,
  StackHeader,
  type QueryState,
} from '@/components';
import type { PickedFile } from '@/device';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';

import type { Item } from '../items';
import { OwnerMenu, ReplaceButton } from './OwnerActions';

interface ItemScreenProps<Data> {
  title: string;
  subtitle?: string;
  query: QueryState<Data>;
  /** `file` replaces the item's current file. */
  onEdit: (file?: PickedFile) => void;
  onDelete: () => Promise<unknown>;
  /** Shown to a user who cannot edit the item. */
  footer?: ReactNode;
  children: (item: Data) => ReactNode;
}

/** The screen of a certification or document, which its owner can edit, replace or delete. */
export function ItemScreen<Data extends Item>({
  title,
  subtitle,
  query,
  onEdit,
  onDelete,
  footer,
  children,
}: ItemScreenProps<Data>) {
  const item = getVisibleData(query);
  const isOwn = useCurrentUser().id === item?.userId;
  const canEdit = useHasPermission('documents.upload') && isOwn;

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={subtitle}
          actions={
            canEdit && (
              <OwnerMenu
                item={item}
                onEdit={() => onEdit()}
                onDelete={onDelete}
              />
            )
          }
        />
      }
      footer={canEdit ? <ReplaceButton onPickFile={onEdit} /> : footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonAttachment />}>
        {children}
      </QueryView>
    </Screen>
  );
}
