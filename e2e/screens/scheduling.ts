import type { Shift } from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';

/** Returns a getParams that finds the staff login's shift at the demo event with that name. */
function findShiftParams(period: string, eventName: string) {
  return async ({ api }: SceneContext) => {
    const shift = await api.findItem<Shift>(
      `/shifts?period=${period}`,
      ({ event }) => event.name.startsWith(eventName),
    );
    return { shiftId: shift.id };
  };
}

const schedule = {
  screen: 'schedule',
  login: 'staff',
  route: 'Schedule',
} as const;
const shiftDetail = {
  screen: 'shift-detail',
  login: 'staff',
  route: 'ShiftDetail',
  getParams: findShiftParams('upcoming', 'Winter Gala'),
} as const;
const availability = {
  screen: 'availability',
  login: 'staff',
  route: 'Availability',
} as const;

export const scenes: Scene[] = [
  { ...schedule, dataStates: LIST_STATES },
  { ...schedule, state: 'open', getParams: async () => ({ period: 'open' }) },
  { ...schedule, state: 'past', getParams: async () => ({ period: 'past' }) },

  { ...shiftDetail, dataStates: DETAIL_STATES },
  { ...shiftDetail, state: 'no-map', deviceState: { isMapAvailable: false } },
  {
    ...shiftDetail,
    state: 'too-far',
    prepare: ({ phone }) => phone.setDistanceFromVenue(2000, 20),
  },
  {
    ...shiftDetail,
    state: 'denied',
    deviceState: { locationPermission: 'denied' },
  },
  {
    ...shiftDetail,
    state: 'unconfirmed',
    getParams: findShiftParams('upcoming', 'Product Launch'),
  },
  {
    ...shiftDetail,
    state: 'cancelled',
    getParams: findShiftParams('upcoming', 'Careers Fair'),
  },
  {
    ...shiftDetail,
    state: 'worked',
    getParams: findShiftParams('past', 'Food Fair'),
  },
  {
    ...shiftDetail,
    state: 'claim',
    getParams: findShiftParams('open', 'Jazz Night'),
    prepare: ({ page }) =>
      page.getByRole('button', { name: 'Claim shift' }).click(),
  },
  {
    ...shiftDetail,
    state: 'release',
    prepare: ({ page }) =>
      page.getByRole('button', { name: 'I can’t make it' }).click(),
  },

  { ...availability, dataStates: DETAIL_STATES },
  {
    ...availability,
    state: 'booked-day',
    prepare: ({ page }) =>
      page.getByRole('checkbox', { disabled: false }).first().click(),
  },
];
