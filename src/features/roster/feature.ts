import type {
  FeatureDefinition,
  NotificationTargetEntry,
} from '@/features/featureDefinition';
import type { EventTab } from '@/features/staffing/routes';
import { openScreen } from '@/navigation/navigationRef';

import { EventScreen } from './EventScreen';
import { RecordClockEventsScreen } from './RecordClockEventsScreen';
import { ReviewClockEventsScreen } from './ReviewClockEventsScreen';

function buildEventTarget(
  tab: EventTab,
  kinds: readonly string[],
): NotificationTargetEntry {
  return {
    kinds,
    open: ({ eventId }) =>
      eventId ? openScreen('Event', { eventId, tab }) : openScreen('Events'),
    permission: 'events.view',
  };
}

export const rosterFeature: FeatureDefinition = {
  screens: [
    { name: 'Event', component: EventScreen, permission: 'events.view' },
    {
      name: 'ReviewClockEvents',
      component: ReviewClockEventsScreen,
      permission: 'attendance.confirm',
    },
    {
      name: 'RecordClockEvents',
      component: RecordClockEventsScreen,
      permission: 'attendance.confirm',
    },
  ],
  notificationTargets: [
    buildEventTarget('roster', ['clock_in_pending', 'staff_not_arrived']),
    buildEventTarget('details', [
      'shift_released',
      'shift_claimed',
      'event_assigned',
      'requirement_lapsed',
    ]),
  ],
};
