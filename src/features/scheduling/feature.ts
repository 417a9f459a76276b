import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { AvailabilityScreen } from './AvailabilityScreen';
import { AvailabilityRow } from './components/AvailabilityRow';
import { CurrentShiftSection } from './components/CurrentShiftSection';
import { ShiftCacheUpdates } from './components/ShiftCacheUpdates';
import { ShiftReminders } from './components/ShiftReminders';
import { useSchedulingTodoItems } from './hooks/useSchedulingTodoItems';
import { SHIFT_REMINDER_KIND } from './reminders';
import { ScheduleScreen } from './ScheduleScreen';
import { ShiftDetailScreen } from './ShiftDetailScreen';

const permission = 'shifts.view';

const openSchedule = () => openScreen('Schedule', { period: 'upcoming' });
const openClaimableShifts = () => openScreen('Schedule', { period: 'open' });

export const schedulingFeature: FeatureDefinition = {
  tabs: [
    {
      name: 'Schedule',
      component: ScheduleScreen,
      icon: 'calendar',
      getLabel: (t) => t('scheduling:title'),
      permission,
    },
  ],
  screens: [
    { name: 'ShiftDetail', component: ShiftDetailScreen, permission },
    { name: 'Availability', component: AvailabilityScreen, permission },
  ],
  homeSections: [
    {
      id: 'currentShift',
      order: 20,
      component: CurrentShiftSection,
      permission,
    },
  ],
  todoSources: [
    {
      id: 'unconfirmedShifts',
      order: 100,
      useTodoItems: useSchedulingTodoItems,
      permission,
    },
  ],
  quickActions: [
    {
      id: 'openShifts',
      order: 100,
      icon: 'calendar',
      tone: 'primary',
      getLabel: (t) => t('scheduling:openShifts'),
      onPress: openClaimableShifts,
      permission,
    },
  ],
  moreRows: [
    {
      id: 'availability',
      group: 'work',
      order: 50,
      component: AvailabilityRow,
      permission,
    },
  ],
  notificationTargets: [
    {
      kinds: [
        SHIFT_REMINDER_KIND,
        'shift_assigned',
        'shift_changed',
        'shift_cancelled',
        'shift_confirmation_reminder',
        'event_changed',
        'clock_in_confirmed',
        'clock_in_rejected',
        'clock_event_recorded',
        'clock_out_reminder',
        'no_show_marked',
      ],
      open: ({ shiftId }) =>
        shiftId ? openScreen('ShiftDetail', { shiftId }) : openSchedule(),
      permission,
    },
    { kinds: ['shift_unassigned'], open: openSchedule, permission },
    { kinds: ['shift_opened'], open: openClaimableShifts, permission },
  ],
  backgroundComponents: [
    { id: 'shiftCacheUpdates', component: ShiftCacheUpdates, permission },
    { id: 'shiftReminders', component: ShiftReminders, permission },
  ],
};
