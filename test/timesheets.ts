import type {
  MissingTimesheet,
  QueuedTimesheet,
  TimesheetDetail,
  TimesheetHistoryEntry,
} from '@/services/api/generated';

const WORKED_SHIFT = {
  shiftId: 'shift-1',
  userId: 'user-1',
  userName: 'Maya Rossi',
  eventId: 'event-1',
  eventName: 'Trade Expo',
  timeZone: 'Europe/London',
  role: 'Registration',
  workDate: '2027-01-05',
  scheduledStart: '2027-01-05T09:00:00Z',
  scheduledEnd: '2027-01-05T17:00:00Z',
  scheduledBreakMin: 30,
};

const WORKED_TIME = {
  clockIn: '2027-01-05T09:00:00Z',
  clockOut: '2027-01-05T17:00:00Z',
  breakMin: 30,
  hours: 7.5,
};

/** A draft of `buildUser()`, with the fields of both the detail and a queue row. */
export function buildTimesheet(
  overrides: Partial<TimesheetDetail & QueuedTimesheet> = {},
): TimesheetDetail & QueuedTimesheet {
  return {
    ...WORKED_SHIFT,
    ...WORKED_TIME,
    id: 'timesheet-1',
    notes: '',
    status: 'draft',
    version: 3,
    flags: [],
    clockSkewS: null,
    correctionReason: null,
    clockInBlock: null,
    isNoShow: false,
    reviewerId: null,
    rejectReason: null,
    rateCents: 1550,
    amountCents: 11625,
    payPeriodId: null,
    paidAt: null,
    maxBreakMin: 480,
    canReview: false,
    needsCheck: false,
    history: [],
    ...overrides,
  };
}

export function buildHistoryEntry(
  overrides: Partial<TimesheetHistoryEntry> = {},
): TimesheetHistoryEntry {
  return {
    ...WORKED_TIME,
    sequence: 1,
    at: '2027-01-05T17:04:00Z',
    action: 'submitted',
    actorId: 'user-1',
    actorName: 'Maya Rossi',
    reason: null,
    adjustmentHours: null,
    ...overrides,
  };
}

export function buildMissingTimesheet(
  overrides: Partial<MissingTimesheet> = {},
): MissingTimesheet {
  return {
    ...WORKED_SHIFT,
    state: 'no_record',
    timesheetId: null,
    version: null,
    hours: null,
    clockIn: null,
    clockOut: null,
    isAssignee: true,
    ...overrides,
  };
}
