import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { createFakeServer, refuse } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import {
  buildBookedShift,
  buildPayLine,
  buildPayPeriod,
  buildPayRun,
  buildPayRunPreview,
  buildPaySummary,
} from '@test/payroll';
import { renderApp } from '@test/renderApp';
import { ADMIN_PERMISSIONS, buildUser } from '@test/users';

fixDateForTests('2027-01-14T12:00:00Z');

const buildPage = (...items) => ({ items, nextCursor: null });
const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => userEvent.press(await findButton(name));

describe('staff', () => {
  const PERIOD_SCREEN = ['PayPeriod', { payPeriodId: 'period-1' }];

  function renderPay(route, { periods = [buildPayPeriod()], summary } = {}) {
    const server = createFakeServer();
    server.on('GET /pay-periods', buildPage(...periods));
    server.on('GET /pay-periods/period-1', periods[0] ?? null);
    server.on(
      'GET /pay-periods/summary',
      buildPaySummary({ recentPeriods: periods, ...summary }),
    );
    return renderApp({ server, screen: route });
  }

  test('Pay shows unpaid hours and the shifts awaiting approval', async () => {
    const summary = {
      unpaidHours: 7.5,
      unpaidLines: [buildPayLine()],
      awaitingApprovalCount: 1,
    };
    await renderPay(['Pay'], { summary });

    expect(
      await screen.findByText('7.50 h · 1 more shift awaiting approval'),
    ).toBeOnTheScreen();
  });

  test('Pay leads with the last payment when nothing is unpaid', async () => {
    await renderPay(['Pay']);

    expect(await screen.findByText('Last payment')).toBeOnTheScreen();
    expect(screen.queryByText('£0.00')).not.toBeOnTheScreen();
  });

  test('Pay says when there are no payslips', async () => {
    await renderPay(['Pay'], { periods: [] });

    expect(await screen.findByText('No payslips yet')).toBeOnTheScreen();
  });

  test('More shows the last payment', async () => {
    await renderPay(['More']);

    expect(
      await screen.findByText('Last paid £116.25 on 13 Jan'),
    ).toBeOnTheScreen();
  });

  test('an adjustment line shows its reason', async () => {
    const lines = [buildPayLine({ kind: 'adjustment', reason: 'Left early' })];
    await renderPay(PERIOD_SCREEN, { periods: [buildPayPeriod({ lines })] });

    expect(await screen.findByText(/Left early/)).toBeOnTheScreen();
  });

  test('a period shows separately rounded lines and their sum', async () => {
    const lines = [
      buildPayLine({ hours: 7.83, rateCents: 2150, amountCents: 16835 }),
      buildPayLine({
        id: 'line-2',
        hours: 4.1,
        rateCents: 1525,
        amountCents: 6253,
      }),
    ];
    const period = buildPayPeriod({ lines, hours: 11.93, grossCents: 23088 });
    await renderPay(PERIOD_SCREEN, { periods: [period] });

    expect(await screen.findByText('£230.88')).toBeOnTheScreen();
    expect(screen.getByText('£168.35')).toBeOnTheScreen();
    expect(screen.getByText('£62.53')).toBeOnTheScreen();
  });

  test('a line item opens its timesheet', async () => {
    await renderPay(PERIOD_SCREEN);

    await pressButton(/Winter Gala/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Timesheet',
      params: { timesheetId: 'timesheet-1' },
    });
  });

  test('the payslip opens as a PDF', async () => {
    const { device } = await renderPay(PERIOD_SCREEN);

    await pressButton('Open payslip (PDF)');

    expect(device.fileDownloader.openedFiles).toMatchObject([
      {
        url: expect.stringMatching('/pay-periods/period-1/payslip$'),
        mimeType: 'application/pdf',
      },
    ]);
  });
});

