export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    LiveMap: { eventId?: string } | undefined;
    LocationHistory: undefined;
    TravelPoints: { shiftId: string };
  }
}
