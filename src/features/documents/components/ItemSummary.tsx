import type { ReactNode } from 'react';

import { Badge, Card, Divider, IconTile, Row, Stack, Text } from '@/components';

import {
  describeExpiry,
  getItemBadge,
  getItemIcon,
  getItemTitle,
  getStateBadge,
  isCertification,
  type Item,
} from '../items';

interface ItemSummaryProps {
  item: Item;
  /** KeyValueRows. */
  children: ReactNode;
}

/** "Valid" only means unexpired, which would mislead beside "In review" or "Rejected". */
function listShownStates(item: Item) {
  if (!isCertification(item)) return item.status ? [item.status] : [];
  const { status, reviewStatus } = item;
  return status === 'valid' ? [reviewStatus] : [status, reviewStatus];
}

export function ItemSummary({ item, children }: ItemSummaryProps) {
  const tone = getItemBadge(item)?.tone ?? 'primary';
  const states = listShownStates(item);
  return (
    <Card accent={tone}>
      <Row>
        <IconTile icon={getItemIcon(item)} tone={tone} size={48} />
        <Stack gap="none" isFlexible>
          <Text role="heading" variant="section">
            {getItemTitle(item)}
          </Text>
          <Text color="secondary">{describeExpiry(item)}</Text>
        </Stack>
      </Row>
      {states.length > 0 && (
        <Row gap="sm" canWrap>
          {states.map((state) => (
            <Badge key={state} {...getStateBadge(state)} />
          ))}
        </Row>
      )}
      <Divider />
      {children}
    </Card>
  );
}
