import type { FeatureDefinition } from '@/features/featureDefinition';

import { HomeScreen } from './HomeScreen';

export const homeFeature: FeatureDefinition = {
  tabs: [
    {
      name: 'Home',
      component: HomeScreen,
      icon: 'home',
      getLabel: (t) => t('home:tab'),
    },
  ],
};
