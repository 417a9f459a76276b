import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ReasonSheet } from '@/components';
import { formatHours, getFirstName } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';
import {
  useApproveTimesheetMutation,
  useRejectTimesheetMutation,
  type Timesheet,
} from '@/services/api/generated';

import { useTimesheetWrite } from '../hooks/useTimesheetWrite';

interface ReviewActionsProps {
  timesheet: Timesheet;
  onReviewed?: () => void;
}

/** Reject, Adjust and Approve, for a submitted timesheet. */
export function ReviewActions({ timesheet, onReviewed }: ReviewActionsProps) {
  const { t } = useTranslation('timesheets');
  const { id: timesheetId, version, userName: name } = timesheet;
  const [isRejectOpen, setIsRejectOpen] = useState(false);
  const [reviewedVersion, setReviewedVersion] = useState<number | null>(null);
  const [approveTimesheet] = useApproveTimesheetMutation();
  const [rejectTimesheet] = useRejectTimesheetMutation();

  function finishReview(): void {
    setIsRejectOpen(false);
    setReviewedVersion(version);
    onReviewed?.();
  }

  const approve = useTimesheetWrite(
    () =>
      approveTimesheet({ timesheetId, timesheetVersion: { version } }).unwrap(),
    {
      successMessage: ({ hours }) =>
        t('review.approved', { name, hours: formatHours(hours) }),
      onSuccess: finishReview,
    },
  );
  const reject = useTimesheetWrite(
    (reason: string) =>
      rejectTimesheet({
        timesheetId,
        timesheetRejection: { reason, version },
      }).unwrap(),
    { successMessage: t('review.rejected', { name }), onSuccess: finishReview },
  );
  // A reviewed row stays in the queue until the refetch removes it.
  const isLocked = approve.isPending || reviewedVersion === version;

  return (
    <>
      <ButtonRow>
        <Button
          label={t('review.reject')}
          variant="secondary"
          size="small"
          requiresConnection
          isDisabled={isLocked}
          onPress={() => setIsRejectOpen(true)}
        />
        <Button
          label={t('review.adjust')}
          variant="secondary"
          size="small"
          requiresConnection
          isDisabled={isLocked}
          onPress={() => openScreen('AdjustTimesheet', { timesheetId })}
        />
        <Button
          label={t('review.approve')}
          size="small"
          requiresConnection
          isDisabled={isLocked || timesheet.clockInBlock !== null}
          isLoading={approve.isPending}
          onPress={approve.run}
        />
      </ButtonRow>
      <ReasonSheet
        isOpen={isRejectOpen}
        onClose={() => setIsRejectOpen(false)}
        title={t('review.rejectTitle')}
        message={t('review.rejectMessage', { name: getFirstName(name) })}
        suggestions={Object.values(
          t('review.rejectReasons', { returnObjects: true }),
        )}
        confirmLabel={t('review.rejectConfirm')}
        isDestructive
        isLoading={reject.isPending}
        onSubmit={reject.run}
      />
    </>
  );
}
