import logins from '../../dev/logins.json';
import type { Shift } from '../../src/services/api/generated';
import type { Scene, SceneContext } from '../screenChecks/scene';
import {
  clockInFromHome,
  failFaceCheckThreeTimes,
  findCurrentShift,
  pressButton,
  waitForHeading,
} from '../support/clockIn';
import { submitPassword } from '../support/signIn';

const HOUR_MS = 3_600_000;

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

/** Exempting a user ends their sessions, so the scene starts at Login. */
async function clockInAsExemptUser(context: SceneContext): Promise<void> {
  const staffApi = await context.server.signIn('staff');
  const adminApi = await context.server.signIn('admin');
  const { id } = await staffApi.get<{ id: string }>('/me');
  await adminApi.patch(`/users/${id}`, { isFaceExempt: true });
  await submitPassword(context.page, logins.staff);
  await clockInUntil('No face check')(context);
}

async function findLaterShiftParams({ api }: SceneContext) {
  const shift = await api.findItem<Shift>(
    '/shifts?period=upcoming',
    ({ status, start }) =>
      status === 'assigned' && Date.parse(start) > Date.now() + HOUR_MS,
  );
  return { shiftId: shift.id };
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
    state: 'too-early',
    changesData: true,
    route: 'ClockIn',
    getParams: findLaterShiftParams,
    prepare: ({ page }) => waitForHeading(page, 'It’s too early to clock in'),
  },
  {
    ...CLOCK_IN,
    state: 'exempt',
    login: null,
    changesData: true,
    prepare: clockInAsExemptUser,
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
    dataStates: ['loading', 'error'],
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
