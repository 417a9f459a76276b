import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import {
  formatDate,
  formatDateRange,
  formatMoney,
  joinDetails,
} from '@/formatting';
import type { PayRun } from '@/services/api/generated';

interface PayTotalsRowProps {
  /** A pay run, or one person's period in it. */
  totals: Pick<PayRun, 'from' | 'to' | 'grossCents' | 'currency' | 'paidAt'>;
  detail: string;
  onPress: () => void;
}

export function PayTotalsRow({ totals, detail, onPress }: PayTotalsRowProps) {
  const { t } = useTranslation('payroll');
  const { paidAt } = totals;
  return (
    <ListRow
      title={formatDateRange(totals.from, totals.to)}
      subtitle={joinDetails(
        detail,
        paidAt && t('paidOn', { date: formatDate(paidAt, 'short') }),
      )}
      value={formatMoney(totals.grossCents, totals.currency)}
      badge={paidAt ? undefined : { label: t('notPaid'), tone: 'warning' }}
      onPress={onPress}
    />
  );
}
