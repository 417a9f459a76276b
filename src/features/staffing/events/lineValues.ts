import { boolean, number, object, string, type InferType } from 'yup';

import { toIsoDate, toIsoTime } from '@/formatting';
import { i18n } from '@/locales/i18n';
import type {
  Position,
  ShiftLine,
  ShiftLineInput,
} from '@/services/api/generated';

import {
  buildTextSchema,
  MAX_ROLE_LENGTH,
  rateCentsSchema,
} from '../validation';
import {
  inferEndDate,
  toLocalTimes,
  type DayTimes,
  type Period,
} from './period';

export const lineSchema = object({
  positionId: string().nullable().defined(),
  role: buildTextSchema(MAX_ROLE_LENGTH).required(() =>
    i18n.t('staffing:validation.role'),
  ),
  shiftCount: number()
    .required()
    .min(1, () => i18n.t('staffing:validation.count')),
  startDate: string().required(),
  start: string().required(),
  end: string().required(),
  breakMin: number().required(),
  rateCents: rateCentsSchema,
  claimable: boolean().required(),
});

export type ValidLineValues = InferType<typeof lineSchema>;

/** `rateCents` is null until it has been entered. */
export type LineValues = Omit<ValidLineValues, 'rateCents'> & {
  rateCents: number | null;
};

/** Without a position, the role and the rate are left for the user to type. */
export function getPositionValues(position: Position | null) {
  return {
    positionId: position?.id ?? null,
    role: position?.name ?? '',
    rateCents: position?.defaultRateCents ?? null,
  };
}

export function buildNewLine(
  position: Position | null,
  { startDate, start, end }: DayTimes,
): LineValues {
  return {
    ...getPositionValues(position),
    shiftCount: 1,
    startDate,
    start,
    end,
    breakMin: 0,
    claimable: false,
  };
}

export function toPeriod(
  { start, end }: { start: string; end: string },
  timeZone: string,
): Period {
  return {
    startDate: toIsoDate(start, timeZone),
    start: toIsoTime(start, timeZone),
    endDate: toIsoDate(end, timeZone),
    end: toIsoTime(end, timeZone),
  };
}

export function toLineValues(line: ShiftLine, timeZone: string): LineValues {
  const { positionId, role, shiftCount, breakMin, rateCents } = line;
  return {
    ...buildNewLine(null, toPeriod(line, timeZone)),
    positionId,
    role,
    shiftCount,
    breakMin,
    rateCents,
    claimable: line.claimableCount > 0,
  };
}

export function toLineInput(values: ValidLineValues): Required<ShiftLineInput> {
  const { positionId, role, shiftCount, breakMin, rateCents, claimable } =
    values;
  return {
    positionId,
    role,
    shiftCount,
    breakMin,
    rateCents,
    claimable,
    ...toLocalTimes({ ...values, endDate: inferEndDate(values) }),
  };
}
