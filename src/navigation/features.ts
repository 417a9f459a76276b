import type { FeatureDefinition } from '@/features/featureDefinition';
import { homeFeature } from '@/features/home/feature';
import { moreFeature } from '@/features/more/feature';
import { offlineFeature } from '@/features/offline/feature';
import { schedulingFeature } from '@/features/scheduling/feature';
import { trackingFeature } from '@/features/tracking/feature';

// prettier-ignore
export const features: readonly FeatureDefinition[] = [
  homeFeature,
  moreFeature,
  offlineFeature,
  schedulingFeature,
  trackingFeature,
];
