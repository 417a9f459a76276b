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

export function ItemSummary({ item, children }: ItemSummaryProps) {
  const tone = getItemBadge(item)?.tone ?? 'primary';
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
      {item.status && (
        <Row gap="sm" canWrap>
          <Badge {...getStateBadge(item.status)} />
          {isCertification(item) && (
            <Badge {...getStateBadge(item.reviewStatus)} />
          )}
        </Row>
      )}
      <Divider />
      {children}
    </Card>
  );
}
