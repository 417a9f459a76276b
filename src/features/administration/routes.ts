export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    User: { userId: string };
    /** Adds a user, to `orgId` if given, unless `userId` names one to edit. */
    UserForm: { userId?: string; orgId?: string } | undefined;
    UserImport: undefined;
    Clients: undefined;
    Client: { orgId: string };
    Roles: undefined;
    /** Without params, it creates a role. */
    Role: { roleId: string } | undefined;
    AgencySettings: undefined;
    DeletionRequests: undefined;
    AuditLog: { subjectId: string; subjectName: string } | undefined;
    ErrorReports: undefined;
  }
}
