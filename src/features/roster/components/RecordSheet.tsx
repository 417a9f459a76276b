import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReasonSheet, TimeField } from '@/components';
import { VenueTimeNote } from '@/features/staffing/components/VenueTimeNote';
import { formatTime, toIsoTime } from '@/formatting';

import {
  describePeople,
  useRecordClockEvents,
} from '../hooks/useRecordClockEvents';
import {
  findLatestOccurrence,
  getEarliestTime,
  type BookedItem,
  type ClockEventType,
} from '../rosterRules';

interface RecordSheetProps {
  type: ClockEventType;
  people: readonly BookedItem[];
  timeZone: string;
  onRecorded: () => void;
  onClose: () => void;
}

/** Asks for the time and the reason of a manager's clock-in or clock-out. It is open while mounted. */
export function RecordSheet({
  type,
  people,
  timeZone,
  onRecorded,
  onClose,
}: RecordSheetProps) {
  const { t } = useTranslation('roster');
  // People leave `people` as their times are recorded, which must not retitle the sheet mid-write.
  const [submittedPeople, setSubmittedPeople] = useState(people);
  const [openedAtMs] = useState(() => Date.now());
  const openedTime = toIsoTime(openedAtMs, timeZone);
  const { control, getValues, setError, clearErrors } = useForm({
    defaultValues: { time: openedTime },
  });
  const record = useRecordClockEvents(type, onRecorded);

  function submitReason(reason: string): void {
    const time = getValues('time');
    // The unchanged time keeps its seconds, so that it can follow a clock-in of the same minute.
    const at =
      time === openedTime
        ? new Date(openedAtMs).toISOString()
        : findLatestOccurrence(time, timeZone, Date.now());
    const earliestMs = Math.max(
      ...people.map((person) => getEarliestTime(person, type)),
    );
    if (at === undefined || Date.parse(at) < earliestMs) {
      const earliest = formatTime(earliestMs, timeZone);
      setError('time', { message: t('record.timeOutOfRange', { earliest }) });
      return;
    }
    clearErrors();
    setSubmittedPeople(people);
    void record.run(people, { at, reason });
  }

  const who = describePeople(record.isPending ? submittedPeople : people);
  return (
    <ReasonSheet
      isOpen={record.isPending || people.length > 0}
      requiresConnection={false}
      title={t(`record.${type}.title`, { who })}
      message={t('record.message')}
      confirmLabel={t(`record.${type}.action`)}
      suggestions={[
        t('record.suggestions.deadPhone'),
        t('record.suggestions.forgot'),
        t(`record.suggestions.${type === 'in' ? 'noPhone' : 'eventEnded'}`),
      ]}
      isLoading={record.isPending}
      onSubmit={submitReason}
      onClose={onClose}
    >
      <TimeField control={control} name="time" label={t('record.time')} />
      <VenueTimeNote timeZone={timeZone} />
    </ReasonSheet>
  );
}
