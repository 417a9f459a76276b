import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components';
import { formatDateRange, formatHours, joinDetails } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';
import type { PaySummary } from '@/services/api/generated';

import { buildChartBars } from '../chartBars';
import { PayChart } from './PayChart';
import { PaymentBadge } from './PaymentBadge';
import { TotalCard } from './TotalCard';

/** Leads with the unpaid earnings or, when there are none, with the last payment. */
export function EarningsCard({ summary }: { summary: PaySummary }) {
  const { t } = useTranslation('payroll');
  const { awaitingApprovalCount: count, unpaidLines } = summary;
  const hasUnpaidLines = unpaidLines.length > 0;
  const [lastPeriod] = summary.recentPeriods;
  const awaitingText =
    count > 0 &&
    t(hasUnpaidLines ? 'pay.moreAwaiting' : 'pay.awaiting', { count });
  const bars = buildChartBars(summary);
  const chart = bars.length > 1 && <PayChart bars={bars} />;

  if (lastPeriod && !hasUnpaidLines) {
    return (
      <TotalCard
        label={t('pay.lastPayment')}
        amountCents={lastPeriod.grossCents}
        currency={lastPeriod.currency}
        detail={joinDetails(
          formatDateRange(lastPeriod.from, lastPeriod.to),
          awaitingText,
        )}
        accessory={<PaymentBadge paidAt={lastPeriod.paidAt} />}
      >
        {chart}
      </TotalCard>
    );
  }
  return (
    <TotalCard
      label={t('unpaid.title')}
      amountCents={summary.unpaidCents}
      currency={summary.currency}
      detail={joinDetails(formatHours(summary.unpaidHours), awaitingText)}
      accessory={
        hasUnpaidLines && (
          <Button
            variant="text"
            size="small"
            label={t('pay.details')}
            accessibilityLabel={t('pay.detailsLabel')}
            onPress={() => openScreen('UnpaidEarnings')}
            style={styles.details}
          />
        )
      }
    >
      {chart}
    </TotalCard>
  );
}

const styles = StyleSheet.create({
  // The touch target extends past the label without making its line taller.
  details: { marginVertical: -14 },
});
