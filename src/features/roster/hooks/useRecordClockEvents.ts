import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useWrite } from '@/hooks/useWrite';
import { i18n } from '@/locales/i18n';
import type { SubmitOutcome } from '@/services/offlineQueue/queueItems';

import type { BookedItem, ClockEventType } from '../rosterRules';
import { useRefreshAttendance } from './useRefreshAttendance';

const MAX_LISTED_REFUSALS = 3;

interface RecordedTime {
  at: string;
  reason: string;
}

type RecordResult = SubmitOutcome & { name: string };

/** One person's name, or how many there are. */
export function describePeople(people: readonly { name: string }[]): string {
  const [first] = people;
  return first && people.length === 1
    ? first.name
    : i18n.t('roster:record.people', { count: people.length });
}

/** Clocks people in or out through the offline queue. `onRecorded` follows only if none was refused. */
export function useRecordClockEvents(
  type: ClockEventType,
  onRecorded: () => void,
) {
  const { t } = useTranslation('roster');
  const queue = useOfflineQueue();
  const refreshAttendance = useRefreshAttendance();

  async function submitEvent(
    { shiftId, userId, name }: BookedItem,
    time: RecordedTime,
  ): Promise<RecordResult> {
    const id = randomUUID();
    const outcome = await queue.submit({
      kind: 'clockEvent',
      title: t(`record.${type}.queueTitle`, { name }),
      body: { id, shiftId, userId, type, ...time },
    });
    // The toast shows the refusal, so it need not stay in the list of unsent items.
    if (outcome.status === 'refused') await queue.discard(id);
    return { ...outcome, name };
  }

  function reportResults(results: RecordResult[]): void {
    refreshAttendance();
    const refusals = results.filter((result) => result.status === 'refused');
    if (refusals.length > 0) {
      showToast({
        tone: 'danger',
        title: t(`record.${type}.failed`, { who: describePeople(refusals) }),
        message: refusals
          .slice(0, MAX_LISTED_REFUSALS)
          .map(({ name, error: { message } }) =>
            refusals.length > 1
              ? t('record.refusal', { name, message })
              : message,
          )
          .join('\n'),
      });
      return;
    }
    showToast(
      results.some(({ status }) => status === 'queued')
        ? { title: t('record.saved'), message: t('record.savedMessage') }
        : { title: t(`record.${type}.done`, { who: describePeople(results) }) },
    );
    onRecorded();
  }

  return useWrite(
    (people: readonly BookedItem[], time: RecordedTime) =>
      Promise.all(people.map((person) => submitEvent(person, time))),
    { onSuccess: reportResults },
  );
}
