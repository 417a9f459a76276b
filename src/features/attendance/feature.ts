import type { FeatureDefinition } from '@/features/featureDefinition';

import { ClockInScreen } from './ClockInScreen';
import { ClockOutScreen } from './ClockOutScreen';

export const attendanceFeature: FeatureDefinition = {
  screens: [
    { name: 'ClockIn', component: ClockInScreen, permission: 'shifts.view' },
    { name: 'ClockOut', component: ClockOutScreen, permission: 'shifts.view' },
  ],
};
