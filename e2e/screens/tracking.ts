import type { TravelHistoryEntry } from '../../src/services/api/generated';
import { DETAIL_STATES, LIST_STATES, type Scene } from '../screenChecks/scene';
import {
  clockInFromHome,
  pressButton,
  waitForHeading,
} from '../support/clockIn';

const liveMap = {
  screen: 'live-map',
  login: 'manager',
  route: 'LiveMap',
} as const;
const sharing = {
  screen: 'location-sharing',
  login: 'staff',
  changesData: true,
} as const;

export const scenes: Scene[] = [
  { ...liveMap, dataStates: LIST_STATES },
  {
    ...liveMap,
    state: 'selected',
    prepare: ({ page }) =>
      page
        .getByRole('button', { name: /, Travelling$/ })
        .first()
        .click(),
  },
  {
    ...liveMap,
    state: 'zoomed',
    prepare: ({ page }) =>
      page
        .getByRole('button', { name: /^\d+ people$/ })
        .first()
        .click(),
  },
  {
    ...liveMap,
    state: 'list',
    prepare: ({ page }) => pressButton(page, 'Show list'),
  },
  {
    ...liveMap,
    state: 'events',
    prepare: ({ page }) => pressButton(page, 'Event: All events'),
  },
  { ...liveMap, state: 'no-map', deviceState: { isMapAvailable: false } },

  {
    screen: 'location-history',
    login: 'staff',
    route: 'LocationHistory',
    dataStates: LIST_STATES,
  },
  {
    screen: 'travel-points',
    login: 'staff',
    route: 'TravelPoints',
    dataStates: DETAIL_STATES,
    getParams: async ({ api }) => {
      const [entry] =
        await api.listItems<TravelHistoryEntry>('/travel-history');
      return { shiftId: entry?.shiftId };
    },
  },

  {
    ...sharing,
    state: 'explanation',
    deviceState: { backgroundLocationPermission: 'undetermined' },
    prepare: async ({ page }) => {
      await pressButton(page, 'Clock in');
      await waitForHeading(page, 'Share your location for this shift');
    },
  },
  {
    ...sharing,
    state: 'denied',
    deviceState: { backgroundLocationPermission: 'denied' },
    prepare: async ({ page }) => {
      await pressButton(page, 'Clock in');
      await pressButton(page, 'Continue');
    },
  },
  {
    ...sharing,
    state: 'trip-home',
    prepare: async ({ page }) => {
      await clockInFromHome(page);
      await pressButton(page, 'Clock out');
      await pressButton(page, 'Clock out now');
      await pressButton(page, 'Later');
    },
  },
];
