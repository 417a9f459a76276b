import type { FeatureDefinition } from '@/features/featureDefinition';
import { offlineFeature } from '@/features/offline/feature';

// prettier-ignore
export const features: readonly FeatureDefinition[] = [
  offlineFeature,
];
