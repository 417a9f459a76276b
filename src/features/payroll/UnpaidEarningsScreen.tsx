import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryView,
  Screen,
  SkeletonSummary,
  StackHeader,
} from '@/components';
import { formatHours, joinDetails } from '@/formatting';
import { useGetPaySummaryQuery } from '@/services/api/generated';

import { PayLines } from './components/PayLines';
import { TotalCard } from './components/TotalCard';

export function UnpaidEarningsScreen() {
  const { t } = useTranslation('payroll');
  const query = useGetPaySummaryQuery();
  return (
    <Screen
      header={
        <StackHeader title={t('unpaid.title')} subtitle={t('beforeTax')} />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonSummary />}>
        {({ unpaidLines, unpaidCents, unpaidHours, currency }) =>
          unpaidLines.length === 0 ? (
            <EmptyState
              icon="check-circle"
              tone="success"
              title={t('unpaid.emptyTitle')}
              message={t('unpaid.emptyMessage')}
            />
          ) : (
            <>
              <TotalCard
                label={t('grossPay')}
                amountCents={unpaidCents}
                currency={currency}
                detail={joinDetails(
                  formatHours(unpaidHours),
                  t('unpaid.detail'),
                )}
              />
              <PayLines lines={unpaidLines} currency={currency} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
