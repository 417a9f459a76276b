import type { FeatureDefinition } from '@/features/featureDefinition';

import { ReviewClockEventsScreen } from './ReviewClockEventsScreen';

export const rosterFeature: FeatureDefinition = {
  screens: [
    {
      name: 'ReviewClockEvents',
      component: ReviewClockEventsScreen,
      permission: 'attendance.confirm',
    },
  ],
};
