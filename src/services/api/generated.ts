import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Health",
  "ErrorReports",
  "Auth",
  "Me",
  "AuditEntries",
  "DeletionRequests",
  "Organizations",
  "Roles",
  "Settings",
  "Users",
  "SocketTickets",
  "Notifications",
  "NotificationSettings",
  "PushTokens",
  "Threads",
  "ThreadMembers",
  "Messages",
  "Contacts",
  "TravelPoints",
  "LiveLocations",
  "Venues",
  "Shifts",
  "Staffing",
  "Events",
  "Roster",
  "Dashboard",
  "Availability",
  "ClockEvents",
  "Timesheets",
  "PayRuns",
  "PayPeriods",
  "Positions",
  "Files",
  "Certifications",
  "Documents",
  "Training",
  "Incidents",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/ready` }),
        providesTags: ["Health"],
      }),
      createErrorReport: build.mutation<
        CreateErrorReportApiResponse,
        CreateErrorReportApiArg
      >({
        query: (queryArg) => ({
          url: `/errors`,
          method: "POST",
          body: queryArg.errorReportRequest,
        }),
        invalidatesTags: ["ErrorReports"],
      }),
      listErrorReports: build.query<
        ListErrorReportsApiResponse,
        ListErrorReportsApiArg
      >({
        query: (queryArg) => ({
          url: `/errors`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["ErrorReports"],
      }),
      getSignInOptions: build.query<
        GetSignInOptionsApiResponse,
        GetSignInOptionsApiArg
      >({
        query: () => ({ url: `/auth/options` }),
        providesTags: ["Auth"],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      sendCode: build.mutation<SendCodeApiResponse, SendCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/codes`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/codes/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["Auth"],
      }),
      verifyFace: build.mutation<VerifyFaceApiResponse, VerifyFaceApiArg>({
        query: (queryArg) => ({
          url: `/auth/face`,
          method: "POST",
          body: queryArg.faceRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["Auth"],
      }),
      logOutEverywhere: build.mutation<
        LogOutEverywhereApiResponse,
        LogOutEverywhereApiArg
      >({
        query: () => ({ url: `/auth/logout-all`, method: "POST" }),
        invalidatesTags: ["Auth"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset`,
          method: "POST",
          body: queryArg.resetRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: "POST",
          body: queryArg.setPasswordRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "POST",
          body: queryArg.changePasswordRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Me"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.meUpdate,
        }),
        invalidatesTags: ["Me"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-entries`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            action: queryArg.action,
            subjectId: queryArg.subjectId,
          },
        }),
        providesTags: ["AuditEntries"],
      }),
      createDeletionRequest: build.mutation<
        CreateDeletionRequestApiResponse,
        CreateDeletionRequestApiArg
      >({
        query: () => ({ url: `/deletion-requests`, method: "POST" }),
        invalidatesTags: ["DeletionRequests"],
      }),
      listDeletionRequests: build.query<
        ListDeletionRequestsApiResponse,
        ListDeletionRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/deletion-requests`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            status: queryArg.status,
          },
        }),
        providesTags: ["DeletionRequests"],
      }),
      getMyDeletionRequest: build.query<
        GetMyDeletionRequestApiResponse,
        GetMyDeletionRequestApiArg
      >({
        query: () => ({ url: `/deletion-requests/mine` }),
        providesTags: ["DeletionRequests"],
      }),
      withdrawDeletionRequest: build.mutation<
        WithdrawDeletionRequestApiResponse,
        WithdrawDeletionRequestApiArg
      >({
        query: () => ({ url: `/deletion-requests/mine`, method: "DELETE" }),
        invalidatesTags: ["DeletionRequests"],
      }),
      completeDeletionRequest: build.mutation<
        CompleteDeletionRequestApiResponse,
        CompleteDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/deletion-requests/${queryArg.requestId}/complete`,
          method: "POST",
        }),
        invalidatesTags: ["DeletionRequests"],
      }),
      listOrganizations: build.query<
        ListOrganizationsApiResponse,
        ListOrganizationsApiArg
      >({
        query: (queryArg) => ({
          url: `/organizations`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            q: queryArg.q,
            type: queryArg["type"],
          },
        }),
        providesTags: ["Organizations"],
      }),
      createOrganization: build.mutation<
        CreateOrganizationApiResponse,
        CreateOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/organizations`,
          method: "POST",
          body: queryArg.organizationRequest,
        }),
        invalidatesTags: ["Organizations"],
      }),
      getOrganization: build.query<
        GetOrganizationApiResponse,
        GetOrganizationApiArg
      >({
        query: (queryArg) => ({ url: `/organizations/${queryArg.orgId}` }),
        providesTags: ["Organizations"],
      }),
      updateOrganization: build.mutation<
        UpdateOrganizationApiResponse,
        UpdateOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/organizations/${queryArg.orgId}`,
          method: "PATCH",
          body: queryArg.organizationRequest,
        }),
        invalidatesTags: ["Organizations"],
      }),
      listRoles: build.query<ListRolesApiResponse, ListRolesApiArg>({
        query: (queryArg) => ({
          url: `/roles`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Roles"],
      }),
      createRole: build.mutation<CreateRoleApiResponse, CreateRoleApiArg>({
        query: (queryArg) => ({
          url: `/roles`,
          method: "POST",
          body: queryArg.roleCreate,
        }),
        invalidatesTags: ["Roles"],
      }),
      getRole: build.query<GetRoleApiResponse, GetRoleApiArg>({
        query: (queryArg) => ({ url: `/roles/${queryArg.roleId}` }),
        providesTags: ["Roles"],
      }),
      updateRole: build.mutation<UpdateRoleApiResponse, UpdateRoleApiArg>({
        query: (queryArg) => ({
          url: `/roles/${queryArg.roleId}`,
          method: "PATCH",
          body: queryArg.roleUpdate,
        }),
        invalidatesTags: ["Roles"],
      }),
      deleteRole: build.mutation<DeleteRoleApiResponse, DeleteRoleApiArg>({
        query: (queryArg) => ({
          url: `/roles/${queryArg.roleId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Roles"],
      }),
      getSettings: build.query<GetSettingsApiResponse, GetSettingsApiArg>({
        query: () => ({ url: `/settings` }),
        providesTags: ["Settings"],
      }),
      updateSettings: build.mutation<
        UpdateSettingsApiResponse,
        UpdateSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/settings`,
          method: "PATCH",
          body: queryArg.settingsUpdate,
        }),
        invalidatesTags: ["Settings"],
      }),
      getSettingsOptions: build.query<
        GetSettingsOptionsApiResponse,
        GetSettingsOptionsApiArg
      >({
        query: () => ({ url: `/settings/options` }),
        providesTags: ["Settings"],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            q: queryArg.q,
            status: queryArg.status,
            roleId: queryArg.roleId,
            orgId: queryArg.orgId,
            hasSignedIn: queryArg.hasSignedIn,
          },
        }),
        providesTags: ["Users"],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          method: "POST",
          body: queryArg.userCreate,
        }),
        invalidatesTags: ["Users"],
      }),
      getUserCounts: build.query<GetUserCountsApiResponse, GetUserCountsApiArg>(
        {
          query: () => ({ url: `/users/counts` }),
          providesTags: ["Users"],
        },
      ),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({ url: `/users/${queryArg.userId}` }),
        providesTags: ["Users"],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ["Users"],
      }),
      inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}/invite`,
          method: "POST",
        }),
        invalidatesTags: ["Users"],
      }),
      resetUserPassword: build.mutation<
        ResetUserPasswordApiResponse,
        ResetUserPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}/reset-password`,
          method: "POST",
        }),
        invalidatesTags: ["Users"],
      }),
      resetUserFace: build.mutation<
        ResetUserFaceApiResponse,
        ResetUserFaceApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}/reset-face`,
          method: "POST",
        }),
        invalidatesTags: ["Users"],
      }),
      inviteWaitingUsers: build.mutation<
        InviteWaitingUsersApiResponse,
        InviteWaitingUsersApiArg
      >({
        query: () => ({ url: `/user-invitations`, method: "POST" }),
        invalidatesTags: ["Users"],
      }),
      createUserImport: build.mutation<
        CreateUserImportApiResponse,
        CreateUserImportApiArg
      >({
        query: (queryArg) => ({
          url: `/user-imports`,
          method: "POST",
          body: queryArg.importFile,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["Users"],
      }),
      downloadUserImportTemplate: build.query<
        DownloadUserImportTemplateApiResponse,
        DownloadUserImportTemplateApiArg
      >({
        query: () => ({ url: `/user-imports/template` }),
        providesTags: ["Users"],
      }),
      createSocketTicket: build.mutation<
        CreateSocketTicketApiResponse,
        CreateSocketTicketApiArg
      >({
        query: () => ({ url: `/auth/socket-tickets`, method: "POST" }),
        invalidatesTags: ["SocketTickets"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Notifications"],
      }),
      getUnreadNotificationCount: build.query<
        GetUnreadNotificationCountApiResponse,
        GetUnreadNotificationCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["Notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${queryArg.notificationId}/read`,
          method: "POST",
        }),
        invalidatesTags: ["Notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read-all`, method: "POST" }),
        invalidatesTags: ["Notifications"],
      }),
      listNotificationSettings: build.query<
        ListNotificationSettingsApiResponse,
        ListNotificationSettingsApiArg
      >({
        query: () => ({ url: `/notification-settings` }),
        providesTags: ["NotificationSettings"],
      }),
      updateNotificationSetting: build.mutation<
        UpdateNotificationSettingApiResponse,
        UpdateNotificationSettingApiArg
      >({
        query: (queryArg) => ({
          url: `/notification-settings`,
          method: "PATCH",
          body: queryArg.notificationSetting,
        }),
        invalidatesTags: ["NotificationSettings"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/push-token`,
          method: "PUT",
          body: queryArg.pushToken,
        }),
        invalidatesTags: ["PushTokens"],
      }),
      listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
        query: (queryArg) => ({
          url: `/threads`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            q: queryArg.q,
          },
        }),
        providesTags: ["Threads"],
      }),
      createThread: build.mutation<CreateThreadApiResponse, CreateThreadApiArg>(
        {
          query: (queryArg) => ({
            url: `/threads`,
            method: "POST",
            body: queryArg.threadCreate,
          }),
          invalidatesTags: ["Threads"],
        },
      ),
      getUnreadMessageCount: build.query<
        GetUnreadMessageCountApiResponse,
        GetUnreadMessageCountApiArg
      >({
        query: () => ({ url: `/threads/unread-count` }),
        providesTags: ["Threads"],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: (queryArg) => ({ url: `/threads/${queryArg.threadId}` }),
        providesTags: ["Threads"],
      }),
      listThreadMembers: build.query<
        ListThreadMembersApiResponse,
        ListThreadMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.threadId}/members`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["ThreadMembers"],
      }),
      markThreadRead: build.mutation<
        MarkThreadReadApiResponse,
        MarkThreadReadApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.threadId}/read`,
          method: "POST",
          body: queryArg.threadRead,
        }),
        invalidatesTags: ["Threads"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/threads/${queryArg.threadId}/messages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            after: queryArg.after,
          },
        }),
        providesTags: ["Messages"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/threads/${queryArg.threadId}/messages`,
          method: "POST",
          body: queryArg.messageCreate,
        }),
        invalidatesTags: ["Messages"],
      }),
      listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
        query: (queryArg) => ({
          url: `/contacts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            q: queryArg.q,
          },
        }),
        providesTags: ["Contacts"],
      }),
      uploadTravelPoints: build.mutation<
        UploadTravelPointsApiResponse,
        UploadTravelPointsApiArg
      >({
        query: (queryArg) => ({
          url: `/travel-points`,
          method: "POST",
          body: queryArg.travelPointBatch,
        }),
        invalidatesTags: ["TravelPoints"],
      }),
      reportTrackingStatus: build.mutation<
        ReportTrackingStatusApiResponse,
        ReportTrackingStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/tracking-status`,
          method: "POST",
          body: queryArg.trackingStatusReport,
        }),
        invalidatesTags: ["TravelPoints"],
      }),
      listLiveLocations: build.query<
        ListLiveLocationsApiResponse,
        ListLiveLocationsApiArg
      >({
        query: (queryArg) => ({
          url: `/live-locations`,
          params: {
            eventId: queryArg.eventId,
          },
        }),
        providesTags: ["LiveLocations"],
      }),
      listTravelHistory: build.query<
        ListTravelHistoryApiResponse,
        ListTravelHistoryApiArg
      >({
        query: (queryArg) => ({
          url: `/travel-history`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["TravelPoints"],
      }),
      listTravelPoints: build.query<
        ListTravelPointsApiResponse,
        ListTravelPointsApiArg
      >({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/travel-points`,
        }),
        providesTags: ["TravelPoints"],
      }),
      listVenues: build.query<ListVenuesApiResponse, ListVenuesApiArg>({
        query: (queryArg) => ({
          url: `/venues`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            q: queryArg.q,
          },
        }),
        providesTags: ["Venues"],
      }),
      createVenue: build.mutation<CreateVenueApiResponse, CreateVenueApiArg>({
        query: (queryArg) => ({
          url: `/venues`,
          method: "POST",
          body: queryArg.venueCreate,
        }),
        invalidatesTags: ["Venues"],
      }),
      getVenue: build.query<GetVenueApiResponse, GetVenueApiArg>({
        query: (queryArg) => ({ url: `/venues/${queryArg.venueId}` }),
        providesTags: ["Venues"],
      }),
      updateVenue: build.mutation<UpdateVenueApiResponse, UpdateVenueApiArg>({
        query: (queryArg) => ({
          url: `/venues/${queryArg.venueId}`,
          method: "PATCH",
          body: queryArg.venueUpdate,
        }),
        invalidatesTags: ["Venues"],
      }),
      deleteVenue: build.mutation<DeleteVenueApiResponse, DeleteVenueApiArg>({
        query: (queryArg) => ({
          url: `/venues/${queryArg.venueId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Venues"],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            period: queryArg.period,
            grouped: queryArg.grouped,
          },
        }),
        providesTags: ["Shifts"],
      }),
      createShifts: build.mutation<CreateShiftsApiResponse, CreateShiftsApiArg>(
        {
          query: (queryArg) => ({
            url: `/shifts`,
            method: "POST",
            body: queryArg.shiftCreate,
          }),
          invalidatesTags: [
            "Shifts",
            "Staffing",
            "Events",
            "Roster",
            "Dashboard",
          ],
        },
      ),
      getShift: build.query<GetShiftApiResponse, GetShiftApiArg>({
        query: (queryArg) => ({ url: `/shifts/${queryArg.shiftId}` }),
        providesTags: ["Shifts"],
      }),
      updateShift: build.mutation<UpdateShiftApiResponse, UpdateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}`,
          method: "PATCH",
          body: queryArg.shiftUpdate,
        }),
        invalidatesTags: [
          "Shifts",
          "Staffing",
          "Events",
          "Roster",
          "Dashboard",
        ],
      }),
      claimShift: build.mutation<ClaimShiftApiResponse, ClaimShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/claim`,
          method: "POST",
          body: queryArg.shiftClaim,
        }),
        invalidatesTags: ["Shifts"],
      }),
      confirmShift: build.mutation<ConfirmShiftApiResponse, ConfirmShiftApiArg>(
        {
          query: (queryArg) => ({
            url: `/shifts/${queryArg.shiftId}/confirm`,
            method: "POST",
          }),
          invalidatesTags: ["Shifts"],
        },
      ),
      releaseShift: build.mutation<ReleaseShiftApiResponse, ReleaseShiftApiArg>(
        {
          query: (queryArg) => ({
            url: `/shifts/${queryArg.shiftId}/release`,
            method: "POST",
            body: queryArg.shiftRelease,
          }),
          invalidatesTags: ["Shifts"],
        },
      ),
      markOnTheWay: build.mutation<MarkOnTheWayApiResponse, MarkOnTheWayApiArg>(
        {
          query: (queryArg) => ({
            url: `/shifts/${queryArg.shiftId}/on-the-way`,
            method: "POST",
          }),
          invalidatesTags: ["Shifts"],
        },
      ),
      getUnavailableDates: build.query<
        GetUnavailableDatesApiResponse,
        GetUnavailableDatesApiArg
      >({
        query: () => ({ url: `/unavailable-dates` }),
        providesTags: ["Availability"],
      }),
      replaceUnavailableDates: build.mutation<
        ReplaceUnavailableDatesApiResponse,
        ReplaceUnavailableDatesApiArg
      >({
        query: (queryArg) => ({
          url: `/unavailable-dates`,
          method: "PUT",
          body: queryArg.unavailableDates,
        }),
        invalidatesTags: ["Availability"],
      }),
      createClockEvent: build.mutation<
        CreateClockEventApiResponse,
        CreateClockEventApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-events`,
          method: "POST",
          body: queryArg.clockEventCreate,
        }),
        invalidatesTags: ["ClockEvents"],
      }),
      listPendingClockEvents: build.query<
        ListPendingClockEventsApiResponse,
        ListPendingClockEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-events/pending`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            eventId: queryArg.eventId,
          },
        }),
        providesTags: ["ClockEvents"],
      }),
      listShiftClockEvents: build.query<
        ListShiftClockEventsApiResponse,
        ListShiftClockEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/clock-events`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["ClockEvents"],
      }),
      confirmClockEvent: build.mutation<
        ConfirmClockEventApiResponse,
        ConfirmClockEventApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-events/${queryArg.clockEventId}/confirm`,
          method: "POST",
        }),
        invalidatesTags: ["ClockEvents"],
      }),
      rejectClockEvent: build.mutation<
        RejectClockEventApiResponse,
        RejectClockEventApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-events/${queryArg.clockEventId}/reject`,
          method: "POST",
          body: queryArg.clockEventRejection,
        }),
        invalidatesTags: ["ClockEvents"],
      }),
      confirmClockEvents: build.mutation<
        ConfirmClockEventsApiResponse,
        ConfirmClockEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-events/confirm`,
          method: "POST",
          body: queryArg.clockEventBatch,
        }),
        invalidatesTags: ["ClockEvents"],
      }),
      rejectClockEvents: build.mutation<
        RejectClockEventsApiResponse,
        RejectClockEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-events/reject`,
          method: "POST",
          body: queryArg.clockEventBatchRejection,
        }),
        invalidatesTags: ["ClockEvents"],
      }),
      markNoShow: build.mutation<MarkNoShowApiResponse, MarkNoShowApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/no-show`,
          method: "POST",
        }),
        invalidatesTags: ["ClockEvents"],
      }),
      clearNoShow: build.mutation<ClearNoShowApiResponse, ClearNoShowApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/no-show`,
          method: "DELETE",
        }),
        invalidatesTags: ["ClockEvents"],
      }),
      listTimesheets: build.query<
        ListTimesheetsApiResponse,
        ListTimesheetsApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            status: queryArg.status,
            shiftId: queryArg.shiftId,
            eventId: queryArg.eventId,
            userId: queryArg.userId,
            toSubmit: queryArg.toSubmit,
          },
        }),
        providesTags: ["Timesheets"],
      }),
      createTimesheet: build.mutation<
        CreateTimesheetApiResponse,
        CreateTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets`,
          method: "POST",
          body: queryArg.timesheetCreate,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      getTimesheetSummary: build.query<
        GetTimesheetSummaryApiResponse,
        GetTimesheetSummaryApiArg
      >({
        query: () => ({ url: `/timesheets/summary` }),
        providesTags: ["Timesheets"],
      }),
      getTimesheet: build.query<GetTimesheetApiResponse, GetTimesheetApiArg>({
        query: (queryArg) => ({ url: `/timesheets/${queryArg.timesheetId}` }),
        providesTags: ["Timesheets"],
      }),
      updateTimesheet: build.mutation<
        UpdateTimesheetApiResponse,
        UpdateTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/${queryArg.timesheetId}`,
          method: "PATCH",
          body: queryArg.timesheetUpdate,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      submitTimesheet: build.mutation<
        SubmitTimesheetApiResponse,
        SubmitTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/${queryArg.timesheetId}/submit`,
          method: "POST",
          body: queryArg.timesheetVersion,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      approveTimesheet: build.mutation<
        ApproveTimesheetApiResponse,
        ApproveTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/${queryArg.timesheetId}/approve`,
          method: "POST",
          body: queryArg.timesheetVersion,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      rejectTimesheet: build.mutation<
        RejectTimesheetApiResponse,
        RejectTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/${queryArg.timesheetId}/reject`,
          method: "POST",
          body: queryArg.timesheetRejection,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      adjustTimesheet: build.mutation<
        AdjustTimesheetApiResponse,
        AdjustTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/${queryArg.timesheetId}/adjust`,
          method: "POST",
          body: queryArg.timesheetAdjust,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      createPayAdjustment: build.mutation<
        CreatePayAdjustmentApiResponse,
        CreatePayAdjustmentApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/${queryArg.timesheetId}/pay-adjustments`,
          method: "POST",
          body: queryArg.payAdjustmentCreate,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      listTimesheetQueue: build.query<
        ListTimesheetQueueApiResponse,
        ListTimesheetQueueApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheet-queue`,
          params: {
            eventId: queryArg.eventId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Timesheets"],
      }),
      listMissingTimesheets: build.query<
        ListMissingTimesheetsApiResponse,
        ListMissingTimesheetsApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheet-queue/missing`,
          params: {
            eventId: queryArg.eventId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Timesheets"],
      }),
      getTimesheetQueueSummary: build.query<
        GetTimesheetQueueSummaryApiResponse,
        GetTimesheetQueueSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheet-queue/summary`,
          params: {
            eventId: queryArg.eventId,
          },
        }),
        providesTags: ["Timesheets"],
      }),
      approveTimesheetsAsScheduled: build.mutation<
        ApproveTimesheetsAsScheduledApiResponse,
        ApproveTimesheetsAsScheduledApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheet-queue/approve`,
          method: "POST",
          body: queryArg.bulkApproval,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      dismissMissingTimesheet: build.mutation<
        DismissMissingTimesheetApiResponse,
        DismissMissingTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheet-queue/dismiss`,
          method: "POST",
          body: queryArg.dismissal,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      listPayRuns: build.query<ListPayRunsApiResponse, ListPayRunsApiArg>({
        query: (queryArg) => ({
          url: `/pay-runs`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["PayRuns"],
      }),
      createPayRun: build.mutation<CreatePayRunApiResponse, CreatePayRunApiArg>(
        {
          query: (queryArg) => ({
            url: `/pay-runs`,
            method: "POST",
            body: queryArg.payRunDates,
          }),
          invalidatesTags: ["PayRuns"],
        },
      ),
      previewPayRun: build.query<PreviewPayRunApiResponse, PreviewPayRunApiArg>(
        {
          query: (queryArg) => ({
            url: `/pay-runs/preview`,
            params: {
              from: queryArg["from"],
              to: queryArg.to,
            },
          }),
          providesTags: ["PayRuns"],
        },
      ),
      listPayRunPreviewShifts: build.query<
        ListPayRunPreviewShiftsApiResponse,
        ListPayRunPreviewShiftsApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-runs/preview/shifts`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            state: queryArg.state,
          },
        }),
        providesTags: ["PayRuns"],
      }),
      getPayRun: build.query<GetPayRunApiResponse, GetPayRunApiArg>({
        query: (queryArg) => ({ url: `/pay-runs/${queryArg.payRunId}` }),
        providesTags: ["PayRuns"],
      }),
      deletePayRun: build.mutation<DeletePayRunApiResponse, DeletePayRunApiArg>(
        {
          query: (queryArg) => ({
            url: `/pay-runs/${queryArg.payRunId}`,
            method: "DELETE",
          }),
          invalidatesTags: ["PayRuns"],
        },
      ),
      markPayRunPaid: build.mutation<
        MarkPayRunPaidApiResponse,
        MarkPayRunPaidApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-runs/${queryArg.payRunId}/mark-paid`,
          method: "POST",
          body: queryArg.payRunPayment,
        }),
        invalidatesTags: ["PayRuns"],
      }),
      listPayRunPeriods: build.query<
        ListPayRunPeriodsApiResponse,
        ListPayRunPeriodsApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-runs/${queryArg.payRunId}/pay-periods`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["PayRuns"],
      }),
      exportPayRun: build.query<ExportPayRunApiResponse, ExportPayRunApiArg>({
        query: (queryArg) => ({
          url: `/pay-runs/${queryArg.payRunId}/export`,
          params: {
            format: queryArg.format,
          },
        }),
        providesTags: ["PayRuns"],
      }),
      listPayPeriods: build.query<
        ListPayPeriodsApiResponse,
        ListPayPeriodsApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["PayPeriods"],
      }),
      getPaySummary: build.query<GetPaySummaryApiResponse, GetPaySummaryApiArg>(
        {
          query: () => ({ url: `/pay-periods/summary` }),
          providesTags: ["PayPeriods"],
        },
      ),
      getPayPeriod: build.query<GetPayPeriodApiResponse, GetPayPeriodApiArg>({
        query: (queryArg) => ({ url: `/pay-periods/${queryArg.payPeriodId}` }),
        providesTags: ["PayPeriods"],
      }),
      downloadPayslip: build.query<
        DownloadPayslipApiResponse,
        DownloadPayslipApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods/${queryArg.payPeriodId}/payslip`,
        }),
        providesTags: ["PayPeriods"],
      }),
      listPositions: build.query<ListPositionsApiResponse, ListPositionsApiArg>(
        {
          query: (queryArg) => ({
            url: `/positions`,
            params: {
              limit: queryArg.limit,
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["Positions"],
        },
      ),
      createPosition: build.mutation<
        CreatePositionApiResponse,
        CreatePositionApiArg
      >({
        query: (queryArg) => ({
          url: `/positions`,
          method: "POST",
          body: queryArg.positionCreate,
        }),
        invalidatesTags: ["Positions"],
      }),
      getPosition: build.query<GetPositionApiResponse, GetPositionApiArg>({
        query: (queryArg) => ({ url: `/positions/${queryArg.positionId}` }),
        providesTags: ["Positions"],
      }),
      updatePosition: build.mutation<
        UpdatePositionApiResponse,
        UpdatePositionApiArg
      >({
        query: (queryArg) => ({
          url: `/positions/${queryArg.positionId}`,
          method: "PATCH",
          body: queryArg.positionUpdate,
        }),
        invalidatesTags: ["Positions"],
      }),
      deletePosition: build.mutation<
        DeletePositionApiResponse,
        DeletePositionApiArg
      >({
        query: (queryArg) => ({
          url: `/positions/${queryArg.positionId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Positions"],
      }),
      listPositionWorkers: build.query<
        ListPositionWorkersApiResponse,
        ListPositionWorkersApiArg
      >({
        query: (queryArg) => ({
          url: `/positions/${queryArg.positionId}/workers`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            q: queryArg.q,
            membersOnly: queryArg.membersOnly,
          },
        }),
        providesTags: ["Positions"],
      }),
      addPositionMember: build.mutation<
        AddPositionMemberApiResponse,
        AddPositionMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/positions/${queryArg.positionId}/members/${queryArg.userId}`,
          method: "PUT",
        }),
        invalidatesTags: ["Positions"],
      }),
      removePositionMember: build.mutation<
        RemovePositionMemberApiResponse,
        RemovePositionMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/positions/${queryArg.positionId}/members/${queryArg.userId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Positions"],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            period: queryArg.period,
            from: queryArg["from"],
            to: queryArg.to,
            q: queryArg.q,
          },
        }),
        providesTags: ["Events"],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          method: "POST",
          body: queryArg.eventCreate,
        }),
        invalidatesTags: [
          "Shifts",
          "Staffing",
          "Events",
          "Roster",
          "Dashboard",
        ],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({ url: `/events/${queryArg.eventId}` }),
        providesTags: ["Events"],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${queryArg.eventId}`,
          method: "PATCH",
          body: queryArg.eventUpdate,
        }),
        invalidatesTags: [
          "Shifts",
          "Staffing",
          "Events",
          "Roster",
          "Dashboard",
        ],
      }),
      getEventOptions: build.query<
        GetEventOptionsApiResponse,
        GetEventOptionsApiArg
      >({
        query: () => ({ url: `/event-options` }),
        providesTags: ["Events", "Organizations", "Users"],
      }),
      cancelEvent: build.mutation<CancelEventApiResponse, CancelEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${queryArg.eventId}/cancel`,
          method: "POST",
        }),
        invalidatesTags: [
          "Shifts",
          "Staffing",
          "Events",
          "Roster",
          "Dashboard",
        ],
      }),
      duplicateEvent: build.mutation<
        DuplicateEventApiResponse,
        DuplicateEventApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.eventId}/duplicate`,
          method: "POST",
          body: queryArg.eventDuplicate,
        }),
        invalidatesTags: [
          "Shifts",
          "Staffing",
          "Events",
          "Roster",
          "Dashboard",
        ],
      }),
      cancelShift: build.mutation<CancelShiftApiResponse, CancelShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/cancel`,
          method: "POST",
        }),
        invalidatesTags: [
          "Shifts",
          "Staffing",
          "Events",
          "Roster",
          "Dashboard",
        ],
      }),
      replaceAssignee: build.mutation<
        ReplaceAssigneeApiResponse,
        ReplaceAssigneeApiArg
      >({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/replace`,
          method: "POST",
          body: queryArg.assignee,
        }),
        invalidatesTags: [
          "Shifts",
          "Staffing",
          "Events",
          "Roster",
          "Dashboard",
        ],
      }),
      updateShifts: build.mutation<UpdateShiftsApiResponse, UpdateShiftsApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${queryArg.eventId}/shifts`,
            method: "PATCH",
            body: queryArg.shiftBatchUpdate,
          }),
          invalidatesTags: [
            "Shifts",
            "Staffing",
            "Events",
            "Roster",
            "Dashboard",
          ],
        },
      ),
      cancelShifts: build.mutation<CancelShiftsApiResponse, CancelShiftsApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${queryArg.eventId}/shifts/cancel`,
            method: "POST",
            body: queryArg.shiftBatch,
          }),
          invalidatesTags: [
            "Shifts",
            "Staffing",
            "Events",
            "Roster",
            "Dashboard",
          ],
        },
      ),
      fillShifts: build.mutation<FillShiftsApiResponse, FillShiftsApiArg>({
        query: (queryArg) => ({
          url: `/events/${queryArg.eventId}/assignments`,
          method: "POST",
          body: queryArg.assignmentBatch,
        }),
        invalidatesTags: [
          "Shifts",
          "Staffing",
          "Events",
          "Roster",
          "Dashboard",
        ],
      }),
      listCandidates: build.query<
        ListCandidatesApiResponse,
        ListCandidatesApiArg
      >({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.shiftId}/candidates`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            q: queryArg.q,
          },
        }),
        providesTags: ["Staffing"],
      }),
      listProposals: build.query<ListProposalsApiResponse, ListProposalsApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${queryArg.eventId}/proposals`,
          }),
          providesTags: ["Staffing"],
        },
      ),
      listReadinessGaps: build.query<
        ListReadinessGapsApiResponse,
        ListReadinessGapsApiArg
      >({
        query: (queryArg) => ({ url: `/events/${queryArg.eventId}/readiness` }),
        providesTags: ["Staffing"],
      }),
      remindUnconfirmedWorkers: build.mutation<
        RemindUnconfirmedWorkersApiResponse,
        RemindUnconfirmedWorkersApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${queryArg.eventId}/confirmation-reminders`,
          method: "POST",
        }),
        invalidatesTags: ["Staffing"],
      }),
      getRoster: build.query<GetRosterApiResponse, GetRosterApiArg>({
        query: (queryArg) => ({ url: `/events/${queryArg.eventId}/roster` }),
        providesTags: ["Roster"],
      }),
      addWalkIn: build.mutation<AddWalkInApiResponse, AddWalkInApiArg>({
        query: (queryArg) => ({
          url: `/events/${queryArg.eventId}/walk-ins`,
          method: "POST",
          body: queryArg.walkIn,
        }),
        invalidatesTags: ["Roster", "Staffing", "Events", "Dashboard"],
      }),
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: () => ({ url: `/dashboard` }),
        providesTags: ["Dashboard"],
      }),
      listClockedInShifts: build.query<
        ListClockedInShiftsApiResponse,
        ListClockedInShiftsApiArg
      >({
        query: (queryArg) => ({
          url: `/dashboard/clocked-in`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Dashboard"],
      }),
      listUnfilledShifts: build.query<
        ListUnfilledShiftsApiResponse,
        ListUnfilledShiftsApiArg
      >({
        query: (queryArg) => ({
          url: `/dashboard/unfilled`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Dashboard"],
      }),
      uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
        query: (queryArg) => ({
          url: `/files`,
          method: "POST",
          body: queryArg.fileUpload,
        }),
        invalidatesTags: ["Files"],
      }),
      downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
        query: (queryArg) => ({ url: `/files/${queryArg.fileId}` }),
        providesTags: ["Files"],
      }),
      listCertifications: build.query<
        ListCertificationsApiResponse,
        ListCertificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            userId: queryArg.userId,
            reviewStatus: queryArg.reviewStatus,
          },
        }),
        providesTags: ["Certifications"],
      }),
      createCertification: build.mutation<
        CreateCertificationApiResponse,
        CreateCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications`,
          method: "POST",
          body: queryArg.certificationCreate,
        }),
        invalidatesTags: ["Certifications"],
      }),
      listLapsingCertifications: build.query<
        ListLapsingCertificationsApiResponse,
        ListLapsingCertificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications/lapsing`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Certifications"],
      }),
      listMissingCertifications: build.query<
        ListMissingCertificationsApiResponse,
        ListMissingCertificationsApiArg
      >({
        query: () => ({ url: `/certifications/missing` }),
        providesTags: ["Certifications", "Shifts"],
      }),
      listCertificationNames: build.query<
        ListCertificationNamesApiResponse,
        ListCertificationNamesApiArg
      >({
        query: () => ({ url: `/certifications/names` }),
        providesTags: ["Certifications"],
      }),
      getCertification: build.query<
        GetCertificationApiResponse,
        GetCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications/${queryArg.certificationId}`,
        }),
        providesTags: ["Certifications"],
      }),
      updateCertification: build.mutation<
        UpdateCertificationApiResponse,
        UpdateCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications/${queryArg.certificationId}`,
          method: "PATCH",
          body: queryArg.certificationUpdate,
        }),
        invalidatesTags: ["Certifications"],
      }),
      deleteCertification: build.mutation<
        DeleteCertificationApiResponse,
        DeleteCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications/${queryArg.certificationId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Certifications"],
      }),
      verifyCertification: build.mutation<
        VerifyCertificationApiResponse,
        VerifyCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications/${queryArg.certificationId}/verify`,
          method: "POST",
          body: queryArg.certificationVerification,
        }),
        invalidatesTags: ["Certifications"],
      }),
      rejectCertification: build.mutation<
        RejectCertificationApiResponse,
        RejectCertificationApiArg
      >({
        query: (queryArg) => ({
          url: `/certifications/${queryArg.certificationId}/reject`,
          method: "POST",
          body: queryArg.certificationRejection,
        }),
        invalidatesTags: ["Certifications"],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>(
        {
          query: (queryArg) => ({
            url: `/documents`,
            params: {
              limit: queryArg.limit,
              cursor: queryArg.cursor,
              userId: queryArg.userId,
            },
          }),
          providesTags: ["Documents"],
        },
      ),
      createDocument: build.mutation<
        CreateDocumentApiResponse,
        CreateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents`,
          method: "POST",
          body: queryArg.documentCreate,
        }),
        invalidatesTags: ["Documents"],
      }),
      getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
        query: (queryArg) => ({ url: `/documents/${queryArg.documentId}` }),
        providesTags: ["Documents"],
      }),
      updateDocument: build.mutation<
        UpdateDocumentApiResponse,
        UpdateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.documentId}`,
          method: "PATCH",
          body: queryArg.documentUpdate,
        }),
        invalidatesTags: ["Documents"],
      }),
      deleteDocument: build.mutation<
        DeleteDocumentApiResponse,
        DeleteDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.documentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Documents"],
      }),
      listTrainingModules: build.query<
        ListTrainingModulesApiResponse,
        ListTrainingModulesApiArg
      >({
        query: (queryArg) => ({
          url: `/training-modules`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Training"],
      }),
      createTrainingModule: build.mutation<
        CreateTrainingModuleApiResponse,
        CreateTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training-modules`,
          method: "POST",
          body: queryArg.trainingModuleCreate,
        }),
        invalidatesTags: ["Training"],
      }),
      getTrainingModule: build.query<
        GetTrainingModuleApiResponse,
        GetTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training-modules/${queryArg.moduleId}`,
        }),
        providesTags: ["Training"],
      }),
      updateTrainingModule: build.mutation<
        UpdateTrainingModuleApiResponse,
        UpdateTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training-modules/${queryArg.moduleId}`,
          method: "PATCH",
          body: queryArg.trainingModuleUpdate,
        }),
        invalidatesTags: ["Training"],
      }),
      deleteTrainingModule: build.mutation<
        DeleteTrainingModuleApiResponse,
        DeleteTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training-modules/${queryArg.moduleId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Training"],
      }),
      listTrainingCandidates: build.query<
        ListTrainingCandidatesApiResponse,
        ListTrainingCandidatesApiArg
      >({
        query: (queryArg) => ({
          url: `/training-modules/${queryArg.moduleId}/candidates`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            q: queryArg.q,
          },
        }),
        providesTags: ["Training"],
      }),
      assignTrainingModule: build.mutation<
        AssignTrainingModuleApiResponse,
        AssignTrainingModuleApiArg
      >({
        query: (queryArg) => ({
          url: `/training-modules/${queryArg.moduleId}/assign`,
          method: "POST",
          body: queryArg.moduleAssignment,
        }),
        invalidatesTags: ["Training"],
      }),
      listTrainingAssignments: build.query<
        ListTrainingAssignmentsApiResponse,
        ListTrainingAssignmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/training-assignments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
            userId: queryArg.userId,
            moduleId: queryArg.moduleId,
            status: queryArg.status,
          },
        }),
        providesTags: ["Training"],
      }),
      createTrainingAssignment: build.mutation<
        CreateTrainingAssignmentApiResponse,
        CreateTrainingAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/training-assignments`,
          method: "POST",
          body: queryArg.trainingAssignmentCreate,
        }),
        invalidatesTags: ["Training"],
      }),
      getTrainingSummary: build.query<
        GetTrainingSummaryApiResponse,
        GetTrainingSummaryApiArg
      >({
        query: () => ({ url: `/training-assignments/summary` }),
        providesTags: ["Training"],
      }),
      getTrainingAssignment: build.query<
        GetTrainingAssignmentApiResponse,
        GetTrainingAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/training-assignments/${queryArg.assignmentId}`,
        }),
        providesTags: ["Training"],
      }),
      updateTrainingAssignment: build.mutation<
        UpdateTrainingAssignmentApiResponse,
        UpdateTrainingAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/training-assignments/${queryArg.assignmentId}`,
          method: "PATCH",
          body: queryArg.trainingDueDate,
        }),
        invalidatesTags: ["Training"],
      }),
      deleteTrainingAssignment: build.mutation<
        DeleteTrainingAssignmentApiResponse,
        DeleteTrainingAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/training-assignments/${queryArg.assignmentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Training"],
      }),
      completeTrainingAssignment: build.mutation<
        CompleteTrainingAssignmentApiResponse,
        CompleteTrainingAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/training-assignments/${queryArg.assignmentId}/complete`,
          method: "POST",
          body: queryArg.trainingAttempt,
        }),
        invalidatesTags: ["Training"],
      }),
      getPositionRequirements: build.query<
        GetPositionRequirementsApiResponse,
        GetPositionRequirementsApiArg
      >({
        query: (queryArg) => ({
          url: `/positions/${queryArg.positionId}/requirements`,
        }),
        providesTags: ["Positions"],
      }),
      setPositionRequirements: build.mutation<
        SetPositionRequirementsApiResponse,
        SetPositionRequirementsApiArg
      >({
        query: (queryArg) => ({
          url: `/positions/${queryArg.positionId}/requirements`,
          method: "PUT",
          body: queryArg.positionRequirementsUpdate,
        }),
        invalidatesTags: ["Positions"],
      }),
      listIncidents: build.query<ListIncidentsApiResponse, ListIncidentsApiArg>(
        {
          query: (queryArg) => ({
            url: `/incidents`,
            params: {
              limit: queryArg.limit,
              cursor: queryArg.cursor,
              eventId: queryArg.eventId,
              status: queryArg.status,
            },
          }),
          providesTags: ["Incidents"],
        },
      ),
      createIncident: build.mutation<
        CreateIncidentApiResponse,
        CreateIncidentApiArg
      >({
        query: (queryArg) => ({
          url: `/incidents`,
          method: "POST",
          body: queryArg.incidentCreate,
        }),
        invalidatesTags: ["Incidents"],
      }),
      getIncident: build.query<GetIncidentApiResponse, GetIncidentApiArg>({
        query: (queryArg) => ({ url: `/incidents/${queryArg.incidentId}` }),
        providesTags: ["Incidents"],
      }),
      resolveIncident: build.mutation<
        ResolveIncidentApiResponse,
        ResolveIncidentApiArg
      >({
        query: (queryArg) => ({
          url: `/incidents/${queryArg.incidentId}/resolve`,
          method: "POST",
          body: queryArg.incidentResolution,
        }),
        invalidatesTags: ["Incidents"],
      }),
      reopenIncident: build.mutation<
        ReopenIncidentApiResponse,
        ReopenIncidentApiArg
      >({
        query: (queryArg) => ({
          url: `/incidents/${queryArg.incidentId}/reopen`,
          method: "POST",
        }),
        invalidatesTags: ["Incidents"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 OK */ Health;
export type GetReadinessApiArg = void;
export type CreateErrorReportApiResponse =
  /** status 201 Created */ ErrorReport;
export type CreateErrorReportApiArg = {
  errorReportRequest: ErrorReportRequest;
};
export type ListErrorReportsApiResponse = /** status 200 OK */ ErrorReportPage;
export type ListErrorReportsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetSignInOptionsApiResponse = /** status 200 OK */ SignInOptions;
export type GetSignInOptionsApiArg = void;
export type LogInApiResponse = /** status 200 OK */ SignIn;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type SendCodeApiResponse = unknown;
export type SendCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 OK */ SignIn;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type VerifyFaceApiResponse = /** status 200 OK */ Session;
export type VerifyFaceApiArg = {
  faceRequest: FaceRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type LogOutEverywhereApiResponse = unknown;
export type LogOutEverywhereApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  resetRequest: ResetRequest;
};
export type SetPasswordApiResponse = unknown;
export type SetPasswordApiArg = {
  setPasswordRequest: SetPasswordRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type GetMeApiResponse = /** status 200 OK */ Me;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ Me;
export type UpdateMeApiArg = {
  meUpdate: MeUpdate;
};
export type ListAuditEntriesApiResponse = /** status 200 OK */ AuditEntryPage;
export type ListAuditEntriesApiArg = {
  limit?: number;
  cursor?: string;
  action?:
    | "settings_changed"
    | "user_created"
    | "user_changed"
    | "user_deleted"
    | "users_imported"
    | "password_reset"
    | "role_created"
    | "role_changed"
    | "role_deleted"
    | "face_enrolled"
    | "face_reset"
    | "rate_changed"
    | "worked_time_changed"
    | "own_time_reviewed";
  subjectId?: string;
};
export type CreateDeletionRequestApiResponse =
  /** status 201 Created */ DeletionRequest;
export type CreateDeletionRequestApiArg = void;
export type ListDeletionRequestsApiResponse =
  /** status 200 OK */ DeletionRequestPage;
export type ListDeletionRequestsApiArg = {
  limit?: number;
  cursor?: string;
  status?: "pending" | "done";
};
export type GetMyDeletionRequestApiResponse =
  /** status 200 OK */ DeletionRequest;
export type GetMyDeletionRequestApiArg = void;
export type WithdrawDeletionRequestApiResponse = unknown;
export type WithdrawDeletionRequestApiArg = void;
export type CompleteDeletionRequestApiResponse =
  /** status 200 OK */ DeletionRequest;
export type CompleteDeletionRequestApiArg = {
  requestId: string;
};
export type ListOrganizationsApiResponse =
  /** status 200 OK */ OrganizationPage;
export type ListOrganizationsApiArg = {
  limit?: number;
  cursor?: string;
  q?: string;
  type?: "agency" | "client";
};
export type CreateOrganizationApiResponse =
  /** status 201 Created */ Organization;
export type CreateOrganizationApiArg = {
  organizationRequest: OrganizationRequest;
};
export type GetOrganizationApiResponse = /** status 200 OK */ Organization;
export type GetOrganizationApiArg = {
  orgId: string;
};
export type UpdateOrganizationApiResponse = /** status 200 OK */ Organization;
export type UpdateOrganizationApiArg = {
  orgId: string;
  organizationRequest: OrganizationRequest;
};
export type ListRolesApiResponse = /** status 200 OK */ RolePage;
export type ListRolesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateRoleApiResponse = /** status 201 Created */ Role;
export type CreateRoleApiArg = {
  roleCreate: RoleCreate;
};
export type GetRoleApiResponse = /** status 200 OK */ Role;
export type GetRoleApiArg = {
  roleId: string;
};
export type UpdateRoleApiResponse = /** status 200 OK */ Role;
export type UpdateRoleApiArg = {
  roleId: string;
  roleUpdate: RoleUpdate;
};
export type DeleteRoleApiResponse = unknown;
export type DeleteRoleApiArg = {
  roleId: string;
};
export type GetSettingsApiResponse = /** status 200 OK */ Settings;
export type GetSettingsApiArg = void;
export type UpdateSettingsApiResponse = /** status 200 OK */ Settings;
export type UpdateSettingsApiArg = {
  settingsUpdate: SettingsUpdate;
};
export type GetSettingsOptionsApiResponse =
  /** status 200 OK */ SettingsOptions;
export type GetSettingsOptionsApiArg = void;
export type ListUsersApiResponse = /** status 200 OK */ UserPage;
export type ListUsersApiArg = {
  limit?: number;
  cursor?: string;
  q?: string;
  status?: "active" | "deactivated" | "deletion_requested";
  roleId?: string;
  orgId?: string;
  /** False lists the active users who have never signed in. */
  hasSignedIn?: boolean;
};
export type CreateUserApiResponse = /** status 201 Created */ User;
export type CreateUserApiArg = {
  userCreate: UserCreate;
};
export type GetUserCountsApiResponse = /** status 200 OK */ UserCounts;
export type GetUserCountsApiArg = void;
export type GetUserApiResponse = /** status 200 OK */ User;
export type GetUserApiArg = {
  userId: string;
};
export type UpdateUserApiResponse = /** status 200 OK */ User;
export type UpdateUserApiArg = {
  userId: string;
  userUpdate: UserUpdate;
};
export type InviteUserApiResponse = /** status 200 OK */ User;
export type InviteUserApiArg = {
  userId: string;
};
export type ResetUserPasswordApiResponse = /** status 200 OK */ User;
export type ResetUserPasswordApiArg = {
  userId: string;
};
export type ResetUserFaceApiResponse = /** status 200 OK */ User;
export type ResetUserFaceApiArg = {
  userId: string;
};
export type InviteWaitingUsersApiResponse =
  /** status 200 OK */ InvitationBatch;
export type InviteWaitingUsersApiArg = void;
export type CreateUserImportApiResponse = /** status 200 OK */ UserImport;
export type CreateUserImportApiArg = {
  dryRun?: boolean;
  importFile: ImportFile;
};
export type DownloadUserImportTemplateApiResponse =
  /** status 200 The file */ Blob;
export type DownloadUserImportTemplateApiArg = void;
export type CreateSocketTicketApiResponse =
  /** status 201 Created */ SocketTicket;
export type CreateSocketTicketApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetUnreadNotificationCountApiResponse =
  /** status 200 OK */ UnreadCount;
export type GetUnreadNotificationCountApiArg = void;
export type MarkNotificationReadApiResponse = /** status 200 OK */ Notification;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type ListNotificationSettingsApiResponse =
  /** status 200 OK */ NotificationSettingList;
export type ListNotificationSettingsApiArg = void;
export type UpdateNotificationSettingApiResponse =
  /** status 200 OK */ NotificationSettingList;
export type UpdateNotificationSettingApiArg = {
  notificationSetting: NotificationSetting;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushToken: PushToken;
};
export type ListThreadsApiResponse = /** status 200 OK */ ThreadPage;
export type ListThreadsApiArg = {
  limit?: number;
  cursor?: string;
  q?: string;
};
export type CreateThreadApiResponse = /** status 201 Created */ Thread;
export type CreateThreadApiArg = {
  threadCreate: ThreadCreate;
};
export type GetUnreadMessageCountApiResponse = /** status 200 OK */ UnreadCount;
export type GetUnreadMessageCountApiArg = void;
export type GetThreadApiResponse = /** status 200 OK */ Thread;
export type GetThreadApiArg = {
  threadId: string;
};
export type ListThreadMembersApiResponse =
  /** status 200 OK */ ThreadMemberPage;
export type ListThreadMembersApiArg = {
  threadId: string;
  limit?: number;
  cursor?: string;
};
export type MarkThreadReadApiResponse = /** status 200 OK */ Thread;
export type MarkThreadReadApiArg = {
  threadId: string;
  threadRead: ThreadRead;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  threadId: string;
  limit?: number;
  cursor?: string;
  after?: string;
};
export type SendMessageApiResponse =
  | /** status 200 The id was already stored */ Message
  | /** status 201 Created */ Message;
export type SendMessageApiArg = {
  threadId: string;
  messageCreate: MessageCreate;
};
export type ListContactsApiResponse = /** status 200 OK */ ContactPage;
export type ListContactsApiArg = {
  limit?: number;
  cursor?: string;
  q?: string;
};
export type UploadTravelPointsApiResponse =
  /** status 200 OK */ TravelPointUpload;
export type UploadTravelPointsApiArg = {
  travelPointBatch: TravelPointBatch;
};
export type ReportTrackingStatusApiResponse = /** status 200 OK */ TrackingEnd;
export type ReportTrackingStatusApiArg = {
  shiftId: string;
  trackingStatusReport: TrackingStatusReport;
};
export type ListLiveLocationsApiResponse = /** status 200 OK */ LiveMap;
export type ListLiveLocationsApiArg = {
  /** By default, all of the caller's events. */
  eventId?: string;
};
export type ListTravelHistoryApiResponse =
  /** status 200 OK */ TravelHistoryEntryPage;
export type ListTravelHistoryApiArg = {
  limit?: number;
  cursor?: string;
};
export type ListTravelPointsApiResponse = /** status 200 OK */ ShiftTravel;
export type ListTravelPointsApiArg = {
  shiftId: string;
};
export type ListVenuesApiResponse = /** status 200 OK */ VenuePage;
export type ListVenuesApiArg = {
  limit?: number;
  cursor?: string;
  q?: string;
};
export type CreateVenueApiResponse = /** status 201 Created */ Venue;
export type CreateVenueApiArg = {
  venueCreate: VenueCreate;
};
export type GetVenueApiResponse = /** status 200 OK */ Venue;
export type GetVenueApiArg = {
  venueId: string;
};
export type UpdateVenueApiResponse = /** status 200 OK */ Venue;
export type UpdateVenueApiArg = {
  venueId: string;
  venueUpdate: VenueUpdate;
};
export type DeleteVenueApiResponse = unknown;
export type DeleteVenueApiArg = {
  venueId: string;
};
export type ListShiftsApiResponse = /** status 200 OK */ ShiftPage;
export type ListShiftsApiArg = {
  limit?: number;
  cursor?: string;
  period?: "upcoming" | "past" | "open";
  /** In the open list, one item with openSlotCount for all shifts with the same terms. */
  grouped?: boolean;
};
export type CreateShiftsApiResponse = /** status 201 Created */ ShiftList;
export type CreateShiftsApiArg = {
  shiftCreate: ShiftCreate;
};
export type GetShiftApiResponse = /** status 200 OK */ Shift;
export type GetShiftApiArg = {
  shiftId: string;
};
export type UpdateShiftApiResponse = /** status 200 OK */ Shift;
export type UpdateShiftApiArg = {
  shiftId: string;
  shiftUpdate: ShiftUpdate;
};
export type ClaimShiftApiResponse = /** status 200 OK */ Shift;
export type ClaimShiftApiArg = {
  shiftId: string;
  shiftClaim: ShiftClaim;
};
export type ConfirmShiftApiResponse = /** status 200 OK */ Shift;
export type ConfirmShiftApiArg = {
  shiftId: string;
};
export type ReleaseShiftApiResponse = /** status 200 OK */ Shift;
export type ReleaseShiftApiArg = {
  shiftId: string;
  shiftRelease: ShiftRelease;
};
export type MarkOnTheWayApiResponse = /** status 200 OK */ Shift;
export type MarkOnTheWayApiArg = {
  shiftId: string;
};
export type GetUnavailableDatesApiResponse =
  /** status 200 OK */ UnavailableDates;
export type GetUnavailableDatesApiArg = void;
export type ReplaceUnavailableDatesApiResponse =
  /** status 200 OK */ UnavailableDates;
export type ReplaceUnavailableDatesApiArg = {
  unavailableDates: UnavailableDates;
};
export type CreateClockEventApiResponse =
  | /** status 200 A repeated id */ ClockEventResult
  | /** status 201 Created */ ClockEventResult;
export type CreateClockEventApiArg = {
  clockEventCreate: ClockEventCreate;
};
export type ListPendingClockEventsApiResponse =
  /** status 200 OK */ PendingClockEventPage;
export type ListPendingClockEventsApiArg = {
  limit?: number;
  cursor?: string;
  eventId?: string;
};
export type ListShiftClockEventsApiResponse =
  /** status 200 OK */ ClockEventPage;
export type ListShiftClockEventsApiArg = {
  shiftId: string;
  limit?: number;
  cursor?: string;
};
export type ConfirmClockEventApiResponse = /** status 200 OK */ ClockEvent;
export type ConfirmClockEventApiArg = {
  clockEventId: string;
};
export type RejectClockEventApiResponse = /** status 200 OK */ ClockEvent;
export type RejectClockEventApiArg = {
  clockEventId: string;
  clockEventRejection: ClockEventRejection;
};
export type ConfirmClockEventsApiResponse =
  /** status 200 OK */ ClockEventBatchResult;
export type ConfirmClockEventsApiArg = {
  clockEventBatch: ClockEventBatch;
};
export type RejectClockEventsApiResponse =
  /** status 200 OK */ ClockEventBatchResult;
export type RejectClockEventsApiArg = {
  clockEventBatchRejection: ClockEventBatchRejection;
};
export type MarkNoShowApiResponse = unknown;
export type MarkNoShowApiArg = {
  shiftId: string;
};
export type ClearNoShowApiResponse = unknown;
export type ClearNoShowApiArg = {
  shiftId: string;
};
export type ListTimesheetsApiResponse = /** status 200 OK */ TimesheetPage;
export type ListTimesheetsApiArg = {
  limit?: number;
  cursor?: string;
  status?: "draft" | "submitted" | "approved" | "rejected";
  shiftId?: string;
  eventId?: string;
  userId?: string;
  /** Only drafts and rejected timesheets. */
  toSubmit?: boolean;
};
export type CreateTimesheetApiResponse =
  /** status 201 Created */ TimesheetDetail;
export type CreateTimesheetApiArg = {
  timesheetCreate: TimesheetCreate;
};
export type GetTimesheetSummaryApiResponse =
  /** status 200 OK */ TimesheetSummary;
export type GetTimesheetSummaryApiArg = void;
export type GetTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type GetTimesheetApiArg = {
  timesheetId: string;
};
export type UpdateTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type UpdateTimesheetApiArg = {
  timesheetId: string;
  timesheetUpdate: TimesheetUpdate;
};
export type SubmitTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type SubmitTimesheetApiArg = {
  timesheetId: string;
  timesheetVersion: TimesheetVersion;
};
export type ApproveTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type ApproveTimesheetApiArg = {
  timesheetId: string;
  timesheetVersion: TimesheetVersion;
};
export type RejectTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type RejectTimesheetApiArg = {
  timesheetId: string;
  timesheetRejection: TimesheetRejection;
};
export type AdjustTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type AdjustTimesheetApiArg = {
  timesheetId: string;
  timesheetAdjust: TimesheetAdjust;
};
export type CreatePayAdjustmentApiResponse =
  /** status 201 Created */ TimesheetDetail;
export type CreatePayAdjustmentApiArg = {
  timesheetId: string;
  payAdjustmentCreate: PayAdjustmentCreate;
};
export type ListTimesheetQueueApiResponse =
  /** status 200 OK */ QueuedTimesheetPage;
export type ListTimesheetQueueApiArg = {
  eventId?: string;
  limit?: number;
  cursor?: string;
};
export type ListMissingTimesheetsApiResponse =
  /** status 200 OK */ MissingTimesheetPage;
export type ListMissingTimesheetsApiArg = {
  eventId?: string;
  limit?: number;
  cursor?: string;
};
export type GetTimesheetQueueSummaryApiResponse =
  /** status 200 OK */ TimesheetQueueSummary;
export type GetTimesheetQueueSummaryApiArg = {
  eventId?: string;
};
export type ApproveTimesheetsAsScheduledApiResponse =
  /** status 200 OK */ BulkApprovalResult;
export type ApproveTimesheetsAsScheduledApiArg = {
  bulkApproval: BulkApproval;
};
export type DismissMissingTimesheetApiResponse = unknown;
export type DismissMissingTimesheetApiArg = {
  dismissal: Dismissal;
};
export type ListPayRunsApiResponse = /** status 200 OK */ PayRunPage;
export type ListPayRunsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreatePayRunApiResponse = /** status 201 Created */ PayRun;
export type CreatePayRunApiArg = {
  payRunDates: PayRunDates;
};
export type PreviewPayRunApiResponse = /** status 200 OK */ PayRunPreview;
export type PreviewPayRunApiArg = {
  from: string;
  to: string;
};
export type ListPayRunPreviewShiftsApiResponse =
  /** status 200 OK */ BookedShiftPage;
export type ListPayRunPreviewShiftsApiArg = {
  from: string;
  to: string;
  limit?: number;
  cursor?: string;
  state:
    | "to_be_paid"
    | "awaiting_approval"
    | "not_submitted"
    | "no_record"
    | "no_show"
    | "cancelled"
    | "in_pay_run";
};
export type GetPayRunApiResponse = /** status 200 OK */ PayRun;
export type GetPayRunApiArg = {
  payRunId: string;
};
export type DeletePayRunApiResponse = unknown;
export type DeletePayRunApiArg = {
  payRunId: string;
};
export type MarkPayRunPaidApiResponse = /** status 200 OK */ PayRun;
export type MarkPayRunPaidApiArg = {
  payRunId: string;
  payRunPayment: PayRunPayment;
};
export type ListPayRunPeriodsApiResponse =
  /** status 200 OK */ PayPeriodTotalsPage;
export type ListPayRunPeriodsApiArg = {
  payRunId: string;
  limit?: number;
  cursor?: string;
};
export type ExportPayRunApiResponse = /** status 200 The file */ Blob;
export type ExportPayRunApiArg = {
  payRunId: string;
  format?: "csv" | "xlsx";
};
export type ListPayPeriodsApiResponse = /** status 200 OK */ PayPeriodPage;
export type ListPayPeriodsApiArg = {
  limit?: number;
  cursor?: string;
};
export type GetPaySummaryApiResponse = /** status 200 OK */ PaySummary;
export type GetPaySummaryApiArg = void;
export type GetPayPeriodApiResponse = /** status 200 OK */ PayPeriod;
export type GetPayPeriodApiArg = {
  payPeriodId: string;
};
export type DownloadPayslipApiResponse = /** status 200 The file */ Blob;
export type DownloadPayslipApiArg = {
  payPeriodId: string;
};
export type ListPositionsApiResponse = /** status 200 OK */ PositionPage;
export type ListPositionsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreatePositionApiResponse = /** status 201 Created */ Position;
export type CreatePositionApiArg = {
  positionCreate: PositionCreate;
};
export type GetPositionApiResponse = /** status 200 OK */ Position;
export type GetPositionApiArg = {
  positionId: string;
};
export type UpdatePositionApiResponse = /** status 200 OK */ Position;
export type UpdatePositionApiArg = {
  positionId: string;
  positionUpdate: PositionUpdate;
};
export type DeletePositionApiResponse = unknown;
export type DeletePositionApiArg = {
  positionId: string;
};
export type ListPositionWorkersApiResponse =
  /** status 200 OK */ PositionWorkerPage;
export type ListPositionWorkersApiArg = {
  positionId: string;
  limit?: number;
  cursor?: string;
  q?: string;
  membersOnly?: boolean;
};
export type AddPositionMemberApiResponse = unknown;
export type AddPositionMemberApiArg = {
  positionId: string;
  userId: string;
};
export type RemovePositionMemberApiResponse = unknown;
export type RemovePositionMemberApiArg = {
  positionId: string;
  userId: string;
};
export type ListEventsApiResponse = /** status 200 OK */ EventPage;
export type ListEventsApiArg = {
  limit?: number;
  cursor?: string;
  period?: "upcoming" | "past";
  /** Only events that end after this. */
  from?: string;
  /** Only events that start before this. */
  to?: string;
  q?: string;
};
export type CreateEventApiResponse = /** status 201 Created */ EventDetail;
export type CreateEventApiArg = {
  eventCreate: EventCreate;
};
export type GetEventApiResponse = /** status 200 OK */ EventDetail;
export type GetEventApiArg = {
  eventId: string;
};
export type UpdateEventApiResponse = /** status 200 OK */ EventDetail;
export type UpdateEventApiArg = {
  eventId: string;
  eventUpdate: EventUpdate;
};
export type GetEventOptionsApiResponse = /** status 200 OK */ EventOptions;
export type GetEventOptionsApiArg = void;
export type CancelEventApiResponse = /** status 200 OK */ EventDetail;
export type CancelEventApiArg = {
  eventId: string;
};
export type DuplicateEventApiResponse = /** status 201 Created */ EventDetail;
export type DuplicateEventApiArg = {
  eventId: string;
  eventDuplicate: EventDuplicate;
};
export type CancelShiftApiResponse = /** status 200 OK */ Shift;
export type CancelShiftApiArg = {
  shiftId: string;
};
export type ReplaceAssigneeApiResponse = /** status 200 OK */ Shift;
export type ReplaceAssigneeApiArg = {
  shiftId: string;
  assignee: Assignee;
};
export type UpdateShiftsApiResponse = unknown;
export type UpdateShiftsApiArg = {
  eventId: string;
  shiftBatchUpdate: ShiftBatchUpdate;
};
export type CancelShiftsApiResponse = unknown;
export type CancelShiftsApiArg = {
  eventId: string;
  shiftBatch: ShiftBatch;
};
export type FillShiftsApiResponse = unknown;
export type FillShiftsApiArg = {
  eventId: string;
  assignmentBatch: AssignmentBatch;
};
export type ListCandidatesApiResponse = /** status 200 OK */ CandidatePage;
export type ListCandidatesApiArg = {
  shiftId: string;
  limit?: number;
  cursor?: string;
  q?: string;
};
export type ListProposalsApiResponse = /** status 200 OK */ ProposalList;
export type ListProposalsApiArg = {
  eventId: string;
};
export type ListReadinessGapsApiResponse =
  /** status 200 OK */ ReadinessItemPage;
export type ListReadinessGapsApiArg = {
  eventId: string;
};
export type RemindUnconfirmedWorkersApiResponse =
  /** status 200 OK */ ReminderResult;
export type RemindUnconfirmedWorkersApiArg = {
  eventId: string;
};
export type GetRosterApiResponse = /** status 200 OK */ Roster;
export type GetRosterApiArg = {
  eventId: string;
};
export type AddWalkInApiResponse = /** status 201 Created */ Shift;
export type AddWalkInApiArg = {
  eventId: string;
  walkIn: WalkIn;
};
export type GetDashboardApiResponse = /** status 200 OK */ Dashboard;
export type GetDashboardApiArg = void;
export type ListClockedInShiftsApiResponse =
  /** status 200 OK */ ClockedInShiftPage;
export type ListClockedInShiftsApiArg = {
  limit?: number;
  cursor?: string;
};
export type ListUnfilledShiftsApiResponse =
  /** status 200 OK */ UnfilledShiftPage;
export type ListUnfilledShiftsApiArg = {
  limit?: number;
  cursor?: string;
};
export type UploadFileApiResponse = /** status 201 Created */ StoredFile;
export type UploadFileApiArg = {
  fileUpload: FileUpload;
};
export type DownloadFileApiResponse = /** status 200 The file */ Blob;
export type DownloadFileApiArg = {
  fileId: string;
};
export type ListCertificationsApiResponse =
  /** status 200 OK */ CertificationPage;
export type ListCertificationsApiArg = {
  limit?: number;
  cursor?: string;
  userId?: string;
  reviewStatus?: "pending" | "verified" | "rejected";
};
export type CreateCertificationApiResponse =
  /** status 201 Created */ Certification;
export type CreateCertificationApiArg = {
  certificationCreate: CertificationCreate;
};
export type ListLapsingCertificationsApiResponse =
  /** status 200 OK */ LapsingCertificationPage;
export type ListLapsingCertificationsApiArg = {
  limit?: number;
  cursor?: string;
};
export type ListMissingCertificationsApiResponse =
  /** status 200 OK */ MissingCertificationList;
export type ListMissingCertificationsApiArg = void;
export type ListCertificationNamesApiResponse =
  /** status 200 OK */ CertificationNames;
export type ListCertificationNamesApiArg = void;
export type GetCertificationApiResponse = /** status 200 OK */ Certification;
export type GetCertificationApiArg = {
  certificationId: string;
};
export type UpdateCertificationApiResponse = /** status 200 OK */ Certification;
export type UpdateCertificationApiArg = {
  certificationId: string;
  certificationUpdate: CertificationUpdate;
};
export type DeleteCertificationApiResponse = unknown;
export type DeleteCertificationApiArg = {
  certificationId: string;
};
export type VerifyCertificationApiResponse = /** status 200 OK */ Certification;
export type VerifyCertificationApiArg = {
  certificationId: string;
  certificationVerification: CertificationVerification;
};
export type RejectCertificationApiResponse = /** status 200 OK */ Certification;
export type RejectCertificationApiArg = {
  certificationId: string;
  certificationRejection: CertificationRejection;
};
export type ListDocumentsApiResponse = /** status 200 OK */ DocumentPage;
export type ListDocumentsApiArg = {
  limit?: number;
  cursor?: string;
  userId?: string;
};
export type CreateDocumentApiResponse = /** status 201 Created */ Document;
export type CreateDocumentApiArg = {
  documentCreate: DocumentCreate;
};
export type GetDocumentApiResponse = /** status 200 OK */ Document;
export type GetDocumentApiArg = {
  documentId: string;
};
export type UpdateDocumentApiResponse = /** status 200 OK */ Document;
export type UpdateDocumentApiArg = {
  documentId: string;
  documentUpdate: DocumentUpdate;
};
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = {
  documentId: string;
};
export type ListTrainingModulesApiResponse =
  /** status 200 OK */ TrainingModulePage;
export type ListTrainingModulesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateTrainingModuleApiResponse =
  /** status 201 Created */ TrainingModuleDetail;
export type CreateTrainingModuleApiArg = {
  trainingModuleCreate: TrainingModuleCreate;
};
export type GetTrainingModuleApiResponse =
  /** status 200 OK */ TrainingModuleDetail;
export type GetTrainingModuleApiArg = {
  moduleId: string;
};
export type UpdateTrainingModuleApiResponse =
  /** status 200 OK */ TrainingModuleDetail;
export type UpdateTrainingModuleApiArg = {
  moduleId: string;
  trainingModuleUpdate: TrainingModuleUpdate;
};
export type DeleteTrainingModuleApiResponse = unknown;
export type DeleteTrainingModuleApiArg = {
  moduleId: string;
};
export type ListTrainingCandidatesApiResponse =
  /** status 200 OK */ TrainingCandidatePage;
export type ListTrainingCandidatesApiArg = {
  moduleId: string;
  limit?: number;
  cursor?: string;
  q?: string;
};
export type AssignTrainingModuleApiResponse =
  /** status 200 OK */ ModuleAssignmentResult;
export type AssignTrainingModuleApiArg = {
  moduleId: string;
  moduleAssignment: ModuleAssignment;
};
export type ListTrainingAssignmentsApiResponse =
  /** status 200 OK */ TrainingAssignmentPage;
export type ListTrainingAssignmentsApiArg = {
  limit?: number;
  cursor?: string;
  userId?: string;
  moduleId?: string;
  status?: "assigned" | "completed";
};
export type CreateTrainingAssignmentApiResponse =
  /** status 201 Created */ TrainingAssignmentDetail;
export type CreateTrainingAssignmentApiArg = {
  trainingAssignmentCreate: TrainingAssignmentCreate;
};
export type GetTrainingSummaryApiResponse =
  /** status 200 OK */ TrainingProgress;
export type GetTrainingSummaryApiArg = void;
export type GetTrainingAssignmentApiResponse =
  /** status 200 OK */ TrainingAssignmentDetail;
export type GetTrainingAssignmentApiArg = {
  assignmentId: string;
};
export type UpdateTrainingAssignmentApiResponse =
  /** status 200 OK */ TrainingAssignmentDetail;
export type UpdateTrainingAssignmentApiArg = {
  assignmentId: string;
  trainingDueDate: TrainingDueDate;
};
export type DeleteTrainingAssignmentApiResponse = unknown;
export type DeleteTrainingAssignmentApiArg = {
  assignmentId: string;
};
export type CompleteTrainingAssignmentApiResponse =
  /** status 200 OK */ TrainingAssignmentDetail;
export type CompleteTrainingAssignmentApiArg = {
  assignmentId: string;
  trainingAttempt: TrainingAttempt;
};
export type GetPositionRequirementsApiResponse =
  /** status 200 OK */ PositionRequirements;
export type GetPositionRequirementsApiArg = {
  positionId: string;
};
export type SetPositionRequirementsApiResponse =
  /** status 200 OK */ PositionRequirements;
export type SetPositionRequirementsApiArg = {
  positionId: string;
  positionRequirementsUpdate: PositionRequirementsUpdate;
};
export type ListIncidentsApiResponse = /** status 200 OK */ IncidentPage;
export type ListIncidentsApiArg = {
  limit?: number;
  cursor?: string;
  eventId?: string;
  status?: "open" | "resolved";
};
export type CreateIncidentApiResponse = /** status 201 Created */ Incident;
export type CreateIncidentApiArg = {
  incidentCreate: IncidentCreate;
};
export type GetIncidentApiResponse = /** status 200 OK */ Incident;
export type GetIncidentApiArg = {
  incidentId: string;
};
export type ResolveIncidentApiResponse = /** status 200 OK */ Incident;
export type ResolveIncidentApiArg = {
  incidentId: string;
  incidentResolution: IncidentResolution;
};
export type ReopenIncidentApiResponse = /** status 200 OK */ Incident;
export type ReopenIncidentApiArg = {
  incidentId: string;
};
export type Health = {
  status: string;
};
export type Error = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  };
};
export type ErrorReport = {
  id: string;
  userId: string | null;
  userName: string | null;
  screen: string;
  message: string;
  stack: string;
  appVersion: string;
  at: string;
};
export type ErrorReportRequest = {
  /** Ignored: the token identifies the user. */
  userId?: string | null;
  screen: string;
  message: string;
  stack?: string;
  appVersion: string;
  at?: string;
};
export type ErrorReportPage = {
  items: ErrorReport[];
  nextCursor: string | null;
};
export type SignInOptions = {
  isPhoneSignInAvailable: boolean;
};
export type SignIn = {
  token: string;
  faceStep: "enrol" | "verify" | "none";
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type CodeRequest = {
  phone: string;
};
export type CodeVerification = {
  phone: string;
  code: string;
};
export type Me = {
  id: string;
  name: string;
  phone: string | null;
  /** phone, for display. */
  formattedPhone: string | null;
  status: "active" | "deactivated" | "deletion_requested";
  payrollId: string | null;
  roleId: string;
  roleName: string;
  orgId: string;
  orgName: string;
  orgType: "agency" | "client";
  faceState: "not_enrolled" | "enrolled" | "exempt";
  faceEnrolledAt: string | null;
  createdAt: string;
  email: string;
  permissions: (
    | "shifts.view"
    | "timesheets.submit"
    | "pay.view"
    | "messages.send"
    | "training.view"
    | "documents.upload"
    | "events.view"
    | "shifts.manage"
    | "attendance.confirm"
    | "timesheets.approve"
    | "incidents.report"
    | "map.view"
    | "events.manage"
    | "events.all"
    | "dashboard.view"
    | "users.manage"
    | "roles.manage"
    | "training.manage"
    | "documents.review"
    | "payroll.run"
    | "settings.manage"
  )[];
  agencyName: string;
  timeZone: string;
  currency: string;
  phoneRegion: string;
};
export type Session = {
  token: string;
  user: Me;
};
export type FaceRequest = {
  descriptor: number[];
  hasConsent?: boolean;
};
export type ResetRequest = {
  email: string;
};
export type SetPasswordRequest = {
  token: string;
  password: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  password: string;
};
export type MeUpdate = {
  name?: string;
  phone?: string | null;
};
export type AuditChange = {
  field: string;
  old: string | null;
  new: string | null;
};
export type AuditEntry = {
  id: string;
  at: string;
  action:
    | "settings_changed"
    | "user_created"
    | "user_changed"
    | "user_deleted"
    | "users_imported"
    | "password_reset"
    | "role_created"
    | "role_changed"
    | "role_deleted"
    | "face_enrolled"
    | "face_reset"
    | "rate_changed"
    | "worked_time_changed"
    | "own_time_reviewed";
  actorId: string | null;
  /** Null for the server itself. */
  actorName: string | null;
  subjectId: string | null;
  subjectName: string;
  changes: AuditChange[];
  reason: string | null;
};
export type AuditEntryPage = {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type DeletionRequest = {
  id: string;
  userId: string;
  userName: string;
  status: "pending" | "done";
  requestedAt: string;
  dueAt: string;
  completedAt: string | null;
};
export type DeletionRequestPage = {
  items: DeletionRequest[];
  nextCursor: string | null;
};
export type Organization = {
  id: string;
  name: string;
  type: "agency" | "client";
  userCount: number;
};
export type OrganizationPage = {
  items: Organization[];
  nextCursor: string | null;
};
export type OrganizationRequest = {
  name: string;
  type?: "client";
};
export type Role = {
  id: string;
  name: string;
  permissions: (
    | "shifts.view"
    | "timesheets.submit"
    | "pay.view"
    | "messages.send"
    | "training.view"
    | "documents.upload"
    | "events.view"
    | "shifts.manage"
    | "attendance.confirm"
    | "timesheets.approve"
    | "incidents.report"
    | "map.view"
    | "events.manage"
    | "events.all"
    | "dashboard.view"
    | "users.manage"
    | "roles.manage"
    | "training.manage"
    | "documents.review"
    | "payroll.run"
    | "settings.manage"
  )[];
  userCount: number;
  /** Whether the caller may edit or assign it. */
  isEditable: boolean;
};
export type RolePage = {
  items: Role[];
  nextCursor: string | null;
};
export type RoleCreate = {
  name: string;
  permissions: (
    | "shifts.view"
    | "timesheets.submit"
    | "pay.view"
    | "messages.send"
    | "training.view"
    | "documents.upload"
    | "events.view"
    | "shifts.manage"
    | "attendance.confirm"
    | "timesheets.approve"
    | "incidents.report"
    | "map.view"
    | "events.manage"
    | "events.all"
    | "dashboard.view"
    | "users.manage"
    | "roles.manage"
    | "training.manage"
    | "documents.review"
    | "payroll.run"
    | "settings.manage"
  )[];
};
export type RoleUpdate = {
  name?: string;
  permissions?: (
    | "shifts.view"
    | "timesheets.submit"
    | "pay.view"
    | "messages.send"
    | "training.view"
    | "documents.upload"
    | "events.view"
    | "shifts.manage"
    | "attendance.confirm"
    | "timesheets.approve"
    | "incidents.report"
    | "map.view"
    | "events.manage"
    | "events.all"
    | "dashboard.view"
    | "users.manage"
    | "roles.manage"
    | "training.manage"
    | "documents.review"
    | "payroll.run"
    | "settings.manage"
  )[];
};
export type Settings = {
  name: string;
  timeZone: string;
  currency: string;
  phoneRegion: string;
};
export type SettingsUpdate = {
  name?: string;
  timeZone?: string;
  currency?: string;
  phoneRegion?: string;
};
export type NamedCode = {
  code: string;
  name: string;
};
export type SettingsOptions = {
  timeZones: string[];
  currencies: NamedCode[];
  phoneRegions: NamedCode[];
};
export type User = {
  id: string;
  name: string;
  phone: string | null;
  /** phone, for display. */
  formattedPhone: string | null;
  status: "active" | "deactivated" | "deletion_requested";
  payrollId: string | null;
  roleId: string;
  roleName: string;
  orgId: string;
  orgName: string;
  orgType: "agency" | "client";
  faceState: "not_enrolled" | "enrolled" | "exempt";
  faceEnrolledAt: string | null;
  createdAt: string;
  /** Null once the user is deleted. */
  email: string | null;
  onboardingState: "not_invited" | "invited" | "signed_in";
  hasPassword: boolean;
  /** Whether the caller may change the account. */
  isEditable: boolean;
  invitedAt: string | null;
  lastSignInAt: string | null;
  deletedAt: string | null;
};
export type UserPage = {
  items: User[];
  nextCursor: string | null;
};
export type UserCreate = {
  phone?: string | null;
  payrollId?: string | null;
  orgId?: string;
  name: string;
  email: string;
  roleId: string;
};
export type UserCounts = {
  totalCount: number;
  notSignedInCount: number;
  notInvitedCount: number;
  deactivatedCount: number;
  pendingDeletionCount: number;
};
export type UserUpdate = {
  phone?: string | null;
  payrollId?: string | null;
  orgId?: string;
  name?: string;
  email?: string;
  roleId?: string;
  status?: "active" | "deactivated";
  isFaceExempt?: boolean;
};
export type InvitationBatch = {
  invitedCount: number;
  remainingCount: number;
};
export type ImportRow = {
  rowNumber: number;
  action: "create" | "update" | "unchanged";
  name: string;
  email: string;
  phone: string | null;
  formattedPhone: string | null;
  payrollId: string | null;
  roleName: string;
  orgName: string;
};
export type ImportRowError = {
  rowNumber: number;
  field: string;
  message: string;
};
export type UserImport = {
  createdCount: number;
  updatedCount: number;
  /** The valid rows. */
  rows: ImportRow[];
  errors: ImportRowError[];
};
export type ImportFile = {
  file: Blob;
};
export type SocketTicket = {
  token: string;
};
export type Notification = {
  id: string;
  kind:
    | "message"
    | "shift_assigned"
    | "shift_changed"
    | "shift_cancelled"
    | "shift_unassigned"
    | "shift_confirmation_reminder"
    | "event_changed"
    | "shift_opened"
    | "clock_in_confirmed"
    | "clock_in_rejected"
    | "clock_event_recorded"
    | "clock_out_reminder"
    | "shift_auto_closed"
    | "no_show_marked"
    | "timesheet_reminder"
    | "timesheet_approved"
    | "timesheet_rejected"
    | "timesheet_adjusted"
    | "pay_adjusted"
    | "pay_paid"
    | "training_assigned"
    | "training_due"
    | "certification_expiring"
    | "certification_verified"
    | "certification_rejected"
    | "clock_in_pending"
    | "staff_not_arrived"
    | "shift_released"
    | "shift_claimed"
    | "event_assigned"
    | "timesheet_submitted"
    | "certification_submitted"
    | "requirement_lapsed"
    | "incident_reported"
    | "incident_resolved"
    | "deletion_requested"
    | "deletion_due";
  title: string;
  body: string;
  /** Ids that identify the screen to open, such as shiftId, eventId or threadId. */
  data: {
    [key: string]: string;
  };
  createdAt: string;
  readAt: string | null;
};
export type NotificationPage = {
  unreadCount: number;
  items: Notification[];
  nextCursor: string | null;
};
export type UnreadCount = {
  unreadCount: number;
};
export type NotificationSetting = {
  group:
    | "messages"
    | "shifts"
    | "open_shifts"
    | "attendance"
    | "pay"
    | "training"
    | "team"
    | "administration";
  isEnabled: boolean;
};
export type NotificationSettingList = {
  items: NotificationSetting[];
};
export type PushToken = {
  token: string;
  platform: "ios" | "android";
};
export type MessagePreview = {
  id: string;
  senderId: string;
  senderName: string;
  text: string;
};
export type Thread = {
  /** A team thread has the id of its event. */
  id: string;
  type: "direct" | "event";
  /** The other person's name, or the event's. */
  title: string;
  eventId: string | null;
  /** In a list, at most 50. */
  memberIds: string[];
  memberCount: number;
  unreadCount: number;
  lastMessage: MessagePreview | null;
  lastMessageAt: string | null;
};
export type ThreadPage = {
  items: Thread[];
  nextCursor: string | null;
};
export type ThreadCreate = {
  type: "direct";
  memberIds: string[];
};
export type ThreadMember = {
  id: string;
  name: string;
  roleName: string;
  isManager: boolean;
};
export type ThreadMemberPage = {
  items: ThreadMember[];
  nextCursor: string | null;
};
export type ThreadRead = {
  /** The last message read. By default, the newest. */
  messageId?: string;
};
export type Message = {
  id: string;
  threadId: string;
  /** The position in the thread, from 1. */
  sequence: number;
  senderId: string;
  senderName: string;
  isFromManager: boolean;
  text: string;
  sentAt: string;
  offline: boolean;
  /** At most 20 of the readers, starting with the caller. */
  readBy: string[];
  readCount: number;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type MessageCreate = {
  id: string;
  text: string;
  /** Kept only when offline is true. */
  sentAt: string;
  offline?: boolean;
};
export type Contact = {
  id: string;
  name: string;
  roleName: string;
  orgName: string;
};
export type ContactPage = {
  items: Contact[];
  nextCursor: string | null;
};
export type TravelPointUpload = {
  /** The phone stops tracking at this time. */
  trackingEndsAt: string;
  /** The points within the tracking window, including repeated ones. */
  acceptedCount: number;
};
export type PositionFix = {
  at: string;
  lat: number;
  lng: number;
  accuracyM: number;
};
export type TravelPointBatch = {
  shiftId: string;
  /** At most 500. */
  points: PositionFix[];
};
export type TrackingEnd = {
  /** The phone stops tracking at this time. */
  trackingEndsAt: string;
};
export type TrackingStatusReport = {
  status: "active" | "unavailable" | "stopped";
};
export type LiveLocation = {
  at: string;
  lat: number;
  lng: number;
  accuracyM: number;
  userId: string;
  shiftId: string;
  eventId: string;
  name: string;
  role: string;
  phone: string | null;
  isTrackingUnavailable: boolean;
  distanceM: number;
  state: "travelling" | "on_site" | "off_site";
  isStale: boolean;
};
export type TrackedPerson = {
  userId: string;
  shiftId: string;
  eventId: string;
  name: string;
  role: string;
  phone: string | null;
  isTrackingUnavailable: boolean;
};
export type LiveVenue = {
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  eventId: string;
  eventName: string;
};
export type LiveMap = {
  items: LiveLocation[];
  nextCursor: string | null;
  unlocated: TrackedPerson[];
  venues: LiveVenue[];
};
export type TravelHistoryEntry = {
  shiftId: string;
  eventName: string;
  venueName: string;
  timeZone: string;
  start: string;
  end: string;
  pointCount: number;
  deletesAt: string;
};
export type TravelHistoryEntryPage = {
  items: TravelHistoryEntry[];
  nextCursor: string | null;
};
export type TravelPoint = {
  at: string;
  lat: number;
  lng: number;
  accuracyM: number;
  shiftId: string;
  userId: string;
  phase: "to_venue" | "on_site" | "from_venue";
};
export type TravelVenue = {
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  timeZone: string;
};
export type ShiftTravel = {
  items: TravelPoint[];
  /** When the last point is deleted. */
  deletesAt: string | null;
  eventName: string;
  venue: TravelVenue;
};
export type Venue = {
  id: string;
  name: string;
  address: string;
  entryInstructions: string;
  lat: number;
  lng: number;
  radiusM: number;
  weakGps: boolean;
  timeZone: string;
};
export type VenuePage = {
  items: Venue[];
  nextCursor: string | null;
};
export type VenueCreate = {
  name: string;
  address?: string;
  entryInstructions?: string;
  lat: number;
  lng: number;
  radiusM?: number;
  weakGps?: boolean;
  timeZone: string;
};
export type VenueUpdate = {
  name?: string;
  address?: string;
  entryInstructions?: string;
  lat?: number;
  lng?: number;
  radiusM?: number;
  weakGps?: boolean;
  timeZone?: string;
};
export type ShiftEvent = {
  id: string;
  name: string;
  dress: string;
  notes: string;
};
export type EventManager = {
  id: string;
  name: string;
  phone: string | null;
};
export type Shift = {
  id: string;
  eventId: string;
  userId: string | null;
  positionId: string | null;
  role: string;
  start: string;
  end: string;
  workDate: string;
  status: "open" | "assigned" | "in_progress" | "completed" | "cancelled";
  rateCents: number;
  breakMin: number;
  claimable: boolean;
  confirmedAt: string | null;
  onTheWayAt: string | null;
  noShowAt: string | null;
  clockInAt: string | null;
  clockInStatus: "accepted" | "pending_confirmation" | "rejected" | null;
  clockOutAt: string | null;
  isTrackingUnavailable: boolean;
  trackingStoppedAt: string | null;
  trackingEndsAt: string | null;
  event: ShiftEvent;
  venue: Venue;
  managers: EventManager[];
  /** Only in the open list with grouped=true. */
  openSlotCount?: number;
};
export type ShiftPage = {
  items: Shift[];
  nextCursor: string | null;
};
export type ShiftList = {
  items: Shift[];
};
export type ShiftCreate = {
  role: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  start: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  end: string;
  rateCents: number;
  positionId?: string | null;
  breakMin?: number;
  shiftCount?: number;
  claimable?: boolean;
  eventId: string;
  /** Gets the first of the shifts. */
  userId?: string | null;
};
export type ShiftUpdate = {
  role?: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  start?: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  end?: string;
  rateCents?: number;
  positionId?: string | null;
  breakMin?: number;
  claimable?: boolean;
  /** null reopens the shift. */
  userId?: string | null;
};
export type ShiftClaim = {
  /** If this shift is taken, claim another with the same terms. */
  anySlot?: boolean;
};
export type ShiftRelease = {
  reason?: string;
};
export type UnavailableDates = {
  dates: string[];
};
export type ClockEventResult = {
  id: string;
  shiftId: string;
  userId: string;
  type: "in" | "out";
  at: string;
  offline: boolean;
  clockSkewS: number | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  faceMatch: boolean | null;
  status: "accepted" | "pending_confirmation" | "rejected";
  rejectReason:
    | "outside_geofence"
    | "outside_window"
    | "face_mismatch"
    | "rejected_by_manager"
    | null;
  flags: (
    | "weak_gps"
    | "mocked_location"
    | "no_location"
    | "no_face_check"
    | "face_mismatch"
    | "review_requested"
    | "outside_window"
    | "marked_no_show"
    | "offline"
    | "clock_skew"
    | "off_site"
    | "auto_closed"
    | "interrupted"
    | "recorded_by_manager"
    | "self_reviewed"
  )[];
  conflict:
    | "shift_reassigned"
    | "shift_cancelled"
    | "already_recorded"
    | "no_clock_in"
    | null;
  reason: string | null;
  recordedBy: string | null;
  confirmedBy: string | null;
  reviewNote: string | null;
  trackingEndsAt: string | null;
  /** At 0 the session accepts only a review request. */
  remainingFaceAttempts: number | null;
  timesheetId: string | null;
  hours: number | null;
};
export type ClockEventCreate = {
  id: string;
  shiftId: string;
  type: "in" | "out";
  at: string;
  offline: boolean;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  descriptor?: number[] | null;
  /** The device's time when it sent this request. */
  sentAt?: string;
  isMocked?: boolean;
  /** Makes this an "Ask my manager". */
  reviewReason?: string | null;
  /** Reports a clock-in that the app refused offline. It is stored as rejected. */
  deviceRejectReason?:
    | "outside_geofence"
    | "outside_window"
    | "face_mismatch"
    | "rejected_by_manager";
  /** For a manager: the worker whose time this records. */
  userId?: string;
  /** Required with userId. */
  reason?: string;
};
export type ClockEvent = {
  id: string;
  shiftId: string;
  userId: string;
  type: "in" | "out";
  at: string;
  offline: boolean;
  clockSkewS: number | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  faceMatch: boolean | null;
  status: "accepted" | "pending_confirmation" | "rejected";
  rejectReason:
    | "outside_geofence"
    | "outside_window"
    | "face_mismatch"
    | "rejected_by_manager"
    | null;
  flags: (
    | "weak_gps"
    | "mocked_location"
    | "no_location"
    | "no_face_check"
    | "face_mismatch"
    | "review_requested"
    | "outside_window"
    | "marked_no_show"
    | "offline"
    | "clock_skew"
    | "off_site"
    | "auto_closed"
    | "interrupted"
    | "recorded_by_manager"
    | "self_reviewed"
  )[];
  conflict:
    | "shift_reassigned"
    | "shift_cancelled"
    | "already_recorded"
    | "no_clock_in"
    | null;
  reason: string | null;
  recordedBy: string | null;
  confirmedBy: string | null;
  reviewNote: string | null;
  userName: string;
  role: string;
  shiftStart: string;
  shiftEnd: string;
  shiftBreakMin: number;
  eventId: string;
  eventName: string;
  timeZone: string;
};
export type PendingClockEventPage = {
  items: ClockEvent[];
  nextCursor: string | null;
  totalCount: number;
};
export type ClockEventPage = {
  items: ClockEvent[];
  nextCursor: string | null;
};
export type ClockEventRejection = {
  reason: string;
};
export type ClockEventBatchResult = {
  reviewedIds: string[];
};
export type ClockEventBatch = {
  ids: string[];
};
export type ClockEventBatchRejection = {
  reason: string;
  ids: string[];
};
export type Timesheet = {
  shiftId: string;
  userId: string;
  userName: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  role: string;
  workDate: string;
  scheduledStart: string;
  scheduledEnd: string;
  scheduledBreakMin: number;
  id: string;
  clockIn: string;
  clockOut: string;
  breakMin: number;
  hours: number;
  notes: string;
  status: "draft" | "submitted" | "approved" | "rejected";
  version: number;
  flags: (
    | "offline"
    | "clock_skew"
    | "auto_closed"
    | "off_site"
    | "recorded_by_manager"
    | "interrupted"
    | "self_reviewed"
    | "corrected"
    | "off_schedule"
    | "own_rate"
    | "overlap"
  )[];
  /** The device's clock minus the server's. */
  clockSkewS: number | null;
  correctionReason: string | null;
  clockInBlock: "pending" | "rejected" | null;
  isNoShow: boolean;
  reviewerId: string | null;
  rejectReason: string | null;
  /** Null for a client's user. */
  rateCents: number | null;
  /** Null for a client's user. */
  amountCents: number | null;
  payPeriodId: string | null;
  paidAt: string | null;
};
export type TimesheetPage = {
  items: Timesheet[];
  nextCursor: string | null;
};
export type TimesheetHistoryEntry = {
  sequence: number;
  at: string;
  action:
    | "clocked_in"
    | "clocked_out"
    | "auto_closed"
    | "clock_out_synced"
    | "clock_in_confirmed"
    | "clock_in_rejected"
    | "added_by_manager"
    | "edited"
    | "corrected"
    | "submitted"
    | "rejected"
    | "adjusted"
    | "approved"
    | "marked_no_show"
    | "no_show_cleared"
    | "pay_adjusted"
    | "paid";
  actorId: string | null;
  actorName: string | null;
  reason: string | null;
  clockIn: string;
  clockOut: string;
  breakMin: number;
  hours: number;
  adjustmentHours: number | null;
};
export type TimesheetDetail = {
  shiftId: string;
  userId: string;
  userName: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  role: string;
  workDate: string;
  scheduledStart: string;
  scheduledEnd: string;
  scheduledBreakMin: number;
  id: string;
  clockIn: string;
  clockOut: string;
  breakMin: number;
  hours: number;
  notes: string;
  status: "draft" | "submitted" | "approved" | "rejected";
  version: number;
  flags: (
    | "offline"
    | "clock_skew"
    | "auto_closed"
    | "off_site"
    | "recorded_by_manager"
    | "interrupted"
    | "self_reviewed"
    | "corrected"
    | "off_schedule"
    | "own_rate"
    | "overlap"
  )[];
  /** The device's clock minus the server's. */
  clockSkewS: number | null;
  correctionReason: string | null;
  clockInBlock: "pending" | "rejected" | null;
  isNoShow: boolean;
  reviewerId: string | null;
  rejectReason: string | null;
  /** Null for a client's user. */
  rateCents: number | null;
  /** Null for a client's user. */
  amountCents: number | null;
  payPeriodId: string | null;
  paidAt: string | null;
  maxBreakMin: number;
  canReview: boolean;
  history: TimesheetHistoryEntry[];
};
export type TimesheetCreate = {
  shiftId: string;
  /** A former assignee. The default is the current one. */
  userId?: string;
  clockIn: string;
  clockOut: string;
  breakMin: number;
  reason: string;
};
export type TimesheetSummary = {
  toSubmitCount: number;
  toSubmitHours: number;
  submittedCount: number;
  submittedHours: number;
  unpaidCount: number;
  unpaidHours: number;
};
export type TimesheetUpdate = {
  /** The version that the user saw. Another one gives 409. */
  version?: number;
  clockIn?: string;
  clockOut?: string;
  breakMin?: number;
  notes?: string;
  /** Required to change clockIn or clockOut. */
  reason?: string;
};
export type TimesheetVersion = {
  /** The version that the user saw. Another one gives 409. */
  version?: number;
};
export type TimesheetRejection = {
  /** The version that the user saw. Another one gives 409. */
  version?: number;
  reason: string;
};
export type TimesheetAdjust = {
  /** The version that the user saw. Another one gives 409. */
  version?: number;
  clockIn?: string;
  clockOut?: string;
  breakMin?: number;
  reason: string;
};
export type PayAdjustmentCreate = {
  /** Set by the client to make a retry safe. */
  id?: string;
  hours: number;
  reason: string;
};
export type QueuedTimesheet = {
  shiftId: string;
  userId: string;
  userName: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  role: string;
  workDate: string;
  scheduledStart: string;
  scheduledEnd: string;
  scheduledBreakMin: number;
  id: string;
  clockIn: string;
  clockOut: string;
  breakMin: number;
  hours: number;
  notes: string;
  status: "draft" | "submitted" | "approved" | "rejected";
  version: number;
  flags: (
    | "offline"
    | "clock_skew"
    | "auto_closed"
    | "off_site"
    | "recorded_by_manager"
    | "interrupted"
    | "self_reviewed"
    | "corrected"
    | "off_schedule"
    | "own_rate"
    | "overlap"
  )[];
  /** The device's clock minus the server's. */
  clockSkewS: number | null;
  correctionReason: string | null;
  clockInBlock: "pending" | "rejected" | null;
  isNoShow: boolean;
  reviewerId: string | null;
  rejectReason: string | null;
  /** Null for a client's user. */
  rateCents: number | null;
  /** Null for a client's user. */
  amountCents: number | null;
  payPeriodId: string | null;
  paidAt: string | null;
  needsCheck: boolean;
};
export type QueuedTimesheetPage = {
  items: QueuedTimesheet[];
  nextCursor: string | null;
};
export type MissingTimesheet = {
  shiftId: string;
  userId: string;
  userName: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  role: string;
  workDate: string;
  scheduledStart: string;
  scheduledEnd: string;
  scheduledBreakMin: number;
  state:
    | "no_record"
    | "clocked_in"
    | "draft"
    | "rejected"
    | "shift_cancelled"
    | "shift_reassigned";
  timesheetId: string | null;
  version: number | null;
  hours: number | null;
  /** Set only for unapplied work. */
  clockIn: string | null;
  /** Set only for unapplied work. */
  clockOut: string | null;
  /** False for a former assignee of the shift. */
  isAssignee: boolean;
};
export type MissingTimesheetPage = {
  items: MissingTimesheet[];
  nextCursor: string | null;
};
export type TimesheetReference = {
  id: string;
  version: number;
};
export type TimesheetQueueEvent = {
  needsCheckCount: number;
  asScheduledCount: number;
  missingCount: number;
  id: string;
  name: string;
  start: string;
  timeZone: string;
};
export type TimesheetQueueSummary = {
  needsCheckCount: number;
  asScheduledCount: number;
  missingCount: number;
  asScheduled: TimesheetReference[];
  events: TimesheetQueueEvent[];
};
export type BulkApprovalResult = {
  approvedCount: number;
  skippedCount: number;
};
export type BulkApproval = {
  timesheets: TimesheetReference[];
};
export type Dismissal = {
  shiftId: string;
  userId: string;
  reason: string;
};
export type PayRun = {
  from: string;
  to: string;
  currency: string;
  hours: number;
  grossCents: number;
  id: string;
  staffCount: number;
  lineCount: number;
  createdAt: string;
  paidAt: string | null;
};
export type PayRunPage = {
  items: PayRun[];
  nextCursor: string | null;
};
export type PayRunDates = {
  from: string;
  to: string;
};
export type BookedShiftCount = {
  state:
    | "to_be_paid"
    | "awaiting_approval"
    | "not_submitted"
    | "no_record"
    | "no_show"
    | "cancelled"
    | "in_pay_run";
  count: number;
};
export type PayRunPreview = {
  from: string;
  to: string;
  currency: string;
  hours: number;
  grossCents: number;
  staffCount: number;
  lineCount: number;
  /** Included timesheets from before `from`. */
  earlierCount: number;
  adjustmentCount: number;
  /** Negative adjustments that wait for a run with enough pay. */
  deferredAdjustmentCount: number;
  bookedCount: number;
  states: BookedShiftCount[];
};
export type BookedShift = {
  shiftId: string;
  userId: string;
  userName: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  role: string;
  workDate: string;
  scheduledStart: string;
  scheduledEnd: string;
  scheduledBreakMin: number;
  state:
    | "to_be_paid"
    | "awaiting_approval"
    | "not_submitted"
    | "no_record"
    | "no_show"
    | "cancelled"
    | "in_pay_run";
  timesheetId: string | null;
  hours: number | null;
  amountCents: number | null;
};
export type BookedShiftPage = {
  items: BookedShift[];
  nextCursor: string | null;
};
export type PayRunPayment = {
  paidAt: string;
};
export type PayPeriodTotals = {
  from: string;
  to: string;
  currency: string;
  hours: number;
  grossCents: number;
  id: string;
  payRunId: string;
  userId: string;
  userName: string;
  payrollId: string | null;
  paidAt: string | null;
};
export type PayPeriodTotalsPage = {
  items: PayPeriodTotals[];
  nextCursor: string | null;
};
export type PayLine = {
  id: string;
  timesheetId: string;
  payPeriodId: string | null;
  kind: "timesheet" | "adjustment";
  workDate: string;
  clientName: string;
  eventName: string;
  role: string;
  clockIn: string;
  clockOut: string;
  timeZone: string;
  breakMin: number;
  hours: number;
  rateCents: number;
  amountCents: number;
  reason: string | null;
};
export type PayPeriod = {
  from: string;
  to: string;
  currency: string;
  hours: number;
  grossCents: number;
  id: string;
  payRunId: string;
  userId: string;
  userName: string;
  payrollId: string | null;
  paidAt: string | null;
  lines: PayLine[];
};
export type PayPeriodPage = {
  items: PayPeriod[];
  nextCursor: string | null;
};
export type PaySummary = {
  currency: string;
  unpaidCents: number;
  unpaidHours: number;
  unpaidLines: PayLine[];
  awaitingApprovalCount: number;
  /** Paid periods, newest first. */
  recentPeriods: PayPeriodTotals[];
};
export type Position = {
  id: string;
  name: string;
  defaultRateCents: number;
  isOpenToAll: boolean;
  memberCount: number;
};
export type PositionPage = {
  items: Position[];
  nextCursor: string | null;
};
export type PositionCreate = {
  name: string;
  defaultRateCents: number;
  /** When false, only its members can work it. */
  isOpenToAll?: boolean;
};
export type PositionUpdate = {
  name?: string;
  defaultRateCents?: number;
  /** When false, only its members can work it. */
  isOpenToAll?: boolean;
};
export type PositionWorker = {
  id: string;
  name: string;
  isMember: boolean;
};
export type PositionWorkerPage = {
  items: PositionWorker[];
  nextCursor: string | null;
};
export type GapCounts = {
  unfilled: number;
  /** Those who have not been replaced. */
  noShow: number;
  ineligible: number;
  neverSignedIn: number;
  unconfirmed: number;
};
export type AttendanceCounts = {
  toConfirm: number;
  notArrived: number;
  unfilled: number;
  travelling: number;
  clockedIn: number;
  expected: number;
  finished: number;
  noShow: number;
};
export type Event = {
  id: string;
  orgId: string;
  orgName: string;
  venueId: string;
  venue: Venue;
  name: string;
  start: string;
  end: string;
  dress: string;
  notes: string;
  cancelledAt: string | null;
  managerIds: string[];
  managers: EventManager[];
  slotCount: number;
  filledCount: number;
  readyCount: number;
  gapCounts: GapCounts;
  attendanceCounts: AttendanceCounts;
};
export type EventPage = {
  items: Event[];
  nextCursor: string | null;
};
export type ShiftLine = {
  positionId: string | null;
  role: string;
  start: string;
  end: string;
  breakMin: number;
  /** null unless one manages shifts. */
  rateCents: number | null;
  shiftCount: number;
  claimableCount: number;
  shiftIds: string[];
  openShiftIds: string[];
};
export type EventDetail = {
  id: string;
  orgId: string;
  orgName: string;
  venueId: string;
  venue: Venue;
  name: string;
  start: string;
  end: string;
  dress: string;
  notes: string;
  cancelledAt: string | null;
  managerIds: string[];
  managers: EventManager[];
  slotCount: number;
  filledCount: number;
  readyCount: number;
  gapCounts: GapCounts;
  attendanceCounts: AttendanceCounts;
  lines: ShiftLine[];
};
export type ShiftLineInput = {
  role: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  start: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  end: string;
  rateCents: number;
  positionId?: string | null;
  breakMin?: number;
  shiftCount?: number;
  claimable?: boolean;
};
export type EventCreate = {
  dress?: string;
  notes?: string;
  orgId: string;
  venueId: string;
  name: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  start: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  end: string;
  managerIds: string[];
  lines?: ShiftLineInput[];
};
export type EventUpdate = {
  dress?: string;
  notes?: string;
  orgId?: string;
  venueId?: string;
  name?: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  start?: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  end?: string;
  managerIds?: string[];
  /** Move the shifts that have not started as far as start moves. */
  moveShifts?: boolean;
};
export type EventOption = {
  id: string;
  name: string;
};
export type EventOptions = {
  organizations: EventOption[];
  managers: EventOption[];
};
export type EventDuplicate = {
  /** The venue-local date on which the copy starts. */
  date: string;
};
export type Assignee = {
  userId: string;
};
export type ShiftBatchUpdate = {
  role?: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  start?: string;
  /** An RFC 3339 timestamp, or the venue's local time without an offset, such as 2027-03-05T18:00. */
  end?: string;
  rateCents?: number;
  positionId?: string | null;
  breakMin?: number;
  claimable?: boolean;
  shiftIds: string[];
};
export type ShiftBatch = {
  shiftIds: string[];
};
export type Assignment = {
  userId: string;
  shiftId: string;
};
export type AssignmentBatch = {
  assignments: Assignment[];
};
export type Candidate = {
  id: string;
  name: string;
  /** Booked from Monday to Sunday of the shift's week. */
  weekHours: number;
  reason:
    | "already_booked"
    | "unavailable"
    | "not_in_position"
    | "certification_missing"
    | "training_incomplete"
    | null;
  hasSignedIn: boolean;
};
export type CandidatePage = {
  items: Candidate[];
  nextCursor: string | null;
};
export type Proposal = {
  shiftId: string;
  role: string;
  start: string;
  end: string;
  userId: string;
  userName: string;
  weekHours: number;
};
export type ProposalList = {
  items: Proposal[];
  /** Open shifts with nobody to propose. */
  unfilledCount: number;
};
export type ReadinessItem = {
  shiftId: string;
  role: string;
  start: string;
  end: string;
  userId: string | null;
  userName: string | null;
  phone: string | null;
  gap:
    "unfilled" | "no_show" | "ineligible" | "never_signed_in" | "unconfirmed";
  reason:
    | "already_booked"
    | "unavailable"
    | "not_in_position"
    | "certification_missing"
    | "training_incomplete"
    | null;
};
export type ReadinessItemPage = {
  items: ReadinessItem[];
  nextCursor: string | null;
};
export type ReminderResult = {
  remindedCount: number;
};
export type RosterItem = {
  shiftId: string;
  userId: string | null;
  name: string | null;
  phone: string | null;
  role: string;
  start: string;
  end: string;
  status: "open" | "assigned" | "in_progress" | "completed" | "cancelled";
  state:
    | "to_confirm"
    | "not_arrived"
    | "unfilled"
    | "travelling"
    | "clocked_in"
    | "expected"
    | "finished"
    | "no_show";
  /** True for a no-show who has a replacement. */
  isReplaced: boolean;
  claimable: boolean;
  confirmedAt: string | null;
  onTheWayAt: string | null;
  clockInAt: string | null;
  clockInStatus: "accepted" | "pending_confirmation" | "rejected" | null;
  clockOutAt: string | null;
  isTrackingUnavailable: boolean;
  locationState: "travelling" | "on_site" | "off_site" | null;
  /** When locationState was true. */
  locationAt: string | null;
  flags: (
    | "weak_gps"
    | "mocked_location"
    | "no_location"
    | "no_face_check"
    | "face_mismatch"
    | "review_requested"
    | "outside_window"
    | "marked_no_show"
    | "offline"
    | "clock_skew"
    | "off_site"
    | "auto_closed"
    | "interrupted"
    | "recorded_by_manager"
    | "self_reviewed"
  )[];
  rejectedAttemptCount: number;
  lastRejectReason:
    | "outside_geofence"
    | "outside_window"
    | "face_mismatch"
    | "rejected_by_manager"
    | null;
};
export type Roster = {
  items: RosterItem[];
  /** null: a roster comes whole. */
  nextCursor: string | null;
  counts: AttendanceCounts;
  pendingClockEvents: ClockEvent[];
};
export type WalkIn = {
  userId: string;
  /** An open shift to take, or a filled one whose terms are copied. */
  shiftId: string;
};
export type Dashboard = {
  clockedInCount: number;
  /** Clock events plus timesheets. */
  pendingApprovalCount: number;
  pendingClockEventCount: number;
  pendingTimesheetCount: number;
  unfilledSlotCount: number;
};
export type ClockedInShift = {
  shiftId: string;
  role: string;
  start: string;
  end: string;
  eventId: string;
  eventName: string;
  venueName: string;
  timeZone: string;
  userId: string;
  userName: string;
  clockInAt: string;
  clockInStatus: "accepted" | "pending_confirmation" | "rejected";
};
export type ClockedInShiftPage = {
  items: ClockedInShift[];
  nextCursor: string | null;
};
export type UnfilledShift = {
  shiftId: string;
  role: string;
  start: string;
  end: string;
  eventId: string;
  eventName: string;
  venueName: string;
  timeZone: string;
  claimable: boolean;
};
export type UnfilledShiftPage = {
  items: UnfilledShift[];
  nextCursor: string | null;
};
export type StoredFile = {
  /** The fileRef. */
  id: string;
  name: string;
  contentType: "image/jpeg" | "image/png" | "image/webp" | "application/pdf";
  sizeBytes: number;
};
export type FileUpload = {
  file: Blob;
};
export type Certification = {
  id: string;
  userId: string;
  fileRef: string;
  fileName: string;
  contentType: "image/jpeg" | "image/png" | "image/webp" | "application/pdf";
  sizeBytes: number;
  userName: string;
  name: string;
  issuedAt: string | null;
  expiresAt: string;
  status: "valid" | "expiring" | "expired";
  /** 0 on the expiry date, negative after it. */
  daysLeft: number;
  version: number;
  reviewStatus: "pending" | "verified" | "rejected";
  reviewedAt: string | null;
  rejectReason: string | null;
};
export type CertificationPage = {
  items: Certification[];
  nextCursor: string | null;
};
export type CertificationCreate = {
  name: string;
  fileRef: string;
  issuedAt?: string | null;
  expiresAt: string;
  /** If given, it must be the caller's id. */
  userId?: string;
};
export type LapsingCertification = {
  id: string;
  userId: string;
  fileRef: string;
  fileName: string;
  contentType: "image/jpeg" | "image/png" | "image/webp" | "application/pdf";
  sizeBytes: number;
  userName: string;
  name: string;
  issuedAt: string | null;
  expiresAt: string;
  status: "valid" | "expiring" | "expired";
  /** 0 on the expiry date, negative after it. */
  daysLeft: number;
  version: number;
  reviewStatus: "pending" | "verified" | "rejected";
  reviewedAt: string | null;
  rejectReason: string | null;
  shiftId: string;
  shiftStart: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  /** Whether the shift's position requires it. */
  isRequired: boolean;
};
export type LapsingCertificationPage = {
  items: LapsingCertification[];
  nextCursor: string | null;
};
export type MissingCertification = {
  name: string;
  /** Of the first shift that requires it. */
  eventName: string;
  workDate: string;
};
export type MissingCertificationList = {
  items: MissingCertification[];
};
export type CertificationNames = {
  items: string[];
};
export type CertificationUpdate = {
  name?: string;
  fileRef?: string;
  issuedAt?: string | null;
  expiresAt?: string;
};
export type CertificationVerification = {
  /** The version that the reviewer saw. Another one gives 409. */
  version?: number;
};
export type CertificationRejection = {
  /** The version that the reviewer saw. Another one gives 409. */
  version?: number;
  reason: string;
};
export type Document = {
  id: string;
  userId: string;
  fileRef: string;
  fileName: string;
  contentType: "image/jpeg" | "image/png" | "image/webp" | "application/pdf";
  sizeBytes: number;
  type: string;
  uploadedAt: string;
  expiresAt: string | null;
  status: "valid" | "expiring" | "expired" | null;
  daysLeft: number | null;
};
export type DocumentPage = {
  items: Document[];
  nextCursor: string | null;
};
export type DocumentCreate = {
  type: string;
  fileRef: string;
  expiresAt?: string | null;
  /** If given, it must be the caller's id. */
  userId?: string;
};
export type DocumentUpdate = {
  type?: string;
  fileRef?: string;
  expiresAt?: string | null;
};
export type TrainingModule = {
  /** Includes completed assignments. */
  assignedCount: number;
  completedCount: number;
  overdueCount: number;
  id: string;
  title: string;
  contentUrl: string;
  passMark: number;
  questionCount: number;
};
export type TrainingModulePage = {
  items: TrainingModule[];
  nextCursor: string | null;
};
export type AnsweredTrainingQuestion = {
  text: string;
  options: string[];
  correctIndex: number;
};
export type TrainingModuleDetail = {
  /** Includes completed assignments. */
  assignedCount: number;
  completedCount: number;
  overdueCount: number;
  id: string;
  title: string;
  contentUrl: string;
  passMark: number;
  questionCount: number;
  questions: AnsweredTrainingQuestion[];
};
export type TrainingQuestionInput = {
  text: string;
  options: string[];
  correctIndex: number;
};
export type TrainingModuleCreate = {
  title: string;
  contentUrl: string;
  passMark?: number;
  questions?: TrainingQuestionInput[];
};
export type TrainingModuleUpdate = {
  title?: string;
  contentUrl?: string;
  passMark?: number;
  questions?: TrainingQuestionInput[];
};
export type TrainingCandidate = {
  id: string;
  name: string;
  roleName: string;
};
export type TrainingCandidatePage = {
  items: TrainingCandidate[];
  nextCursor: string | null;
};
export type ModuleAssignmentResult = {
  createdCount: number;
};
export type ModuleAssignment = {
  dueDate: string;
  userIds?: string[];
  positionIds?: string[];
};
export type TrainingAssignment = {
  id: string;
  userId: string;
  userName: string;
  moduleId: string;
  moduleTitle: string;
  contentUrl: string;
  passMark: number;
  questionCount: number;
  dueDate: string;
  isOverdue: boolean;
  status: "assigned" | "completed";
  /** The passing score, 0 to 100. */
  score: number | null;
  /** Also of a failed attempt. */
  lastScore: number | null;
  attemptCount: number;
  completedAt: string | null;
};
export type TrainingAssignmentPage = {
  items: TrainingAssignment[];
  nextCursor: string | null;
};
export type TrainingQuestion = {
  text: string;
  options: string[];
};
export type TrainingAssignmentDetail = {
  id: string;
  userId: string;
  userName: string;
  moduleId: string;
  moduleTitle: string;
  contentUrl: string;
  passMark: number;
  questionCount: number;
  dueDate: string;
  isOverdue: boolean;
  status: "assigned" | "completed";
  /** The passing score, 0 to 100. */
  score: number | null;
  /** Also of a failed attempt. */
  lastScore: number | null;
  attemptCount: number;
  completedAt: string | null;
  moduleVersion: number;
  questions: TrainingQuestion[];
};
export type TrainingAssignmentCreate = {
  dueDate: string;
  userId: string;
  moduleTitle: string;
  contentUrl: string;
};
export type TrainingProgress = {
  /** Includes completed assignments. */
  assignedCount: number;
  completedCount: number;
  overdueCount: number;
};
export type TrainingDueDate = {
  dueDate: string;
};
export type TrainingAttempt = {
  /** An option index for each question. */
  answers?: number[];
  /** The version that was answered. Another one gives 409. */
  moduleVersion?: number;
};
export type RequiredModule = {
  id: string;
  title: string;
};
export type PositionRequirements = {
  certificationNames: string[];
  modules: RequiredModule[];
};
export type PositionRequirementsUpdate = {
  certificationNames: string[];
  moduleIds: string[];
};
export type Incident = {
  id: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  reporterId: string;
  reporterName: string;
  subjectUserId: string | null;
  subjectUserName: string | null;
  severity: "low" | "medium" | "high";
  description: string;
  photoRefs: string[];
  createdAt: string;
  status: "open" | "resolved";
  resolution: string | null;
  resolvedByName: string | null;
  resolvedAt: string | null;
  canResolve: boolean;
};
export type IncidentPage = {
  items: Incident[];
  nextCursor: string | null;
};
export type IncidentCreate = {
  /** Set by the client to make a retry safe. */
  id?: string;
  eventId: string;
  subjectUserId?: string | null;
  severity: "low" | "medium" | "high";
  description: string;
  photoRefs?: string[];
};
export type IncidentResolution = {
  resolution?: string;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useCreateErrorReportMutation,
  useListErrorReportsQuery,
  useGetSignInOptionsQuery,
  useLogInMutation,
  useSendCodeMutation,
  useVerifyCodeMutation,
  useVerifyFaceMutation,
  useLogOutMutation,
  useLogOutEverywhereMutation,
  useRequestPasswordResetMutation,
  useSetPasswordMutation,
  useChangePasswordMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useListAuditEntriesQuery,
  useCreateDeletionRequestMutation,
  useListDeletionRequestsQuery,
  useGetMyDeletionRequestQuery,
  useWithdrawDeletionRequestMutation,
  useCompleteDeletionRequestMutation,
  useListOrganizationsQuery,
  useCreateOrganizationMutation,
  useGetOrganizationQuery,
  useUpdateOrganizationMutation,
  useListRolesQuery,
  useCreateRoleMutation,
  useGetRoleQuery,
  useUpdateRoleMutation,
  useDeleteRoleMutation,
  useGetSettingsQuery,
  useUpdateSettingsMutation,
  useGetSettingsOptionsQuery,
  useListUsersQuery,
  useCreateUserMutation,
  useGetUserCountsQuery,
  useGetUserQuery,
  useUpdateUserMutation,
  useInviteUserMutation,
  useResetUserPasswordMutation,
  useResetUserFaceMutation,
  useInviteWaitingUsersMutation,
  useCreateUserImportMutation,
  useDownloadUserImportTemplateQuery,
  useCreateSocketTicketMutation,
  useListNotificationsQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useListNotificationSettingsQuery,
  useUpdateNotificationSettingMutation,
  useRegisterPushTokenMutation,
  useListThreadsQuery,
  useCreateThreadMutation,
  useGetUnreadMessageCountQuery,
  useGetThreadQuery,
  useListThreadMembersQuery,
  useMarkThreadReadMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useListContactsQuery,
  useUploadTravelPointsMutation,
  useReportTrackingStatusMutation,
  useListLiveLocationsQuery,
  useListTravelHistoryQuery,
  useListTravelPointsQuery,
  useListVenuesQuery,
  useCreateVenueMutation,
  useGetVenueQuery,
  useUpdateVenueMutation,
  useDeleteVenueMutation,
  useListShiftsQuery,
  useCreateShiftsMutation,
  useGetShiftQuery,
  useUpdateShiftMutation,
  useClaimShiftMutation,
  useConfirmShiftMutation,
  useReleaseShiftMutation,
  useMarkOnTheWayMutation,
  useGetUnavailableDatesQuery,
  useReplaceUnavailableDatesMutation,
  useCreateClockEventMutation,
  useListPendingClockEventsQuery,
  useListShiftClockEventsQuery,
  useConfirmClockEventMutation,
  useRejectClockEventMutation,
  useConfirmClockEventsMutation,
  useRejectClockEventsMutation,
  useMarkNoShowMutation,
  useClearNoShowMutation,
  useListTimesheetsQuery,
  useCreateTimesheetMutation,
  useGetTimesheetSummaryQuery,
  useGetTimesheetQuery,
  useUpdateTimesheetMutation,
  useSubmitTimesheetMutation,
  useApproveTimesheetMutation,
  useRejectTimesheetMutation,
  useAdjustTimesheetMutation,
  useCreatePayAdjustmentMutation,
  useListTimesheetQueueQuery,
  useListMissingTimesheetsQuery,
  useGetTimesheetQueueSummaryQuery,
  useApproveTimesheetsAsScheduledMutation,
  useDismissMissingTimesheetMutation,
  useListPayRunsQuery,
  useCreatePayRunMutation,
  usePreviewPayRunQuery,
  useListPayRunPreviewShiftsQuery,
  useGetPayRunQuery,
  useDeletePayRunMutation,
  useMarkPayRunPaidMutation,
  useListPayRunPeriodsQuery,
  useExportPayRunQuery,
  useListPayPeriodsQuery,
  useGetPaySummaryQuery,
  useGetPayPeriodQuery,
  useDownloadPayslipQuery,
  useListPositionsQuery,
  useCreatePositionMutation,
  useGetPositionQuery,
  useUpdatePositionMutation,
  useDeletePositionMutation,
  useListPositionWorkersQuery,
  useAddPositionMemberMutation,
  useRemovePositionMemberMutation,
  useListEventsQuery,
  useCreateEventMutation,
  useGetEventQuery,
  useUpdateEventMutation,
  useGetEventOptionsQuery,
  useCancelEventMutation,
  useDuplicateEventMutation,
  useCancelShiftMutation,
  useReplaceAssigneeMutation,
  useUpdateShiftsMutation,
  useCancelShiftsMutation,
  useFillShiftsMutation,
  useListCandidatesQuery,
  useListProposalsQuery,
  useListReadinessGapsQuery,
  useRemindUnconfirmedWorkersMutation,
  useGetRosterQuery,
  useAddWalkInMutation,
  useGetDashboardQuery,
  useListClockedInShiftsQuery,
  useListUnfilledShiftsQuery,
  useUploadFileMutation,
  useDownloadFileQuery,
  useListCertificationsQuery,
  useCreateCertificationMutation,
  useListLapsingCertificationsQuery,
  useListMissingCertificationsQuery,
  useListCertificationNamesQuery,
  useGetCertificationQuery,
  useUpdateCertificationMutation,
  useDeleteCertificationMutation,
  useVerifyCertificationMutation,
  useRejectCertificationMutation,
  useListDocumentsQuery,
  useCreateDocumentMutation,
  useGetDocumentQuery,
  useUpdateDocumentMutation,
  useDeleteDocumentMutation,
  useListTrainingModulesQuery,
  useCreateTrainingModuleMutation,
  useGetTrainingModuleQuery,
  useUpdateTrainingModuleMutation,
  useDeleteTrainingModuleMutation,
  useListTrainingCandidatesQuery,
  useAssignTrainingModuleMutation,
  useListTrainingAssignmentsQuery,
  useCreateTrainingAssignmentMutation,
  useGetTrainingSummaryQuery,
  useGetTrainingAssignmentQuery,
  useUpdateTrainingAssignmentMutation,
  useDeleteTrainingAssignmentMutation,
  useCompleteTrainingAssignmentMutation,
  useGetPositionRequirementsQuery,
  useSetPositionRequirementsMutation,
  useListIncidentsQuery,
  useCreateIncidentMutation,
  useGetIncidentQuery,
  useResolveIncidentMutation,
  useReopenIncidentMutation,
} = injectedRtkApi;
