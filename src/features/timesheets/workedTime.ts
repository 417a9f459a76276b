import { countMinutesBetween } from '@/formatting';
import type { Timesheet, TimesheetDetail } from '@/services/api/generated';

export type WorkedTime = Pick<Timesheet, 'clockIn' | 'clockOut' | 'breakMin'>;
export type Schedule = Pick<
  Timesheet,
  'scheduledStart' | 'scheduledEnd' | 'timeZone'
>;

/** Elapsed time minus the break, rounded half up to two decimals, as on the server. */
export function calculateHours({
  clockIn,
  clockOut,
  breakMin,
}: WorkedTime): number {
  const paidMin = countMinutesBetween(clockIn, clockOut) - breakMin;
  return Math.round((paidMin * 100) / 60) / 100;
}

/** Previews unsaved hours. Integer operands make half a cent round away from zero, as on the server. */
export function calculateAmountCents(hours: number, rateCents: number): number {
  const hundredths = Math.round(Math.abs(hours) * 100);
  return Math.sign(hours) * Math.round((hundredths * rateCents) / 100);
}

export function calculateMaxBreakMin(
  { clockIn, clockOut }: Pick<WorkedTime, 'clockIn' | 'clockOut'>,
  { scheduledStart, scheduledEnd }: Schedule,
): number {
  return Math.min(
    countMinutesBetween(clockIn, clockOut),
    countMinutesBetween(scheduledStart, scheduledEnd),
  );
}

export function sumHours(hours: readonly number[]): number {
  return hours.reduce((sum, each) => sum + Math.round(each * 100), 0) / 100;
}

/** The net hours of the pay adjustments that were made after approval. */
export function sumAdjustmentHours({ history }: TimesheetDetail): number {
  return sumHours(history.map((entry) => entry.adjustmentHours ?? 0));
}
