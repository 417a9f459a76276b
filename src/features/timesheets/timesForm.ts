import { mixed, number, object, string } from 'yup';

import { i18n } from '@/locales/i18n';

import {
  resolveWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from './wallClock';
import {
  calculateMaxBreakMin,
  type Schedule,
  type WorkedTime,
} from './workedTime';

export const MAX_REASON_LENGTH = 500;
export const BREAK_STEP_MIN = 5;

/** clockIn and clockOut are HH:mm. They have the API's names, so that they receive its field errors. */
export interface TimesFormValues {
  clockIn: string;
  clockInDate: string;
  clockInOccurrence: WallClockTime['occurrence'];
  clockOut: string;
  clockOutDate: string;
  clockOutOccurrence: WallClockTime['occurrence'];
  breakMin: number;
  reason: string;
}

export type ClockFieldName = 'clockIn' | 'clockOut';

export function toTimesFormValues(
  workedTime: WorkedTime,
  timeZone: string,
): TimesFormValues {
  const start = toWallClockTime(workedTime.clockIn, timeZone);
  const end = toWallClockTime(workedTime.clockOut, timeZone);
  return {
    clockIn: start.time,
    clockInDate: start.date,
    clockInOccurrence: start.occurrence,
    clockOut: end.time,
    clockOutDate: end.date,
    clockOutOccurrence: end.occurrence,
    breakMin: workedTime.breakMin,
    reason: '',
  };
}

function resolveClockField(
  values: TimesFormValues,
  name: ClockFieldName,
  timeZone: string,
): string | undefined {
  return resolveWallClockTime(
    {
      date: values[`${name}Date`],
      time: values[name],
      occurrence: values[`${name}Occurrence`],
    },
    timeZone,
  );
}

export function getBreakError(maxBreakMin: number): string {
  return i18n.t('timesheets:errors.breakRange', { maxBreakMin });
}

export type ParsedTimes =
  | { isValid: true; workedTime: WorkedTime }
  | { isValid: false; path: keyof WorkedTime; message: string };

/** Converts the form's local times to timestamps, or returns the first field that is invalid. */
export function parseTimes(
  values: TimesFormValues,
  schedule: Schedule,
): ParsedTimes {
  const clockIn = resolveClockField(values, 'clockIn', schedule.timeZone);
  const clockOut = resolveClockField(values, 'clockOut', schedule.timeZone);
  if (!clockIn || !clockOut) {
    const path = clockIn ? 'clockOut' : 'clockIn';
    return {
      isValid: false,
      path,
      message: i18n.t('timesheets:errors.skippedTime'),
    };
  }
  if (Date.parse(clockOut) <= Date.parse(clockIn)) {
    const message = i18n.t('timesheets:errors.endBeforeStart');
    return { isValid: false, path: 'clockOut', message };
  }
  const maxBreakMin = calculateMaxBreakMin({ clockIn, clockOut }, schedule);
  if (values.breakMin > maxBreakMin) {
    return {
      isValid: false,
      path: 'breakMin',
      message: getBreakError(maxBreakMin),
    };
  }
  return {
    isValid: true,
    workedTime: { clockIn, clockOut, breakMin: values.breakMin },
  };
}

export function createReasonSchema() {
  return string().trim().required(i18n.t('form.reasonRequired'));
}

export function createTimesSchema(schedule: Schedule) {
  const requiredText = string().required(i18n.t('form.required'));
  const occurrence = mixed<WallClockTime['occurrence']>().required();
  return object({
    clockIn: requiredText,
    clockInDate: requiredText,
    clockInOccurrence: occurrence,
    clockOut: requiredText,
    clockOutDate: requiredText,
    clockOutOccurrence: occurrence,
    breakMin: number().required(),
    reason: createReasonSchema(),
  }).test((values, { createError }) => {
    const times = parseTimes(values, schedule);
    return (
      times.isValid || createError({ path: times.path, message: times.message })
    );
  });
}
