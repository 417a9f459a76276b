import type { Event } from '@/services/api/generated';
import type { Tone } from '@/theme';

import { GAP_KINDS, GAPS, type EventPhase, type GapKind } from './eventRules';

interface Problem {
  kind: GapKind | 'notArrived' | 'toConfirm';
  count: number;
  tone: Tone;
}

export interface EventProgress {
  /** The number of slots that are ready, on site or worked. */
  value: number;
  segments: { value: number; tone: Tone }[];
  problems: Problem[];
}

const isPresent = ({ count }: Problem) => count > 0;

export function getReadinessProgress(event: Event): EventProgress {
  return {
    value: event.readyCount,
    segments: [
      { value: event.readyCount, tone: 'success' },
      { value: event.filledCount - event.readyCount, tone: 'warning' },
    ],
    problems: GAP_KINDS.map((kind) => ({
      kind,
      count: event.gapCounts[kind],
      tone: GAPS[kind].tone,
    })).filter(isPresent),
  };
}

function getAttendanceProgress(event: Event, isLive: boolean): EventProgress {
  const counts = event.attendanceCounts;
  const arrivedCount = counts.clockedIn + counts.finished;
  const problems: Problem[] = [
    { kind: 'notArrived', count: counts.notArrived, tone: 'danger' },
    { kind: 'toConfirm', count: counts.toConfirm, tone: 'warning' },
    { kind: 'unfilled', count: isLive ? counts.unfilled : 0, tone: 'danger' },
    { kind: 'noShow', count: counts.noShow, tone: 'neutral' },
  ];
  return {
    value: isLive ? counts.clockedIn : arrivedCount,
    segments: [
      { value: arrivedCount, tone: 'success' },
      { value: counts.travelling, tone: 'primary' },
      { value: counts.toConfirm, tone: 'warning' },
      { value: counts.notArrived + event.gapCounts.noShow, tone: 'danger' },
    ],
    problems: problems.filter(isPresent),
  };
}

/** Readiness before the event, and attendance once it is live. */
export function getEventProgress(
  event: Event,
  phase: Exclude<EventPhase, 'cancelled'>,
): EventProgress {
  return phase === 'upcoming'
    ? getReadinessProgress(event)
    : getAttendanceProgress(event, phase === 'live');
}
