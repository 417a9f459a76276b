export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    ClockedIn: undefined;
    UnfilledSlots: undefined;
  }
}
