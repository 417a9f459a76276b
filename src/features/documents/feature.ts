import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { CertificationFormScreen } from './CertificationFormScreen';
import { CertificationReviewScreen } from './CertificationReviewScreen';
import { CertificationScreen } from './CertificationScreen';
import { CertificationsScreen } from './CertificationsScreen';
import {
  CertificationReviewRow,
  CertificationsRow,
  DocumentsRow,
} from './components/MoreRows';
import { UserItemsSection } from './components/UserItemsSection';
import { DocumentFormScreen } from './DocumentFormScreen';
import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';
import {
  useMissingTodoItems,
  useOwnTodoItems,
  useReviewTodoItems,
} from './hooks/useTodoItems';

const owner = { permission: 'documents.upload' } as const;
const reviewer = { permission: 'documents.review' } as const;
const viewer = { permission: [owner.permission, reviewer.permission] };

function openNotifiedItem({
  certificationId,
  documentId,
}: Partial<Record<string, string>>): void {
  if (certificationId) openScreen('Certification', { certificationId });
  else if (documentId) openScreen('Document', { documentId });
}

export const documentsFeature: FeatureDefinition = {
  screens: [
    { name: 'Certifications', component: CertificationsScreen, ...owner },
    { name: 'Certification', component: CertificationScreen, ...viewer },
    { name: 'CertificationForm', component: CertificationFormScreen, ...owner },
    {
      name: 'CertificationReview',
      component: CertificationReviewScreen,
      ...reviewer,
    },
    { name: 'Documents', component: DocumentsScreen, ...owner },
    { name: 'Document', component: DocumentScreen, ...viewer },
    { name: 'DocumentForm', component: DocumentFormScreen, ...owner },
  ],
  moreRows: [
    {
      id: 'certifications',
      group: 'readiness',
      order: 20,
      component: CertificationsRow,
      ...owner,
    },
    {
      id: 'documents',
      group: 'readiness',
      order: 30,
      component: DocumentsRow,
      ...owner,
    },
    {
      id: 'certificationReview',
      group: 'management',
      order: 50,
      component: CertificationReviewRow,
      ...reviewer,
    },
  ],
  todoSources: [
    {
      id: 'certificationReview',
      order: 60,
      useTodoItems: useReviewTodoItems,
      ...reviewer,
    },
    {
      id: 'missingCertifications',
      order: 120,
      useTodoItems: useMissingTodoItems,
      ...owner,
    },
    { id: 'ownItems', order: 130, useTodoItems: useOwnTodoItems, ...owner },
  ],
  quickActions: [
    {
      id: 'certifications',
      order: 120,
      icon: 'award',
      tone: 'success',
      getLabel: (t) => t('documents:certifications.quickAction'),
      onPress: () => openScreen('Certifications'),
      ...owner,
    },
    {
      id: 'documents',
      order: 130,
      icon: 'file-text',
      tone: 'violet',
      getLabel: (t) => t('documents:documents.title'),
      onPress: () => openScreen('Documents'),
      ...owner,
    },
  ],
  userSections: [
    { id: 'documents', order: 20, component: UserItemsSection, ...reviewer },
  ],
  notificationTargets: [
    {
      kinds: [
        'certification_expiring',
        'certification_verified',
        'certification_rejected',
        'certification_submitted',
      ],
      open: openNotifiedItem,
      ...viewer,
    },
  ],
};
