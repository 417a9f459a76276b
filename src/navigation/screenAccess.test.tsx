import { renderApp } from '@test/renderApp';
import {
  ADMIN_PERMISSIONS,
  buildUser,
  CLIENT_PERMISSIONS,
  MANAGER_PERMISSIONS,
  STAFF_PERMISSIONS,
} from '@test/users';

import { navigationRef } from './navigationRef';

const COMMON_SCREENS = [
  'Home',
  'More',
  'Messages',
  'Chat',
  'NewMessage',
  'ThreadMembers',
  'Notifications',
  'NotificationSettings',
  'Profile',
  'PersonalDetails',
  'ChangePassword',
  'Privacy',
  'OfflineQueue',
  'ImageViewer',
];
const WORKER_SCREENS = [
  'Schedule',
  'ShiftDetail',
  'Availability',
  'ClockIn',
  'ClockOut',
  'LocationHistory',
  'TravelPoints',
  'Timesheets',
  'Timesheet',
  'CorrectTimesheet',
  'Pay',
  'PayPeriod',
  'UnpaidEarnings',
  'Training',
  'TrainingContent',
  'TrainingQuiz',
  'Certifications',
  'Certification',
  'CertificationForm',
  'Documents',
  'Document',
  'DocumentForm',
];
const EVENT_SCREENS = [
  'Events',
  'Event',
  'Incidents',
  'Incident',
  'IncidentForm',
];
const MANAGER_SCREENS = [
  'Approvals',
  'AddTimesheet',
  'AdjustTimesheet',
  'PayAdjustment',
  'LiveMap',
  'RecordClockEvents',
  'ReviewClockEvents',
  'Readiness',
  'PersonPicker',
  'FillProposals',
  'ShiftLine',
  'ShiftLineForm',
];
const ADMIN_SCREENS = [
  'ClockedIn',
  'UnfilledSlots',
  'Users',
  'User',
  'UserForm',
  'UserImport',
  'Clients',
  'Client',
  'Roles',
  'Role',
  'EventForm',
  'Venues',
  'VenueForm',
  'Positions',
  'PositionForm',
  'PositionMembers',
  'PayRuns',
  'PayRun',
  'NewPayRun',
  'PayRunShifts',
  'TrainingModules',
  'TrainingModule',
  'TrainingModuleForm',
  'AssignTraining',
  'CertificationReview',
  'DeletionRequests',
  'AgencySettings',
  'AuditLog',
  'ErrorReports',
];
const ALL_SCREENS = [
  ...COMMON_SCREENS,
  ...WORKER_SCREENS,
  ...EVENT_SCREENS,
  ...MANAGER_SCREENS,
  ...ADMIN_SCREENS,
];

function listRegisteredScreens() {
  const { routeNames, routes } = navigationRef.getRootState();
  // Tabs is the navigator that holds the tab screens.
  return [...routeNames, ...routes[0].state.routeNames].filter(
    (name) => name !== 'Tabs',
  );
}

test.each([
  ['staff', STAFF_PERMISSIONS, [...COMMON_SCREENS, ...WORKER_SCREENS]],
  [
    'a client’s user',
    CLIENT_PERMISSIONS,
    [...COMMON_SCREENS, ...EVENT_SCREENS],
  ],
  [
    'a manager',
    MANAGER_PERMISSIONS,
    [
      ...COMMON_SCREENS,
      ...WORKER_SCREENS,
      ...EVENT_SCREENS,
      ...MANAGER_SCREENS,
    ],
  ],
  ['an admin', ADMIN_PERMISSIONS, ALL_SCREENS],
])(
  '%s can open exactly the screens of their role',
  async (_role, permissions, expectedScreens) => {
    await renderApp({ user: buildUser({ permissions }) });

    expect(new Set(listRegisteredScreens())).toEqual(new Set(expectedScreens));
  },
);
