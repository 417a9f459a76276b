export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    Timesheet: { timesheetId: string };
  }
}
