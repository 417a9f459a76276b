import type { FeatureDefinition } from '@/features/featureDefinition';
import { offlineFeature } from '@/features/offline/feature';
import { trackingFeature } from '@/features/tracking/feature';

// prettier-ignore
export const features: readonly FeatureDefinition[] = [
  offlineFeature,
  trackingFeature,
];
