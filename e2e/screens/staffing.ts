import type {
  Event,
  EventDetail,
  Position,
  Venue,
} from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';
import { pressButton } from '../support/clockIn';

async function findCupFinal({ api }: SceneContext) {
  const { id } = await api.findItem<Event>(
    '/events?period=upcoming&q=Cup%20Final',
  );
  const [line] = (await api.get<EventDetail>(`/events/${id}`)).lines;
  if (!line) throw new Error(`Event ${id} has no lines`);
  return { eventId: id, line };
}

async function getEventParams(context: SceneContext) {
  return { eventId: (await findCupFinal(context)).eventId };
}

async function getLineParams(context: SceneContext) {
  const { eventId, line } = await findCupFinal(context);
  return { eventId, shiftIds: line.shiftIds };
}

async function getVenueParams({ api }: SceneContext) {
  return { venueId: (await api.findItem<Venue>('/venues')).id };
}

async function getPositionParams({ api }: SceneContext) {
  const position = await api.findItem<Position>(
    '/positions',
    ({ isOpenToAll }) => !isOpenToAll,
  );
  return { positionId: position.id };
}

function addEventParams(params: object) {
  return async (context: SceneContext) => ({
    ...(await getEventParams(context)),
    ...params,
  });
}

function selectTab(name: string) {
  return ({ page }: SceneContext) => page.getByRole('tab', { name }).click();
}

function buildScene(screen: string, route: string): Scene {
  return { screen, route, login: 'admin' };
}

const events = buildScene('events', 'Events');
const eventForm = buildScene('event-form', 'EventForm');
const eventPlan = {
  ...buildScene('event-plan', 'Event'),
  getParams: addEventParams({ tab: 'details' }),
};
const lineForm = buildScene('shift-line-form', 'ShiftLineForm');
const picker = buildScene('person-picker', 'PersonPicker');
const readiness = buildScene('readiness', 'Readiness');
const venueForm = buildScene('venue-form', 'VenueForm');

export const scenes: Scene[] = [
  { ...events, dataStates: LIST_STATES },
  { ...events, state: 'week', prepare: selectTab('Week') },
  { ...events, state: 'past', prepare: selectTab('Past') },

  { ...eventForm, dataStates: DETAIL_STATES },
  { ...eventForm, state: 'edit', getParams: getEventParams },
  {
    ...eventForm,
    state: 'invalid',
    prepare: ({ page }) => pressButton(page, 'Create event'),
  },
  {
    ...eventForm,
    state: 'line',
    async prepare({ page }) {
      await pressButton(page, 'Add shifts');
      await page.getByRole('radio', { name: 'Bartender' }).click();
      await page
        .getByRole('switch', { name: 'Open for claims' })
        .scrollIntoViewIfNeeded();
    },
  },

  { ...eventPlan, dataStates: LIST_STATES },
  {
    ...eventPlan,
    state: 'duplicate',
    async prepare({ page }) {
      await pressButton(page, 'More actions');
      await page.getByRole('button', { name: 'Duplicate' }).click();
    },
  },

  {
    ...buildScene('shift-line', 'ShiftLine'),
    getParams: getLineParams,
    dataStates: DETAIL_STATES,
  },
  { ...lineForm, getParams: getLineParams, dataStates: DETAIL_STATES },
  { ...lineForm, state: 'new', getParams: getEventParams },

  {
    ...picker,
    dataStates: LIST_STATES,
    async getParams(context) {
      const { eventId, line } = await findCupFinal(context);
      return { eventId, mode: 'fill', shiftId: line.openShiftIds[0] };
    },
  },
  {
    ...picker,
    state: 'walk-in',
    getParams: async ({ api }) => ({
      eventId: (await api.findItem('/events?period=upcoming&q=Winter+Gala')).id,
      mode: 'walkIn',
    }),
  },
  {
    ...buildScene('fill-proposals', 'FillProposals'),
    getParams: getEventParams,
    dataStates: LIST_STATES,
  },
  {
    ...readiness,
    getParams: addEventParams({ gap: 'unfilled' }),
    dataStates: LIST_STATES,
  },
  {
    ...readiness,
    state: 'ineligible',
    getParams: addEventParams({ gap: 'ineligible' }),
    prepare: ({ page }) =>
      page
        .getByRole('button', { name: /Certification|Training|Unavailable/ })
        .first()
        .click(),
  },

  { ...buildScene('venues', 'Venues'), dataStates: LIST_STATES },
  { ...venueForm, getParams: getVenueParams, dataStates: DETAIL_STATES },
  { ...venueForm, state: 'new' },
  {
    ...venueForm,
    state: 'no-map',
    getParams: getVenueParams,
    deviceState: { isMapAvailable: false },
  },
  {
    ...venueForm,
    state: 'denied',
    deviceState: { locationPermission: 'denied' },
    prepare: ({ page }) => pressButton(page, 'Use my location'),
  },

  { ...buildScene('positions', 'Positions'), dataStates: LIST_STATES },
  {
    ...buildScene('position-form', 'PositionForm'),
    getParams: getPositionParams,
    dataStates: DETAIL_STATES,
  },
  {
    ...buildScene('position-members', 'PositionMembers'),
    getParams: getPositionParams,
    dataStates: LIST_STATES,
  },
];
