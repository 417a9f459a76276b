import type { ReactNode } from 'react';

import { Card, Row, Stack, Text } from '@/components';
import { formatMoney } from '@/formatting';

interface TotalCardProps {
  label: string;
  amountCents: number;
  currency: string;
  detail: string;
  /** A Badge or a text Button beside the label. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function TotalCard({
  label,
  amountCents,
  currency,
  detail,
  accessory,
  children,
}: TotalCardProps) {
  return (
    <Card>
      <Stack gap="none">
        <Row gap="sm" justify="space-between" canWrap>
          <Text variant="overline" color="secondary">
            {label}
          </Text>
          {accessory}
        </Row>
        <Text variant="figure" isTabular maxFontSizeMultiplier={1.3}>
          {formatMoney(amountCents, currency)}
        </Text>
        <Text color="secondary">{detail}</Text>
      </Stack>
      {children}
    </Card>
  );
}
