import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Stack, Text, useIsLargeText } from '@/components';
import { formatMoney, formatNumber } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';

import { calculateAmountCents } from '../workedTime';

const UNKNOWN_FIGURE = '–';

interface FiguresCardProps {
  /** Null while the entered times are invalid. */
  hours: number | null;
  /** Null hides the pay. */
  rateCents: number | null;
  /** The server's amount. Without it, the card previews the amount of `hours`. */
  amountCents?: number | null;
}

export function FiguresCard({
  hours,
  rateCents,
  amountCents,
}: FiguresCardProps) {
  const { t } = useTranslation('timesheets');
  const { currency } = useCurrentUser();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row accessible aria-live="polite" justify="space-between" canWrap>
        <Stack gap="none" style={isLargeText && styles.fullWidth}>
          <Text variant="overline" color="secondary">
            {t('hours')}
          </Text>
          <Text variant="figure" isTabular>
            {hours === null ? UNKNOWN_FIGURE : formatNumber(hours, 2)}
          </Text>
        </Stack>
        {rateCents !== null && (
          <Stack gap="none" align={isLargeText ? 'flex-start' : 'flex-end'}>
            <Text variant="overline" color="secondary">
              {t('grossPay')}
            </Text>
            <Text variant="figure" color="success" isTabular>
              {hours === null
                ? UNKNOWN_FIGURE
                : formatMoney(
                    amountCents ?? calculateAmountCents(hours, rateCents),
                    currency,
                  )}
            </Text>
          </Stack>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
