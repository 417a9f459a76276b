import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  api,
  useMarkNoShowMutation,
  type Timesheet,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

interface NoShowSheetProps {
  shift: Pick<Timesheet, 'shiftId' | 'userName' | 'eventName'>;
  onClose: () => void;
}

export function NoShowSheet({ shift, onClose }: NoShowSheetProps) {
  const { t } = useTranslation('timesheets');
  const dispatch = useAppDispatch();
  const { shiftId, userName: name, eventName } = shift;
  const [markNoShow] = useMarkNoShowMutation();
  const mark = useWrite(() => markNoShow({ shiftId }).unwrap(), {
    successMessage: t('noShow.marked', { name }),
    onSuccess() {
      dispatch(api.util.invalidateTags(['Timesheets']));
      onClose();
    },
  });
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={t('noShow.confirmTitle', { name })}
      message={t('noShow.confirmMessage', { eventName })}
      confirmLabel={t('noShow.mark')}
      isDestructive
      requiresConnection
      isLoading={mark.isPending}
      onConfirm={mark.run}
    />
  );
}
