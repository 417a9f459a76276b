import type { FeatureDefinition } from '@/features/featureDefinition';

import { MoreScreen } from './MoreScreen';

export const moreFeature: FeatureDefinition = {
  tabs: [
    {
      name: 'More',
      component: MoreScreen,
      icon: 'more-horizontal',
      getLabel: (t) => t('more:title'),
    },
  ],
};
