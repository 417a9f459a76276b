import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useDismissMissingTimesheetMutation,
  type MissingTimesheet,
} from '@/services/api/generated';

interface DismissalSheetProps {
  shift: MissingTimesheet;
  onClose: () => void;
}

export function DismissalSheet({ shift, onClose }: DismissalSheetProps) {
  const { t } = useTranslation('approvals');
  const { shiftId, userId, userName: name } = shift;
  const [dismissMissingTimesheet] = useDismissMissingTimesheetMutation();
  const dismiss = useWrite(
    (reason: string) =>
      dismissMissingTimesheet({
        dismissal: { shiftId, userId, reason },
      }).unwrap(),
    { successMessage: t('unapplied.dismissed', { name }), onSuccess: onClose },
  );
  return (
    <ReasonSheet
      isOpen
      isDestructive
      title={t('unapplied.dismissTitle', { name })}
      message={t('unapplied.dismissMessage')}
      confirmLabel={t('unapplied.dismiss')}
      suggestions={[
        t('unapplied.suggestions.notWorked'),
        t('unapplied.suggestions.paidElsewhere'),
      ]}
      isLoading={dismiss.isPending}
      onSubmit={dismiss.run}
      onClose={onClose}
    />
  );
}
