import { useTranslation } from 'react-i18next';

import {
  List,
  QueryView,
  Screen,
  Skeleton,
  SkeletonFigure,
  StackHeader,
} from '@/components';
import { formatHours } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import type { ScreenProps } from '@/navigation/routes';
import { api, useGetPaySummaryQuery } from '@/services/api/generated';

import { EarningsCard } from './components/EarningsCard';
import { PayTotalsRow } from './components/PayTotalsRow';

export function PayScreen({ navigation }: ScreenProps<'Pay'>) {
  const { t } = useTranslation('payroll');
  const summaryQuery = useGetPaySummaryQuery();
  const periods = usePagedList(api.endpoints.listPayPeriods, {});
  const refresh = useRefreshAll();

  return (
    <Screen
      layout="fill"
      header={<StackHeader title={t('pay.title')} subtitle={t('beforeTax')} />}
    >
      <List
        query={{ ...periods, refresh }}
        items={periods.items}
        header={
          !periods.error && (
            <QueryView
              query={summaryQuery}
              skeleton={
                <SkeletonFigure>
                  <Skeleton height={120} />
                </SkeletonFigure>
              }
              isCompact
            >
              {(summary) => <EarningsCard summary={summary} />}
            </QueryView>
          )
        }
        getKey={(period) => period.id}
        getSection={() => ({ title: t('pay.periods') })}
        renderItem={(period) => (
          <PayTotalsRow
            totals={period}
            detail={formatHours(period.hours)}
            onPress={() =>
              navigation.navigate('PayPeriod', { payPeriodId: period.id })
            }
          />
        )}
        empty={{
          icon: 'credit-card',
          title: t('pay.emptyTitle'),
          message: t('pay.emptyMessage'),
        }}
      />
    </Screen>
  );
}
