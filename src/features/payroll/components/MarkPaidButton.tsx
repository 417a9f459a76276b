import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, DateField } from '@/components';
import { formatMoney } from '@/formatting';
import { useAgencyDate } from '@/hooks/useAgencyDate';
import { useWrite } from '@/hooks/useWrite';
import {
  useMarkPayRunPaidMutation,
  type PayRun,
  type PayRunPayment,
} from '@/services/api/generated';

export function MarkPaidButton({ run }: { run: PayRun }) {
  const { t } = useTranslation('payroll');
  const today = useAgencyDate();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm<PayRunPayment>({ defaultValues: { paidAt: today } });
  const [markPayRunPaid] = useMarkPayRunPaidMutation();
  const markPaid = useWrite(
    (payRunPayment: PayRunPayment) =>
      markPayRunPaid({ payRunId: run.id, payRunPayment }).unwrap(),
    {
      form,
      successMessage: t('markPaid.done'),
      onSuccess: () => setIsOpen(false),
    },
  );
  return (
    <>
      <Button
        label={t('markPaid.action')}
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('markPaid.title', {
          amount: formatMoney(run.grossCents, run.currency),
        })}
        message={t('markPaid.message', { count: run.staffCount })}
        confirmLabel={t('markPaid.confirm')}
        isLoading={markPaid.isPending}
        requiresConnection
        onConfirm={form.handleSubmit(markPaid.run)}
      >
        <DateField
          control={form.control}
          name="paidAt"
          label={t('markPaid.date')}
          maximumDate={today}
        />
      </ConfirmationSheet>
    </>
  );
}
