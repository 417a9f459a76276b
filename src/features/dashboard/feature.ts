import type { FeatureDefinition } from '@/features/featureDefinition';

import { ClockedInScreen } from './ClockedInScreen';
import { DashboardCounts } from './components/DashboardCounts';
import { EventsSection } from './components/EventsSection';
import { UnfilledSlotsScreen } from './UnfilledSlotsScreen';

const permission = 'dashboard.view';

export const dashboardFeature: FeatureDefinition = {
  screens: [
    { name: 'ClockedIn', component: ClockedInScreen, permission },
    { name: 'UnfilledSlots', component: UnfilledSlotsScreen, permission },
  ],
  homeSections: [
    { id: 'dashboard', order: 10, component: DashboardCounts, permission },
    {
      id: 'events',
      order: 40,
      component: EventsSection,
      permission: 'events.view',
    },
  ],
};
