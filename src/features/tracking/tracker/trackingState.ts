import type { GpsFix } from '@/device';
import type { TrackingStatusReport } from '@/services/api/generated';

import {
  selectFixesToRecord,
  TRACKING_AFTER_CLOCK_OUT_MS,
  TRACKING_AFTER_SHIFT_END_MS,
} from '../trackingRules';

export const MAX_UNSENT_POINT_COUNT = 500;

export interface TrackedShift {
  id: string;
  end: string;
  event: { name: string };
}

export type ReportedStatus = TrackingStatusReport['status'];

export interface TrackingSession {
  shiftId: string;
  eventName: string;
  /** The server's `trackingEndsAt`, or its latest possible value until the server has answered. */
  endsAtMs: number;
  /** Kept apart from `endsAtMs`, because the server does not know of a queued clock-out. */
  clockOutAtMs: number | null;
  lastRecordedFix: GpsFix | null;
}

export interface UnsentPoint {
  shiftId: string;
  fix: GpsFix;
}

export interface TrackingState {
  /** The owner of this state. Null before the first sign-in. */
  userId: string | null;
  /** The tracking windows of back-to-back shifts overlap, so there can be several. */
  sessions: TrackingSession[];
  /** Sessions that a sign-out or a 401 interrupted. They record nothing until the same user signs in. */
  suspendedSessions: TrackingSession[];
  /** False when a permission is missing or the location updates failed to start. */
  isAvailable: boolean;
  unsentPoints: UnsentPoint[];
  unsentStatusByShiftId: Record<string, ReportedStatus>;
  /** Shifts with a queued clock event. The server's tracking window is wrong until it arrives. */
  heldShiftIds: string[];
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  userId: null,
  sessions: [],
  suspendedSessions: [],
  isAvailable: true,
  unsentPoints: [],
  unsentStatusByShiftId: {},
  heldShiftIds: [],
};

export function getDeadlineMs({
  endsAtMs,
  clockOutAtMs,
}: TrackingSession): number {
  return clockOutAtMs === null
    ? endsAtMs
    : Math.min(endsAtMs, clockOutAtMs + TRACKING_AFTER_CLOCK_OUT_MS);
}

export function findSession(
  state: TrackingState,
  shiftId: string,
): TrackingSession | undefined {
  return state.sessions.find((session) => session.shiftId === shiftId);
}

function setUnsentStatus(
  state: TrackingState,
  shiftId: string,
  status: ReportedStatus,
): TrackingState {
  return {
    ...state,
    unsentStatusByShiftId: {
      ...state.unsentStatusByShiftId,
      [shiftId]: status,
    },
  };
}

function getSessionStatus(isAvailable: boolean): ReportedStatus {
  return isAvailable ? 'active' : 'unavailable';
}

export function removeSession(
  state: TrackingState,
  shiftId: string,
): TrackingState {
  return {
    ...state,
    sessions: state.sessions.filter((session) => session.shiftId !== shiftId),
  };
}

export function suspendSessions(state: TrackingState): TrackingState {
  return {
    ...state,
    sessions: [],
    suspendedSessions: [
      ...state.suspendedSessions,
      ...state.sessions.map((session) => ({
        ...session,
        lastRecordedFix: null,
      })),
    ],
  };
}

export function restoreSessions(state: TrackingState): TrackingState {
  return state.suspendedSessions.reduce(insertSession, {
    ...state,
    suspendedSessions: [],
  });
}

function insertSession(
  state: TrackingState,
  session: TrackingSession,
): TrackingState {
  const { sessions } = removeSession(state, session.shiftId);
  return setUnsentStatus(
    { ...state, sessions: [...sessions, session] },
    session.shiftId,
    getSessionStatus(state.isAvailable),
  );
}

export function addSession(
  state: TrackingState,
  shift: TrackedShift,
): TrackingState {
  return insertSession(state, {
    shiftId: shift.id,
    eventName: shift.event.name,
    endsAtMs: Date.parse(shift.end) + TRACKING_AFTER_SHIFT_END_MS,
    clockOutAtMs: null,
    lastRecordedFix: null,
  });
}

export function updateSession(
  state: TrackingState,
  shiftId: string,
  changes: Partial<TrackingSession>,
): TrackingState {
  const sessions = state.sessions.map((session) =>
    session.shiftId === shiftId ? { ...session, ...changes } : session,
  );
  return { ...state, sessions };
}

export function stopSession(
  state: TrackingState,
  shiftId: string,
): TrackingState {
  return setUnsentStatus(removeSession(state, shiftId), shiftId, 'stopped');
}

export function removeExpiredSessions(
  state: TrackingState,
  nowMs: number,
): TrackingState {
  const isOpen = (session: TrackingSession) => getDeadlineMs(session) > nowMs;
  return {
    ...state,
    sessions: state.sessions.filter(isOpen),
    suspendedSessions: state.suspendedSessions.filter(isOpen),
  };
}

export function setAvailability(
  state: TrackingState,
  isAvailable: boolean,
): TrackingState {
  if (isAvailable === state.isAvailable) {
    return state;
  }
  return state.sessions.reduce(
    (nextState, { shiftId }) =>
      setUnsentStatus(nextState, shiftId, getSessionStatus(isAvailable)),
    { ...state, isAvailable },
  );
}

/** Past MAX_UNSENT_POINT_COUNT, the oldest unsent points are dropped. */
export function recordFixes(
  state: TrackingState,
  fixes: GpsFix[],
): TrackingState {
  const unsentPoints = [...state.unsentPoints];
  const sessions = state.sessions.map((session) => {
    const recordedFixes = selectFixesToRecord(
      session.lastRecordedFix,
      fixes.filter((fix) => fix.timestampMs <= getDeadlineMs(session)),
    );
    unsentPoints.push(
      ...recordedFixes.map((fix) => ({ shiftId: session.shiftId, fix })),
    );
    return {
      ...session,
      lastRecordedFix: recordedFixes.at(-1) ?? session.lastRecordedFix,
    };
  });
  return {
    ...state,
    sessions,
    unsentPoints: unsentPoints.slice(-MAX_UNSENT_POINT_COUNT),
  };
}

export function removeSentPoints(
  state: TrackingState,
  sentPoints: UnsentPoint[],
): TrackingState {
  return {
    ...state,
    unsentPoints: state.unsentPoints.filter(
      (point) => !sentPoints.includes(point),
    ),
  };
}

/** Keeps a different status that was set while `sentStatus` was in flight. */
export function removeSentStatus(
  state: TrackingState,
  shiftId: string,
  sentStatus: ReportedStatus,
): TrackingState {
  const { [shiftId]: status, ...unsentStatusByShiftId } =
    state.unsentStatusByShiftId;
  return status === sentStatus ? { ...state, unsentStatusByShiftId } : state;
}

export function listShiftIdsToSync(state: TrackingState): string[] {
  const shiftIds = new Set([
    ...state.unsentPoints.map(({ shiftId }) => shiftId),
    ...Object.keys(state.unsentStatusByShiftId),
    ...state.sessions.map(({ shiftId }) => shiftId),
  ]);
  return [...shiftIds].filter(
    (shiftId) => !state.heldShiftIds.includes(shiftId),
  );
}
