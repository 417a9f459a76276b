import { useState } from 'react';

import type { GpsFix, GpsFixResult } from '@/device';
import { useShiftTracking } from '@/features/tracking/hooks/useShiftTracking';
import { useWrite } from '@/hooks/useWrite';
import type { Shift } from '@/services/api/generated';

import { useGpsFix } from './useGpsFix';
import { useSendClockEvent } from './useSendClockEvent';

/** A clock-out is never refused for location, so it waits only briefly for a fix. */
const CLOCK_OUT_FIX_TIMEOUT_MS = 3_000;

export interface RecordedClockOut {
  /** `saved` means that the server does not have it yet. */
  kind: 'sent' | 'saved';
  at: string;
  timesheetId: string | null;
}

type ClockOutOutcome = RecordedClockOut | { kind: 'refused'; message: string };

function waitForFix(request: Promise<GpsFixResult>): Promise<GpsFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), CLOCK_OUT_FIX_TIMEOUT_MS);
    void request.then((result) => {
      clearTimeout(timer);
      resolve(result.status === 'located' ? result.fix : null);
    });
  });
}

export function useClockOut(shift: Shift) {
  const gps = useGpsFix();
  const sendClockEvent = useSendClockEvent(shift);
  const { recordClockOut } = useShiftTracking();
  const [outcome, setOutcome] = useState<ClockOutOutcome | null>(null);

  async function submitClockOut(): Promise<ClockOutOutcome> {
    const at = new Date().toISOString();
    const fix = await waitForFix(gps.getRecentFix());
    const delivery = await sendClockEvent({
      type: 'out',
      at,
      fix,
      descriptor: null,
    });
    if (delivery.status === 'failed')
      return { kind: 'refused', message: delivery.message };

    recordClockOut(shift.id, at);
    return delivery.status === 'sent'
      ? {
          kind: 'sent',
          at: delivery.event.at,
          timesheetId: delivery.event.timesheetId,
        }
      : { kind: 'saved', at, timesheetId: null };
  }

  const { run, isPending } = useWrite(submitClockOut, {
    onSuccess: setOutcome,
  });
  return {
    outcome,
    fixResult: gps.result,
    clockOut: run,
    isSubmitting: isPending,
  };
}
