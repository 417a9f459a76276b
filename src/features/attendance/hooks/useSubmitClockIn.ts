import {
  isSamePerson,
  type FaceDescriptor,
} from '@/features/face/pipeline/descriptor';
import { useLocalDescriptor } from '@/hooks/useLocalDescriptor';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useServices } from '@/hooks/useServices';
import type { ClockEventCreate, Shift } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';

import {
  findLocalRejection,
  interpretClockEvent,
  MAX_FACE_ATTEMPT_COUNT,
  type ClockInOutcome,
  type ClockInRequest,
} from '../clockInOutcome';
import { useSendClockEvent } from './useSendClockEvent';

const REJECT_REASONS: Partial<
  Record<ClockInOutcome['kind'], ClockEventCreate['deviceRejectReason']>
> = {
  faceMismatch: 'face_mismatch',
  outsideGeofence: 'outside_geofence',
  outsideWindow: 'outside_window',
};

/** The server decides a clock-in. When it cannot be reached, the phone decides until the sync. */
export function useSubmitClockIn(shift: Shift) {
  const { connectivity } = useServices();
  const localDescriptor = useLocalDescriptor();
  const queue = useOfflineQueue();
  const sendClockEvent = useSendClockEvent(shift);
  const mismatchCount = useAppSelector(
    ({ session }) => session.faceMismatchCount,
  );

  /** Resolves to null when either descriptor is missing. The server then compares at the sync. */
  async function compareLocally(
    descriptor: FaceDescriptor | null,
  ): Promise<boolean | null> {
    const reference = await localDescriptor.read().catch(() => null);
    return descriptor && reference && isSamePerson(descriptor, reference);
  }

  async function decideLocally(
    request: ClockInRequest,
  ): Promise<ClockInOutcome> {
    const rejection = findLocalRejection(shift, request);
    if (rejection) return rejection;

    const faceMatch = await compareLocally(request.descriptor);
    if (faceMatch === false && request.reviewReason === undefined) {
      const remainingAttemptCount = MAX_FACE_ATTEMPT_COUNT - mismatchCount - 1;
      return { kind: 'faceMismatch', remainingAttemptCount };
    }
    return { kind: 'saved', at: request.at, fix: request.fix, faceMatch };
  }

  return async function submitClockIn(
    request: ClockInRequest,
  ): Promise<ClockInOutcome> {
    const localOutcome = await decideLocally(request);
    const deviceRejectReason = REJECT_REASONS[localOutcome.kind];

    /** Queues a refused attempt as a record for the manager. It never starts the shift. */
    async function recordRefusal(): Promise<ClockInOutcome> {
      const { at, fix } = request;
      await sendClockEvent({
        type: 'in',
        at,
        fix,
        descriptor: null,
        deviceRejectReason,
      });
      return localOutcome;
    }

    if (deviceRejectReason && !connectivity.getIsOnline())
      return recordRefusal();

    const delivery = await sendClockEvent({ type: 'in', ...request });
    if (delivery.status === 'failed')
      return { kind: 'refused', message: delivery.message };
    if (delivery.status === 'queued') {
      if (!deviceRejectReason) return localOutcome;
      await queue.discard(delivery.itemId);
      return recordRefusal();
    }

    if (delivery.event.faceMatch && request.descriptor) {
      // After a failed write, the previous descriptor still serves for offline checks.
      await localDescriptor.save(request.descriptor).catch(() => undefined);
    }
    return interpretClockEvent(delivery.event, request.fix);
  };
}
