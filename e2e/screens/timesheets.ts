import type {
  MissingTimesheet,
  Timesheet,
} from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';
import type { Page as ApiPage } from '../support/apiClient';
import { pressButton } from '../support/clockIn';

/** Returns a getParams that finds a timesheet among those that the scene's login can see. */
function findTimesheetParams(
  status: Timesheet['status'],
  isMatch?: (timesheet: Timesheet) => boolean,
) {
  return async ({ api }: SceneContext) => {
    const timesheet = await api.findItem<Timesheet>(
      `/timesheets?status=${status}`,
      isMatch,
    );
    return { timesheetId: timesheet.id };
  };
}

async function findUnrecordedShiftParams({ api }: SceneContext) {
  const shifts = await api.listItems<MissingTimesheet>(
    '/timesheet-queue/missing',
  );
  return { shift: shifts.find(({ state }) => state === 'no_record') };
}

async function showMissingTimesheets({ page }: SceneContext) {
  await pressButton(page, 'Filter by event');
  await page.getByRole('radio', { name: /Sponsors' Day/ }).click();
  await page.getByRole('heading', { name: 'Not submitted' }).waitFor();
}

/** Presents the event's missing timesheets as offline work on a cancelled shift, and opens the first. */
async function openUnappliedWork(context: SceneContext) {
  const { page } = context;
  await page.route('**/timesheet-queue/missing?*', async (route) => {
    const response = await route.fetch();
    const body: ApiPage<MissingTimesheet> = await response.json();
    const items = body.items.map((shift) => ({
      ...shift,
      state: 'shift_cancelled',
      timesheetId: null,
      clockIn: shift.scheduledStart,
      clockOut: shift.scheduledEnd,
    }));
    await route.fulfill({ response, json: { ...body, items } });
  });
  await showMissingTimesheets(context);
  await page
    .getByRole('button', { name: /Shift cancelled/ })
    .first()
    .click();
}

const getDraftParams = findTimesheetParams('draft');
const getApprovedParams = findTimesheetParams(
  'approved',
  ({ paidAt }) => !paidAt,
);
const getFlaggedParams = findTimesheetParams('submitted', ({ flags }) =>
  flags.includes('clock_skew'),
);

const timesheet = {
  screen: 'timesheet',
  login: 'staff',
  route: 'Timesheet',
} as const;
const approvals = {
  screen: 'approvals',
  login: 'manager',
  route: 'Approvals',
} as const;

export const scenes: Scene[] = [
  {
    screen: 'timesheets',
    login: 'staff',
    route: 'Timesheets',
    dataStates: LIST_STATES,
  },

  { ...timesheet, getParams: getApprovedParams, dataStates: DETAIL_STATES },
  { ...timesheet, state: 'draft', getParams: getDraftParams },
  {
    ...timesheet,
    state: 'rejected',
    getParams: findTimesheetParams('rejected'),
    prepare: ({ page }) => page.getByLabel('Break', { exact: true }).fill('45'),
  },
  {
    ...timesheet,
    state: 'review',
    login: 'manager',
    getParams: getFlaggedParams,
  },
  {
    screen: 'correct-timesheet',
    login: 'staff',
    route: 'CorrectTimesheet',
    getParams: getDraftParams,
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'adjust-timesheet',
    login: 'manager',
    route: 'AdjustTimesheet',
    getParams: getFlaggedParams,
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'add-timesheet',
    login: 'manager',
    route: 'AddTimesheet',
    getParams: findUnrecordedShiftParams,
  },
  {
    screen: 'pay-adjustment',
    login: 'manager',
    route: 'PayAdjustment',
    getParams: getApprovedParams,
    prepare: ({ page }) =>
      page.getByLabel('Hours', { exact: true }).fill('0.5'),
    dataStates: DETAIL_STATES,
  },

  { ...approvals, dataStates: LIST_STATES },
  {
    ...approvals,
    state: 'clock-ins',
    getParams: async () => ({ segment: 'clockIns' }),
  },
  {
    ...approvals,
    state: 'bulk',
    prepare: ({ page }) =>
      page.getByRole('button', { name: /^Approve \d+ as scheduled$/ }).click(),
  },
  {
    ...approvals,
    state: 'filter',
    prepare: ({ page }) => pressButton(page, 'Filter by event'),
  },
  { ...approvals, state: 'not-submitted', prepare: showMissingTimesheets },
  { ...approvals, state: 'offline-work', prepare: openUnappliedWork },
  {
    ...approvals,
    state: 'dismissal',
    prepare: async (context) => {
      await openUnappliedWork(context);
      await pressButton(context.page, 'Dismiss without pay');
    },
  },
];
