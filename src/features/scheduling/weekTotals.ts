import { getWeekStart, type IsoDate } from '@/formatting';
import type { Shift } from '@/services/api/generated';

import {
  getShiftDurationMin,
  getShiftPhase,
  type ShiftPhase,
} from './shiftRules';

const UNCOUNTED_PHASES: ShiftPhase[] = ['cancelled', 'missed', 'noShow'];

export interface WeekTotal {
  shiftCount: number;
  durationMin: number;
}

export function isCountedShift(shift: Shift, nowMs: number): boolean {
  return !UNCOUNTED_PHASES.includes(getShiftPhase(shift, nowMs));
}

/** Totals of the shifts that are or were worked, by the first day of their week. */
export function sumShiftsByWeek(
  shifts: readonly Shift[],
  nowMs: number,
): Map<IsoDate, WeekTotal> {
  const totals = new Map<IsoDate, WeekTotal>();
  for (const shift of shifts.filter((item) => isCountedShift(item, nowMs))) {
    const weekStart = getWeekStart(shift.workDate);
    const { shiftCount = 0, durationMin = 0 } = totals.get(weekStart) ?? {};
    totals.set(weekStart, {
      shiftCount: shiftCount + 1,
      durationMin: durationMin + getShiftDurationMin(shift),
    });
  }
  return totals;
}
