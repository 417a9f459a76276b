import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import {
  api,
  useClearNoShowMutation,
  type TimesheetDetail,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

import { ClockInBlockBanner } from './ClockInBlockBanner';

function NoShowBanner({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation('timesheets');
  const dispatch = useAppDispatch();
  const canUndo = useHasPermission('attendance.confirm') && timesheet.canReview;
  const [clearNoShow] = useClearNoShowMutation();
  const undo = useWrite(
    () => clearNoShow({ shiftId: timesheet.shiftId }).unwrap(),
    {
      successMessage: t('noShow.undone'),
      onSuccess: () => dispatch(api.util.invalidateTags(['Timesheets'])),
    },
  );
  return (
    <Banner
      tone="warning"
      icon="user-x"
      title={t('noShow.title')}
      message={t('noShow.message')}
      action={
        canUndo
          ? {
              label: t('noShow.undo'),
              onPress: undo.run,
              isLoading: undo.isPending,
              requiresConnection: true,
            }
          : undefined
      }
    />
  );
}

/** The most important thing that stands between the timesheet and its approval. */
export function StatusBanner({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation('timesheets');
  const isOwner = timesheet.userId === useCurrentUser().id;
  const { status, flags, clockInBlock } = timesheet;

  if (timesheet.isNoShow) return <NoShowBanner timesheet={timesheet} />;
  if (status === 'rejected') {
    return (
      <Banner
        tone="danger"
        title={t(isOwner ? 'rejection.ownerTitle' : 'rejection.reviewerTitle')}
        message={timesheet.rejectReason}
      />
    );
  }
  if (clockInBlock && timesheet.canReview)
    return <ClockInBlockBanner timesheet={timesheet} />;
  if (clockInBlock) {
    return (
      <Banner
        tone="warning"
        title={t(`clockInBlock.${clockInBlock}.title`)}
        message={t(`clockInBlock.${clockInBlock}.ownerMessage`)}
      />
    );
  }
  if (
    isOwner &&
    status === 'draft' &&
    flags.includes('auto_closed') &&
    !flags.includes('corrected')
  ) {
    return (
      <Banner
        tone="warning"
        title={t('autoClosed.title')}
        message={t('autoClosed.message')}
      />
    );
  }
  return null;
}
