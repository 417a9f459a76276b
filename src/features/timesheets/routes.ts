import type { MissingTimesheet } from '@/services/api/generated';

export type TimesheetFilter = 'all' | 'toSubmit' | 'submitted' | 'approved';

/** The shift and the person that a new timesheet is for. */
type UnrecordedShift = Pick<
  MissingTimesheet,
  | 'shiftId'
  | 'userId'
  | 'userName'
  | 'eventName'
  | 'workDate'
  | 'timeZone'
  | 'scheduledStart'
  | 'scheduledEnd'
  | 'scheduledBreakMin'
> &
  Partial<Pick<MissingTimesheet, 'clockIn' | 'clockOut'>>;

declare module '@/navigation/routes' {
  interface RootParamList {
    Timesheets: { filter?: TimesheetFilter } | undefined;
    Timesheet: { timesheetId: string };
    CorrectTimesheet: { timesheetId: string };
    AdjustTimesheet: { timesheetId: string };
    AddTimesheet: { shift: UnrecordedShift };
    PayAdjustment: { timesheetId: string };
  }
}
