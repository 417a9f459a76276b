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
  'Messages',
  'Chat',
  'Notifications',
  'Profile',
  'Privacy',
];
const WORKER_SCREENS = [
  'Schedule',
  'ShiftDetail',
  'ClockIn',
  'Timesheets',
  'Pay',
  'Training',
  'Certifications',
  'Documents',
];
const EVENT_SCREENS = ['Events', 'Event', 'IncidentForm'];
const MANAGER_SCREENS = ['Approvals', 'LiveMap', 'PersonPicker'];
const ADMIN_SCREENS = [
  'ClockedIn',
  'UnfilledSlots',
  'Users',
  'User',
  'Roles',
  'EventForm',
  'Venues',
  'PayRuns',
  'TrainingModules',
  'CertificationReview',
  'AgencySettings',
  'AuditLog',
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
  return [...routeNames, ...routes[0].state.routeNames];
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

    const registeredScreens = listRegisteredScreens();

    expect(
      ALL_SCREENS.filter((name) => registeredScreens.includes(name)),
    ).toEqual(expectedScreens);
  },
);
