import type { GpsFix } from '@/device';
import type { FaceDescriptor } from '@/features/face/pipeline/descriptor';
import { evaluateFix } from '@/features/scheduling/geofence';
import { isClockInWindowOpen } from '@/features/scheduling/shiftRules';
import type { ClockEventResult, Shift } from '@/services/api/generated';

export const MAX_FACE_ATTEMPT_COUNT = 3;

export type ReviewReason = 'no_fix' | 'face_mismatch' | 'no_face_check';

export interface ClockInRequest {
  at: string;
  fix: GpsFix | null;
  descriptor: FaceDescriptor | null;
  /** Set by "Ask my manager". */
  reviewReason?: ReviewReason;
}

/** A clock-in that started the shift. `saved` means that the server does not have it yet. */
export interface StartedClockIn {
  kind: 'accepted' | 'pending' | 'saved';
  at: string;
  fix: GpsFix | null;
  /** Null when no comparison was made. */
  faceMatch: boolean | null;
}

export type RejectedClockIn =
  | { kind: 'outsideGeofence'; fix: GpsFix; distanceM: number }
  | { kind: 'outsideWindow'; at: string }
  | { kind: 'refused'; message: string };

export interface FaceMismatch {
  kind: 'faceMismatch';
  remainingAttemptCount: number;
}

export type ClockInOutcome = StartedClockIn | RejectedClockIn | FaceMismatch;

export function isShiftStarted(
  outcome: ClockInOutcome,
): outcome is StartedClockIn {
  return ['accepted', 'pending', 'saved'].includes(outcome.kind);
}

/** Applies the window and the geofence in the server's order, for use without the server. */
export function findLocalRejection(
  shift: Shift,
  { at, fix }: ClockInRequest,
): RejectedClockIn | null {
  if (!isClockInWindowOpen(shift, Date.parse(at)))
    return { kind: 'outsideWindow', at };
  if (fix === null) return null;
  const { status, distanceM } = evaluateFix(fix, shift.venue);
  return status === 'rejected'
    ? { kind: 'outsideGeofence', fix, distanceM }
    : null;
}

export function interpretClockEvent(
  event: ClockEventResult,
  fix: GpsFix | null,
): ClockInOutcome {
  const { at, status, rejectReason, distanceM, faceMatch } = event;
  if (status !== 'rejected') {
    return {
      kind: status === 'accepted' ? 'accepted' : 'pending',
      at,
      fix,
      faceMatch,
    };
  }
  if (rejectReason === 'face_mismatch') {
    return {
      kind: 'faceMismatch',
      remainingAttemptCount: event.remainingFaceAttempts ?? 0,
    };
  }
  if (
    rejectReason === 'outside_geofence' &&
    fix !== null &&
    distanceM !== null
  ) {
    return { kind: 'outsideGeofence', fix, distanceM };
  }
  return { kind: 'outsideWindow', at };
}
