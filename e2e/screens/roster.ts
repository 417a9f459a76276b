import type { Event } from '../../src/services/api/generated';
import {
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';
import { pressButton } from '../support/clockIn';

function selectEvent(name: string, params: object = {}) {
  return async ({ api }: SceneContext) => {
    const event = await api.findItem<Event>('/events?period=upcoming', (item) =>
      item.name.startsWith(name),
    );
    return { eventId: event.id, ...params };
  };
}

/** Opens the first person whose row shows `text`. */
function openPerson({ page }: SceneContext, text: RegExp): Promise<void> {
  return page.getByRole('button', { name: text }).first().click();
}

const roster = {
  screen: 'event-roster',
  login: 'manager',
  route: 'Event',
  getParams: selectEvent('Winter Gala'),
} as const;

export const scenes: Scene[] = [
  { ...roster, dataStates: LIST_STATES },
  {
    ...roster,
    state: 'on-site',
    prepare: ({ page }) =>
      page.getByRole('checkbox', { name: /On site$/ }).click(),
  },
  {
    ...roster,
    state: 'person',
    prepare: (context) => openPerson(context, /rejected attempt/),
  },
  {
    ...roster,
    state: 'clock-in',
    prepare: async (context) => {
      await openPerson(context, /late/);
      await pressButton(context.page, 'Clock in');
    },
  },
  {
    ...roster,
    state: 'no-show',
    prepare: async (context) => {
      await openPerson(context, /late/);
      await pressButton(context.page, 'Mark as no-show');
    },
  },
  {
    ...roster,
    state: 'reject',
    prepare: ({ page }) =>
      page.getByRole('button', { name: /^Reject/ }).click(),
  },
  {
    ...roster,
    state: 'menu',
    prepare: ({ page }) => pressButton(page, 'More actions'),
  },
  { ...roster, state: 'upcoming', getParams: selectEvent('Cup Final') },
  {
    ...roster,
    state: 'client',
    login: 'client',
    getParams: selectEvent('Cup Final'),
  },
  {
    ...roster,
    screen: 'event-map',
    getParams: selectEvent('Winter Gala', { tab: 'map' }),
  },
  {
    screen: 'record-clock-events',
    login: 'manager',
    route: 'RecordClockEvents',
    getParams: selectEvent('Winter Gala', { type: 'out' }),
    dataStates: LIST_STATES,
    prepare: ({ page }) => pressButton(page, 'Select all'),
  },
  {
    screen: 'review-clock-events',
    login: 'manager',
    route: 'ReviewClockEvents',
    dataStates: LIST_STATES,
    prepare: ({ page }) => pressButton(page, 'Select all'),
  },
];
