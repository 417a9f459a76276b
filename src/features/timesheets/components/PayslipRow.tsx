import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { formatDate } from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { openScreen } from '@/navigation/navigationRef';
import type { Timesheet } from '@/services/api/generated';

/** Leads from a paid timesheet to the pay period that contains it. */
export function PayslipRow({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  const canOpenPayPeriod = useCanOpenScreen('PayPeriod');
  const { payPeriodId, paidAt } = timesheet;
  if (!canOpenPayPeriod || !payPeriodId || !paidAt) return null;
  return (
    <ListGroup>
      <ListRow
        icon="credit-card"
        tone="violet"
        title={t('payslip.open')}
        subtitle={t('payslip.paidOn', { date: formatDate(paidAt) })}
        onPress={() => openScreen('PayPeriod', { payPeriodId })}
      />
    </ListGroup>
  );
}
