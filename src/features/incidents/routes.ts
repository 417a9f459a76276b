export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    Incidents: undefined;
    Incident: { incidentId: string };
    IncidentForm: { eventId?: string } | undefined;
  }
}
