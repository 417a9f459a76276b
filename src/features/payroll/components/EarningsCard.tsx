import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components';
import { formatHours, joinDetails } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';
import type { PaySummary } from '@/services/api/generated';

import { buildChartBars } from '../chartBars';
import { PayChart } from './PayChart';
import { TotalCard } from './TotalCard';

export function EarningsCard({ summary }: { summary: PaySummary }) {
  const { t } = useTranslation('payroll');
  const { awaitingApprovalCount: count, unpaidLines } = summary;
  const hasUnpaidLines = unpaidLines.length > 0;
  return (
    <TotalCard
      label={t('unpaid.title')}
      amountCents={summary.unpaidCents}
      currency={summary.currency}
      detail={joinDetails(
        formatHours(summary.unpaidHours),
        count > 0 &&
          t(hasUnpaidLines ? 'pay.moreAwaiting' : 'pay.awaiting', { count }),
      )}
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
      {summary.recentPeriods.length > 0 && (
        <PayChart bars={buildChartBars(summary)} />
      )}
    </TotalCard>
  );
}

const styles = StyleSheet.create({
  // The touch target extends past the label without making its line taller.
  details: { marginVertical: -14 },
});
