import type { Scene, SceneContext } from '../screenChecks/scene';
import {
  clockInFromHome,
  failFaceCheckThreeTimes,
  findCurrentShift,
  pressButton,
  waitForHeading,
} from '../support/clockIn';

const CLOCK_IN = {
  screen: 'clock-in',
  login: 'staff',
  reachesRoute: 'ClockIn',
} as const;
const CLOCK_OUT = {
  screen: 'clock-out',
  login: 'staff',
  reachesRoute: 'ClockOut',
  changesData: true,
} as const;

/** Returns a `prepare` function that taps Clock in and waits for `text`. */
function clockInUntil(text: string) {
  return async ({ page }: SceneContext) => {
    await pressButton(page, 'Clock in');
    await page.getByText(text).last().waitFor();
  };
}

async function openClockOut({ page }: SceneContext): Promise<void> {
  await clockInFromHome(page);
  await pressButton(page, 'Clock out');
}

export const scenes: Scene[] = [
  {
    ...CLOCK_IN,
    state: 'face-check',
    deviceState: { turnsHead: false },
    prepare: clockInUntil('Turn your head'),
  },
  {
    ...CLOCK_IN,
    state: 'help',
    deviceState: { face: null },
    prepare: async ({ page }) => {
      await pressButton(page, 'Clock in');
      await pressButton(page, 'Having trouble?');
    },
  },
  {
    ...CLOCK_IN,
    state: 'camera-denied',
    deviceState: { cameraPermission: 'denied' },
    prepare: clockInUntil('Camera access is off'),
  },
  {
    ...CLOCK_IN,
    state: 'location-denied',
    deviceState: { locationPermission: 'denied' },
    prepare: clockInUntil('Location access is off'),
  },
  {
    ...CLOCK_IN,
    state: 'no-fix',
    deviceState: { fix: null },
    prepare: clockInUntil('We can’t find your location'),
  },
  {
    ...CLOCK_IN,
    state: 'accepted',
    changesData: true,
    prepare: clockInUntil('You’re clocked in'),
  },
  {
    ...CLOCK_IN,
    state: 'pending',
    changesData: true,
    prepare: async (context) => {
      await context.phone.setDistanceFromVenue(120, 180);
      await clockInUntil('You can start work')(context);
    },
  },
  {
    ...CLOCK_IN,
    state: 'too-far',
    changesData: true,
    prepare: async (context) => {
      await context.phone.setDistanceFromVenue(2000, 20);
      await clockInUntil('You’re too far away')(context);
    },
  },
  {
    ...CLOCK_IN,
    state: 'offline',
    prepare: async (context) => {
      await context.phone.setState({ connectivity: 'offline' });
      await clockInUntil('You can start work')(context);
    },
  },
  {
    ...CLOCK_IN,
    state: 'mismatch',
    changesData: true,
    deviceState: { face: 'person-5' },
    prepare: clockInUntil('That didn’t match'),
  },
  {
    ...CLOCK_IN,
    state: 'third-mismatch',
    changesData: true,
    deviceState: { face: 'person-5' },
    prepare: ({ page }) => failFaceCheckThreeTimes(page),
  },
  {
    screen: 'clock-out',
    state: 'not-clocked-in',
    login: 'staff',
    route: 'ClockOut',
    getParams: async ({ api }) => ({
      shiftId: (await findCurrentShift(api)).id,
    }),
  },
  { ...CLOCK_OUT, prepare: openClockOut },
  {
    ...CLOCK_OUT,
    state: 'done',
    prepare: async (context) => {
      await openClockOut(context);
      await pressButton(context.page, 'Clock out now');
      await waitForHeading(context.page, 'You’re clocked out');
    },
  },
];
