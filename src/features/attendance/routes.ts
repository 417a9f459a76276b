export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    ClockIn: { shiftId: string };
    ClockOut: { shiftId: string };
  }
}
