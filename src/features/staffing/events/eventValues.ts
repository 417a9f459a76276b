import { array, boolean, object, string, type InferType } from 'yup';

import type { IsoDate } from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { Event, EventCreate, EventUpdate } from '@/services/api/generated';

import { buildNameSchema, buildTextSchema } from '../validation';
import {
  lineSchema,
  toLineInput,
  toPeriod,
  type LineValues,
} from './lineValues';
import { toLocalTimes, type Period } from './period';

const DEFAULT_START = '18:00';
const DEFAULT_END = '23:00';

function isEndAfterStart(period: Period): boolean {
  const { start, end } = toLocalTimes(period);
  return end > start;
}

export const eventSchema = object({
  name: buildNameSchema(120),
  orgId: string().required(() => i18n.t('staffing:validation.client')),
  venueId: string().required(() => i18n.t('staffing:validation.venue')),
  managerIds: array(string().required()).required(),
  startDate: string().required(),
  start: string().required(),
  endDate: string().required(),
  end: string()
    .required()
    .test(
      'isAfterStart',
      () => i18n.t('staffing:validation.endBeforeStart'),
      (_end, { parent }) => isEndAfterStart(parent),
    ),
  moveShifts: boolean().required(),
  dress: buildTextSchema(300),
  notes: buildTextSchema(4000),
  lines: array(lineSchema).required(),
});

export type ValidEventValues = InferType<typeof eventSchema>;
export type EventValues = Omit<ValidEventValues, 'lines'> & {
  lines: LineValues[];
};

export function buildNewEventValues(date: IsoDate): EventValues {
  return {
    name: '',
    orgId: '',
    venueId: '',
    managerIds: [],
    startDate: date,
    start: DEFAULT_START,
    endDate: date,
    end: DEFAULT_END,
    moveShifts: false,
    dress: '',
    notes: '',
    lines: [],
  };
}

/** An existing event's lines are edited one at a time, not in this form. */
export function toEventValues(event: Event): EventValues {
  const { name, orgId, venueId, managerIds, dress, notes } = event;
  return {
    name,
    orgId,
    venueId,
    managerIds,
    dress,
    notes,
    ...toPeriod(event, event.venue.timeZone),
    moveShifts: true,
    lines: [],
  };
}

function getEventColumns(values: ValidEventValues) {
  const { name, orgId, venueId, managerIds, dress, notes } = values;
  return {
    name,
    orgId,
    venueId,
    managerIds,
    dress,
    notes,
    ...toLocalTimes(values),
  };
}

export function toEventCreate(values: ValidEventValues): EventCreate {
  return { ...getEventColumns(values), lines: values.lines.map(toLineInput) };
}

export function toEventUpdate(values: ValidEventValues): EventUpdate {
  return { ...getEventColumns(values), moveShifts: values.moveShifts };
}
