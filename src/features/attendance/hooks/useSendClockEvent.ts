import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { GpsFix } from '@/device';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useServices } from '@/hooks/useServices';
import type { ClockEventResult, Shift } from '@/services/api/generated';
import type { ClockEventBody } from '@/services/offlineQueue/queueItems';

interface ClockEventInput extends Pick<
  ClockEventBody,
  'type' | 'at' | 'descriptor' | 'reviewReason' | 'deviceRejectReason'
> {
  fix: GpsFix | null;
}

export type ClockEventDelivery =
  | { status: 'sent'; event: ClockEventResult }
  | { status: 'queued'; itemId: string }
  | { status: 'failed'; message: string };

/** Sends through the offline queue, which resends an unanswered request with the same id. */
export function useSendClockEvent(shift: Shift) {
  const { t } = useTranslation('attendance');
  const { errorReporter } = useServices();
  const queue = useOfflineQueue();

  async function submitEvent({
    fix,
    ...fields
  }: ClockEventInput): Promise<ClockEventDelivery> {
    const id = randomUUID();
    const outcome = await queue.submit<ClockEventResult>({
      kind: 'clockEvent',
      title: t(
        `eventTitle.${fields.deviceRejectReason ? 'refused' : fields.type}`,
        { event: shift.event.name },
      ),
      body: {
        ...fields,
        id,
        shiftId: shift.id,
        lat: fix?.lat ?? null,
        lng: fix?.lng ?? null,
        accuracyM: fix?.accuracyM ?? null,
        isMocked: fix?.isMocked ?? false,
      },
    });
    if (outcome.status === 'sent')
      return { status: 'sent', event: outcome.response };
    if (outcome.status === 'queued') return { status: 'queued', itemId: id };

    // The caller shows the refusal, so it need not stay in the list of unsent items.
    await queue.discard(id);
    return { status: 'failed', message: outcome.error.message };
  }

  return (input: ClockEventInput): Promise<ClockEventDelivery> =>
    submitEvent(input).catch((error: unknown) => {
      void errorReporter.report(error);
      return { status: 'failed', message: t('storageFailed') };
    });
}
