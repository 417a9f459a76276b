import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { formatDate, type IsoDate } from '@/formatting';

export function PaymentBadge({ paidAt }: { paidAt: IsoDate | null }) {
  const { t } = useTranslation('payroll');
  if (!paidAt) return <Badge tone="warning" label={t('notPaid')} />;
  return (
    <Badge
      tone="success"
      icon="check"
      label={t('paidBadge', { date: formatDate(paidAt, 'short') })}
    />
  );
}
