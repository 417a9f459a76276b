import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { AddTimesheetScreen } from './AddTimesheetScreen';
import { AdjustTimesheetScreen } from './AdjustTimesheetScreen';
import { ShiftTimesheetRow } from './components/ShiftTimesheetRow';
import { CorrectTimesheetScreen } from './CorrectTimesheetScreen';
import { useTimesheetTodoItems } from './hooks/useTimesheetTodoItems';
import { PayAdjustmentScreen } from './PayAdjustmentScreen';
import { TimesheetScreen } from './TimesheetScreen';
import { TimesheetsScreen } from './TimesheetsScreen';

const permission = 'timesheets.submit';
const reviewPermission = 'timesheets.approve';

export const timesheetsFeature: FeatureDefinition = {
  tabs: [
    {
      name: 'Timesheets',
      component: TimesheetsScreen,
      icon: 'clock',
      getLabel: (t) => t('timesheets:title'),
      permission,
    },
  ],
  screens: [
    {
      name: 'Timesheet',
      component: TimesheetScreen,
      permission: [permission, reviewPermission, 'payroll.run'],
    },
    { name: 'CorrectTimesheet', component: CorrectTimesheetScreen, permission },
    {
      name: 'AdjustTimesheet',
      component: AdjustTimesheetScreen,
      permission: reviewPermission,
    },
    {
      name: 'AddTimesheet',
      component: AddTimesheetScreen,
      permission: reviewPermission,
    },
    {
      name: 'PayAdjustment',
      component: PayAdjustmentScreen,
      permission: reviewPermission,
    },
  ],
  todoSources: [
    {
      id: 'timesheetsToSubmit',
      order: 110,
      useTodoItems: useTimesheetTodoItems,
      permission,
    },
  ],
  shiftSections: [
    { id: 'timesheet', order: 5, component: ShiftTimesheetRow, permission },
  ],
  notificationTargets: [
    {
      kinds: [
        'timesheet_reminder',
        'timesheet_approved',
        'timesheet_rejected',
        'timesheet_adjusted',
        'pay_adjusted',
      ],
      open: ({ timesheetId }) =>
        timesheetId
          ? openScreen('Timesheet', { timesheetId })
          : openScreen('Timesheets'),
      permission,
    },
    {
      kinds: ['shift_auto_closed'],
      open: () => openScreen('Timesheets', { filter: 'toSubmit' }),
      permission,
    },
  ],
};
