import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, DateField } from '@/components';
import type { IsoDate } from '@/formatting';
import { useAgencyDate } from '@/hooks/useAgencyDate';
import type { TrainingDueDate } from '@/services/api/generated';

interface DueDateSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  initialDate: IsoDate;
  isLoading: boolean;
  onSubmit: (values: TrainingDueDate) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function DueDateSheet({
  initialDate,
  onSubmit,
  ...sheet
}: DueDateSheetProps) {
  const { t } = useTranslation('training');
  const today = useAgencyDate();
  const { control, handleSubmit } = useForm<TrainingDueDate>({
    defaultValues: { dueDate: initialDate },
  });
  return (
    <ConfirmationSheet
      isOpen
      requiresConnection
      onConfirm={handleSubmit((values) => onSubmit(values))}
      {...sheet}
    >
      <DateField
        control={control}
        name="dueDate"
        label={t('dueDate')}
        minimumDate={today}
      />
    </ConfirmationSheet>
  );
}
