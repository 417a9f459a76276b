import type {
  BookedShift,
  PayLine,
  PayPeriod,
  PayRun,
  PayRunPreview,
  PaySummary,
} from '@/services/api/generated';

const TOTALS = {
  from: '2027-01-04',
  to: '2027-01-10',
  currency: 'GBP',
  hours: 7.5,
  grossCents: 11625,
};

export function buildPayLine(overrides: Partial<PayLine> = {}): PayLine {
  return {
    id: 'line-1',
    timesheetId: 'timesheet-1',
    payPeriodId: 'period-1',
    kind: 'timesheet',
    workDate: '2027-01-08',
    clientName: 'Dockside Events',
    eventName: 'Winter Gala',
    role: 'Bartender',
    clockIn: '2027-01-08T18:00:00Z',
    clockOut: '2027-01-09T02:00:00Z',
    timeZone: 'Europe/London',
    breakMin: 30,
    hours: 7.5,
    rateCents: 1550,
    amountCents: 11625,
    reason: null,
    ...overrides,
  };
}

export function buildPayPeriod(overrides: Partial<PayPeriod> = {}): PayPeriod {
  return {
    ...TOTALS,
    id: 'period-1',
    payRunId: 'run-1',
    userId: 'user-1',
    userName: 'Maya Rossi',
    payrollId: '00417',
    paidAt: '2027-01-13',
    lines: [buildPayLine()],
    ...overrides,
  };
}

export function buildPaySummary(
  overrides: Partial<PaySummary> = {},
): PaySummary {
  return {
    currency: 'GBP',
    unpaidCents: 0,
    unpaidHours: 0,
    unpaidLines: [],
    awaitingApprovalCount: 0,
    recentPeriods: [],
    ...overrides,
  };
}

export function buildPayRun(overrides: Partial<PayRun> = {}): PayRun {
  return {
    ...TOTALS,
    id: 'run-1',
    staffCount: 1,
    lineCount: 1,
    createdAt: '2027-01-11T10:00:00Z',
    paidAt: null,
    ...overrides,
  };
}

export function buildPayRunPreview(
  overrides: Partial<PayRunPreview> = {},
): PayRunPreview {
  return {
    ...TOTALS,
    staffCount: 1,
    lineCount: 1,
    earlierCount: 0,
    adjustmentCount: 0,
    deferredAdjustmentCount: 0,
    bookedCount: 7,
    states: [
      { state: 'to_be_paid', count: 1 },
      { state: 'awaiting_approval', count: 2 },
      { state: 'no_record', count: 1 },
      { state: 'cancelled', count: 3 },
    ],
    ...overrides,
  };
}

export function buildBookedShift(
  overrides: Partial<BookedShift> = {},
): BookedShift {
  return {
    shiftId: 'shift-1',
    userId: 'user-2',
    userName: 'Ada Novak',
    eventId: 'event-1',
    eventName: 'Winter Gala',
    timeZone: 'Europe/London',
    role: 'Bartender',
    workDate: '2027-01-08',
    scheduledStart: '2027-01-08T18:00:00Z',
    scheduledEnd: '2027-01-09T02:00:00Z',
    scheduledBreakMin: 30,
    state: 'no_record',
    timesheetId: null,
    hours: null,
    amountCents: null,
    ...overrides,
  };
}