describe('admin', () => {
  const RUN_SCREEN = ['PayRun', { payRunId: 'run-1' }];
  const SHIFTS_SCREEN = [
    'PayRunShifts',
    { from: '2027-01-04', to: '2027-01-17', state: 'no_record' },
  ];

  function renderRuns(
    route,
    { run = buildPayRun(), preview, shifts = [] } = {},
  ) {
    const server = createFakeServer();
    server.on('GET /pay-runs', buildPage(run));
    server.on('GET /pay-runs/run-1', run);
    server.on('GET /pay-runs/run-1/pay-periods', buildPage(buildPayPeriod()));
    server.on('GET /pay-runs/preview', buildPayRunPreview(preview));
    server.on('GET /pay-runs/preview/shifts', buildPage(...shifts));
    server.on('POST /pay-runs', run);
    server.on('POST /pay-runs/run-1/mark-paid', run);
    server.on('DELETE /pay-runs/run-1', null);
    const user = buildUser({ permissions: ADMIN_PERMISSIONS });
    return renderApp({ server, user, screen: route });
  }

  test('a new run starts the day after the last one', async () => {
    const { server } = await renderRuns(['NewPayRun']);
    await screen.findByText('7 booked shifts');

    await pressButton('Create pay run');

    expect(server.getRequests('POST /pay-runs')).toMatchObject([
      { body: { from: '2027-01-11', to: '2027-01-13' } },
    ]);
  });

  test('the preview warns of shifts that may still be owed', async () => {
    await renderRuns(['NewPayRun']);

    expect(
      await screen.findByText('3 shifts aren’t ready to pay'),
    ).toBeOnTheScreen();
  });

  test('a state opens its shifts for the chosen dates', async () => {
    const { server } = await renderRuns(['NewPayRun']);
    await userEvent.press(
      await screen.findByRole('radio', { name: 'Last month' }),
    );

    await pressButton(/No record/);

    expect(server.getRequests('GET /pay-runs/preview/shifts')).toMatchObject([
      { query: { from: '2026-12-01', to: '2026-12-31', state: 'no_record' } },
    ]);
  });

  test('an ended shift without a timesheet leads to adding one', async () => {
    const shift = buildBookedShift();
    await renderRuns(SHIFTS_SCREEN, { shifts: [shift] });

    await pressButton(/Ada Novak/);
    await pressButton(/Add timesheet/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'AddTimesheet',
      params: { shift },
    });
  });

  test('a shift that has not ended opens its event', async () => {
    const shift = buildBookedShift({ scheduledEnd: '2027-01-14T13:00:00Z' });
    await renderRuns(SHIFTS_SCREEN, { shifts: [shift] });

    await pressButton(/Ada Novak/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Event' });
  });

  test('a first day after the last day shows an error', async () => {
    await renderRuns(['NewPayRun']);
    await screen.findByText('7 booked shifts');

    await fireEvent.changeText(
      screen.getByLabelText('First day'),
      '2027-01-20',
    );

    expect(
      await screen.findByText('The last day can’t be before the first'),
    ).toBeOnTheScreen();
  });

  test('a run with nothing to pay cannot be created', async () => {
    await renderRuns(['NewPayRun'], { preview: { lineCount: 0 } });
    await screen.findByText(/No approved hours are left/);

    expect(await findButton('Create pay run')).toBeDisabled();
  });

  test('a refused run shows the reason', async () => {
    const { server } = await renderRuns(['NewPayRun']);
    server.on('POST /pay-runs', refuse(409, 'nothing_to_pay', 'Nothing left'));
    await screen.findByText('7 booked shifts');

    await pressButton('Create pay run');

    expect(await screen.findByText('Nothing left')).toBeOnTheScreen();
  });

  test.each([
    [/CSV file/, 'csv'],
    [/Excel workbook/, 'xlsx'],
  ])('%s goes to the share sheet', async (label, format) => {
    const { device } = await renderRuns(RUN_SCREEN);

    await pressButton('Export');
    await pressButton(label);

    expect(device.fileDownloader.sharedFiles).toMatchObject([
      {
        url: expect.stringContaining(`/export?format=${format}`),
        fileName: `pay-run-2027-01-04-to-2027-01-10.${format}`,
      },
    ]);
  });

  test('marking a run as paid sends today’s date by default', async () => {
    const { server } = await renderRuns(RUN_SCREEN);

    await pressButton('Mark as paid');
    await pressButton('Confirm payment');

    expect(server.getRequests('POST /pay-runs/:id/mark-paid')).toMatchObject([
      { body: { paidAt: '2027-01-14' } },
    ]);
  });

  test('an unpaid run is deleted after a confirmation', async () => {
    const { server } = await renderRuns(RUN_SCREEN);

    await pressButton('Delete pay run');
    await pressButton('Delete');

    expect(server.getRequests('DELETE /pay-runs/:id')).toHaveLength(1);
  });

  test('a paid run cannot be deleted or paid again', async () => {
    await renderRuns(RUN_SCREEN, {
      run: buildPayRun({ paidAt: '2027-01-13' }),
    });
    await screen.findByText('Paid 13 Jan');

    expect(
      screen.queryByRole('button', { name: /Delete pay run|Mark as paid/ }),
    ).not.toBeOnTheScreen();
  });

  test('a run cannot be marked as paid while offline', async () => {
    const app = await renderRuns(RUN_SCREEN);
    await findButton('Mark as paid');

    await app.setOnline(false);

    expect(await findButton('Mark as paid')).toBeDisabled();
  });
});
