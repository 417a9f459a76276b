import { useTranslation } from 'react-i18next';

import {
  Button,
  getVisibleData,
  IconButton,
  QueryView,
  Screen,
  SkeletonSummary,
  StackHeader,
  Text,
} from '@/components';
import { formatDateRange, formatHours, joinDetails } from '@/formatting';
import { useDownload } from '@/hooks/useDownload';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import { useGetPayPeriodQuery, type PayPeriod } from '@/services/api/generated';

import { PayLines } from './components/PayLines';
import { PaymentBadge } from './components/PaymentBadge';
import { TotalCard } from './components/TotalCard';

function buildPayslipDownload({ id, from, to }: PayPeriod) {
  return {
    path: `/pay-periods/${id}/payslip`,
    fileName: `payslip-${from}-to-${to}.pdf`,
    mimeType: 'application/pdf',
  };
}

export function PayPeriodScreen({ route }: ScreenProps<'PayPeriod'>) {
  const { t } = useTranslation('payroll');
  const user = useCurrentUser();
  const query = useGetPayPeriodQuery(route.params);
  const period = getVisibleData(query);
  const { openFile, shareFile } = useDownload();
  const openPayslip = useWrite(openFile);
  const sharePayslip = useWrite(shareFile);

  return (
    <Screen
      header={
        <StackHeader
          title={
            period ? formatDateRange(period.from, period.to) : t('period.title')
          }
          subtitle={joinDetails(
            period?.userId !== user.id && period?.userName,
            t('beforeTax'),
          )}
          actions={
            period && (
              <IconButton
                icon="share"
                label={t('period.sharePayslip')}
                isDisabled={sharePayslip.isPending}
                requiresConnection
                onPress={() => sharePayslip.run(buildPayslipDownload(period))}
              />
            )
          }
        />
      }
      footer={
        period && (
          <Button
            icon="file-text"
            label={t('period.openPayslip')}
            isLoading={openPayslip.isPending}
            requiresConnection
            onPress={() => openPayslip.run(buildPayslipDownload(period))}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonSummary />}>
        {({ grossCents, currency, hours, payrollId, paidAt, lines }) => (
          <>
            <TotalCard
              label={t('grossPay')}
              amountCents={grossCents}
              currency={currency}
              detail={joinDetails(
                formatHours(hours),
                payrollId && t('payrollId', { payrollId }),
              )}
              accessory={<PaymentBadge paidAt={paidAt} />}
            />
            <PayLines lines={lines} currency={currency} />
            <Text variant="detail" color="secondary">
              {t('period.taxNote')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
