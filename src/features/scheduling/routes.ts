export type SchedulePeriod = 'upcoming' | 'open' | 'past';

declare module '@/navigation/routes' {
  interface RootParamList {
    Schedule: { period?: SchedulePeriod } | undefined;
    ShiftDetail: { shiftId: string };
    Availability: undefined;
  }
}
