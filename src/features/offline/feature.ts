import type { FeatureDefinition } from '@/features/featureDefinition';

import { OfflineQueueRow } from './OfflineQueueRow';
import { OfflineQueueScreen } from './OfflineQueueScreen';

export const offlineFeature: FeatureDefinition = {
  screens: [{ name: 'OfflineQueue', component: OfflineQueueScreen }],
  moreRows: [
    {
      id: 'offlineQueue',
      group: 'account',
      order: 80,
      component: OfflineQueueRow,
    },
  ],
};
