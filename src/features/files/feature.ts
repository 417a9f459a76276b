import type { FeatureDefinition } from '@/features/featureDefinition';

import { LocalFileCleanup } from './components/LocalFileCleanup';
import { ImageViewerScreen } from './ImageViewerScreen';

export const filesFeature: FeatureDefinition = {
  screens: [
    {
      name: 'ImageViewer',
      component: ImageViewerScreen,
      options: { animation: 'fade' },
      permission: ['documents.upload', 'documents.review', 'incidents.report'],
    },
  ],
  backgroundComponents: [
    { id: 'localFileCleanup', component: LocalFileCleanup },
  ],
};
