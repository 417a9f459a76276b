import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  ButtonRow,
  getVisibleData,
  List,
  ListRow,
  QueryView,
  Screen,
  SkeletonSummary,
  StackHeader,
} from '@/components';
import {
  formatDateRange,
  formatHours,
  formatMoney,
  joinDetails,
} from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { openScreen } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/routes';
import {
  api,
  useGetPayRunQuery,
  type PayPeriodTotals,
  type PayRun,
} from '@/services/api/generated';

import { DeleteRunButton } from './components/DeleteRunButton';
import { ExportButton } from './components/ExportButton';
import { MarkPaidButton } from './components/MarkPaidButton';
import { PaymentBadge } from './components/PaymentBadge';
import { TotalCard } from './components/TotalCard';

function PersonRow({ period }: { period: PayPeriodTotals }) {
  const { t } = useTranslation('payroll');
  return (
    <ListRow
      leading={<Avatar name={period.userName} />}
      title={period.userName}
      subtitle={joinDetails(
        formatHours(period.hours),
        period.payrollId
          ? t('run.payrollId', { payrollId: period.payrollId })
          : t('run.noPayrollId'),
      )}
      value={formatMoney(period.grossCents, period.currency)}
      onPress={() => openScreen('PayPeriod', { payPeriodId: period.id })}
    />
  );
}

function RunDetails({ run }: { run: PayRun }) {
  const { t } = useTranslation('payroll');
  const refresh = useRefreshAll();
  const periods = usePagedList(api.endpoints.listPayRunPeriods, {
    payRunId: run.id,
  });
  return (
    <List
      query={{ ...periods, refresh }}
      items={periods.items}
      header={
        <>
          <TotalCard
            label={t('grossPay')}
            amountCents={run.grossCents}
            currency={run.currency}
            detail={joinDetails(
              formatHours(run.hours),
              t('run.lineCount', { count: run.lineCount }),
            )}
            accessory={<PaymentBadge paidAt={run.paidAt} />}
          />
          {!run.paidAt && <Banner message={t('run.nextStep')} />}
        </>
      }
      getKey={(period) => period.id}
      getSection={() => ({ title: t('people', { count: run.staffCount }) })}
      renderItem={(period) => <PersonRow period={period} />}
      empty={{ icon: 'users', title: t('run.emptyTitle') }}
    />
  );
}

export function PayRunScreen({ route }: ScreenProps<'PayRun'>) {
  const { t } = useTranslation('payroll');
  const query = useGetPayRunQuery(route.params);
  const run = getVisibleData(query);
  return (
    <Screen
      layout={run ? 'fill' : 'scroll'}
      header={
        <StackHeader
          title={run ? formatDateRange(run.from, run.to) : t('run.title')}
          subtitle={joinDetails(run && t('run.title'), t('beforeTax'))}
          actions={
            run?.paidAt === null && <DeleteRunButton payRunId={run.id} />
          }
        />
      }
      footer={
        run && (
          <ButtonRow>
            <ExportButton run={run} />
            {!run.paidAt && <MarkPaidButton run={run} />}
          </ButtonRow>
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonSummary />}>
        {(data) => <RunDetails run={data} />}
      </QueryView>
    </Screen>
  );
}
