import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  KeyValueRow,
  QueryView,
  Sheet,
  showToast,
  SkeletonList,
} from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useApproveTimesheetsAsScheduledMutation,
  useGetTimesheetQueueSummaryQuery,
  type TimesheetReference,
} from '@/services/api/generated';

interface BulkApprovalSheetProps {
  /** Without it, the approval covers every event. */
  eventId: string | undefined;
  onClose: () => void;
}

export function BulkApprovalSheet({
  eventId,
  onClose,
}: BulkApprovalSheetProps) {
  const { t } = useTranslation('approvals');
  const summaryQuery = useGetTimesheetQueueSummaryQuery({ eventId });
  const [approveAsScheduled] = useApproveTimesheetsAsScheduledMutation();
  const approve = useWrite(
    (timesheets: TimesheetReference[]) =>
      approveAsScheduled({ bulkApproval: { timesheets } }).unwrap(),
    {
      onSuccess({ approvedCount, skippedCount }) {
        showToast({
          tone: skippedCount > 0 ? 'warning' : 'success',
          title: t('bulk.approved', { count: approvedCount }),
          message:
            skippedCount > 0
              ? t('bulk.skipped', { count: skippedCount })
              : undefined,
        });
        onClose();
      },
    },
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('bulk.title')}
      message={t('bulk.message')}
    >
      <QueryView
        query={summaryQuery}
        skeleton={<SkeletonList count={2} />}
        isCompact
      >
        {({ events, asScheduled }) => (
          <>
            <Card>
              {events
                .filter(({ id, asScheduledCount }) =>
                  eventId ? id === eventId : asScheduledCount > 0,
                )
                .map(({ id, name, asScheduledCount }) => (
                  <KeyValueRow
                    key={id}
                    label={name}
                    value={t('bulk.timesheetCount', {
                      count: asScheduledCount,
                    })}
                  />
                ))}
            </Card>
            <Button
              label={t('bulk.confirm', { count: asScheduled.length })}
              requiresConnection
              isDisabled={asScheduled.length === 0}
              isLoading={approve.isPending}
              onPress={() => approve.run(asScheduled)}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
