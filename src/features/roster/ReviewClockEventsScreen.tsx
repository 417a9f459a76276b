import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Screen,
  showToast,
  StackHeader,
} from '@/components';
import { joinDetails, MINUTE_MS, toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  api,
  useConfirmClockEventsMutation,
  useRejectClockEventsMutation,
  type ClockEvent,
  type ClockEventBatchResult,
} from '@/services/api/generated';

import { describeFix, describeFlags, describeTime } from './clockEventText';
import { RejectionSheet } from './components/RejectionSheet';
import { SelectionList } from './components/SelectionList';
import { useRefreshAttendance } from './hooks/useRefreshAttendance';
import { useSelection } from './hooks/useSelection';
import { listBatchReviewable } from './reviewSection';

const PAGE_SIZE = 200;

const getId = ({ id }: ClockEvent) => id;

export function ReviewClockEventsScreen({
  route,
  navigation,
}: ScreenProps<'ReviewClockEvents'>) {
  const { t } = useTranslation(['roster', 'common']);
  const eventId = route.params?.eventId;
  const nowMs = useNow(MINUTE_MS);
  const query = usePagedList(api.endpoints.listPendingClockEvents, {
    eventId,
    limit: PAGE_SIZE,
  });
  const clockEvents = listBatchReviewable(query.items);
  const selection = useSelection(clockEvents, getId);
  const ids = selection.selectedItems.map(getId);
  const count = ids.length;
  const [isRejecting, setIsRejecting] = useState(false);
  const [confirmClockEvents] = useConfirmClockEventsMutation();
  const [rejectClockEvents] = useRejectClockEventsMutation();
  const refreshAttendance = useRefreshAttendance();

  function finishReview(
    decision: 'confirmed' | 'rejected',
    { reviewedIds }: ClockEventBatchResult,
  ): void {
    const skippedCount = count - reviewedIds.length;
    showToast({
      title: t(`batch.${decision}`, { count: reviewedIds.length }),
      ...(skippedCount > 0 && {
        tone: 'warning',
        message: t('batch.skipped', { count: skippedCount }),
      }),
    });
    setIsRejecting(false);
    refreshAttendance();
    navigation.goBack();
  }

  const confirm = useWrite(
    () => confirmClockEvents({ clockEventBatch: { ids } }).unwrap(),
    { onSuccess: (result) => finishReview('confirmed', result) },
  );
  const reject = useWrite(
    (reason: string) =>
      rejectClockEvents({ clockEventBatchRejection: { ids, reason } }).unwrap(),
    { onSuccess: (result) => finishReview('rejected', result) },
  );

  const describeItem = (clockEvent: ClockEvent) => ({
    name: clockEvent.userName,
    detail: joinDetails(
      eventId === undefined && clockEvent.eventName,
      describeTime(clockEvent, toIsoDate(nowMs, clockEvent.timeZone)),
      describeFix(clockEvent),
      ...describeFlags(clockEvent),
    ),
  });

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('review.reject')}
        isDisabled={count === 0 || reject.isOffline}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        label={t('batch.confirm', { count })}
        isDisabled={count === 0}
        isLoading={confirm.isPending}
        requiresConnection
        onPress={confirm.run}
      />
    </ButtonRow>
  );

  return (
    <Screen
      layout="fill"
      header={<StackHeader title={t('batch.title')} />}
      footer={clockEvents.length > 0 && footer}
    >
      <SelectionList
        query={query}
        items={clockEvents}
        getKey={getId}
        selection={selection}
        describeItem={describeItem}
        empty={{
          icon: 'check-circle',
          title: t('common:states.nothingPending'),
          message: t('review.emptyMessage'),
        }}
      />
      <RejectionSheet
        title={t('batch.rejectTitle', { count })}
        isOpen={isRejecting}
        isLoading={reject.isPending}
        onSubmit={reject.run}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}
