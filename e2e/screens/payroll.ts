import type { PayRun, PayRunDates } from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';

async function getUnpaidDates({ api }: SceneContext): Promise<PayRunDates> {
  const lastRun = await api.findItem<PayRun>('/pay-runs');
  return { from: lastRun.to, to: new Date().toISOString().slice(0, 10) };
}

async function createUnpaidRun(context: SceneContext): Promise<object> {
  const dates = await getUnpaidDates(context);
  const run = await context.api.post<PayRun>('/pay-runs', dates);
  return { payRunId: run.id };
}

async function getPaidRun({ api }: SceneContext): Promise<object> {
  return { payRunId: (await api.findItem('/pay-runs')).id };
}

export const scenes: Scene[] = [
  { screen: 'pay', login: 'staff', route: 'Pay', dataStates: LIST_STATES },
  {
    screen: 'pay',
    state: 'offline-uncached',
    login: 'staff',
    prepare: async ({ page, phone }) => {
      await phone.setState({ connectivity: 'offline' });
      await phone.navigate('Pay');
      await page.getByRole('button', { name: 'Retry' }).last().waitFor();
    },
  },
  {
    screen: 'unpaid-earnings',
    login: 'staff',
    route: 'UnpaidEarnings',
    dataStates: LIST_STATES,
  },
  {
    screen: 'pay-period',
    login: 'staff',
    route: 'PayPeriod',
    getParams: async ({ api }) => ({
      payPeriodId: (await api.findItem('/pay-periods')).id,
    }),
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'pay-runs',
    login: 'admin',
    route: 'PayRuns',
    dataStates: LIST_STATES,
  },
  {
    screen: 'new-pay-run',
    login: 'admin',
    route: 'NewPayRun',
    // The preview is requested only after the list of runs has loaded.
    prepare: ({ page }) => page.getByText(/^\d+ booked shifts$/).waitFor(),
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'pay-run-shifts',
    login: 'admin',
    route: 'PayRunShifts',
    getParams: async (context) => ({
      ...(await getUnpaidDates(context)),
      state: 'awaiting_approval',
    }),
    dataStates: LIST_STATES,
  },
  {
    screen: 'pay-run',
    login: 'admin',
    route: 'PayRun',
    getParams: getPaidRun,
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'pay-run',
    state: 'export',
    login: 'admin',
    route: 'PayRun',
    getParams: getPaidRun,
    prepare: ({ page }) => page.getByRole('button', { name: 'Export' }).click(),
  },
  {
    screen: 'pay-run',
    state: 'unpaid',
    login: 'admin',
    route: 'PayRun',
    getParams: createUnpaidRun,
    changesData: true,
  },
];
