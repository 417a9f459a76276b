import type { ComponentType } from 'react';

import { Text } from '@/components';
import type { FeatureDefinition } from '@/features/featureDefinition';
import { offlineFeature } from '@/features/offline/feature';
import { useCurrentUser } from '@/hooks/useSession';

function Greeting() {
  return <Text>Hello {useCurrentUser().name}</Text>;
}

/** A feature list whose Home is `component`, for tests of the shell and the shared hooks. */
export function buildFeatures(
  component: ComponentType = Greeting,
  feature: FeatureDefinition = {},
): FeatureDefinition[] {
  return [
    {
      tabs: [{ name: 'Home', icon: 'home', getLabel: () => 'Home', component }],
    },
    offlineFeature,
    feature,
  ];
}
