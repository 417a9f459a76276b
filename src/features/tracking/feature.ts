import type { FeatureDefinition } from '@/features/featureDefinition';

import { JourneyHomeCard } from './components/JourneyHomeCard';
import { TrackingHost } from './components/TrackingHost';

export const trackingFeature: FeatureDefinition = {
  homeSections: [{ id: 'journeyHome', order: 5, component: JourneyHomeCard }],
  backgroundComponents: [{ id: 'tracking', component: TrackingHost }],
};
