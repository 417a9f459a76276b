export type ApprovalsSegment = 'timesheets' | 'clockIns';

declare module '@/navigation/routes' {
  interface RootParamList {
    Approvals: { segment?: ApprovalsSegment; eventId?: string } | undefined;
  }
}
