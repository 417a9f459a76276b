import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { formatDate, formatDateRange, formatMoney } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';
import {
  useGetPaySummaryQuery,
  useListPayRunsQuery,
} from '@/services/api/generated';

export function PayRow() {
  const { t } = useTranslation('payroll');
  const lastPeriod = useGetPaySummaryQuery().data?.recentPeriods[0];
  return (
    <ListRow
      icon="credit-card"
      tone="warning"
      title={t('pay.title')}
      subtitle={
        lastPeriod?.paidAt
          ? t('pay.lastPaid', {
              amount: formatMoney(lastPeriod.grossCents, lastPeriod.currency),
              date: formatDate(lastPeriod.paidAt, 'short'),
            })
          : t('pay.description')
      }
      onPress={() => openScreen('Pay')}
    />
  );
}

export function PayRunsRow() {
  const { t } = useTranslation('payroll');
  const runs = useListPayRunsQuery({}).data?.items ?? [];
  const [lastRun] = runs;
  const unpaidCount = runs.filter((run) => run.paidAt === null).length;
  return (
    <ListRow
      icon="layers"
      tone="success"
      title={t('runs.title')}
      subtitle={
        lastRun
          ? t('runs.lastRun', {
              dates: formatDateRange(lastRun.from, lastRun.to),
            })
          : t('runs.description')
      }
      badge={
        unpaidCount > 0
          ? { label: t('runs.toPay', { count: unpaidCount }), tone: 'warning' }
          : undefined
      }
      onPress={() => openScreen('PayRuns')}
    />
  );
}
