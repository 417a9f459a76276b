import type { Certification } from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';
import { pressButton } from '../support/clockIn';
import { pickPhoto } from '../support/files';

const certifications = {
  screen: 'certifications',
  login: 'staff',
  route: 'Certifications',
} as const;
const documents = {
  screen: 'documents',
  login: 'staff',
  route: 'Documents',
} as const;
const review = {
  screen: 'certification-review',
  login: 'admin',
  route: 'CertificationReview',
} as const;
const pendingCertification = {
  screen: 'certification',
  login: 'admin',
  route: 'Certification',
  getParams: async ({ api }: SceneContext) => ({
    certificationId: (
      await api.findItem('/certifications?reviewStatus=pending')
    ).id,
  }),
} as const;

async function getCertificationParams({ api }: SceneContext) {
  return { certificationId: (await api.findItem('/certifications')).id };
}

export const scenes: Scene[] = [
  { ...certifications, dataStates: LIST_STATES },
  {
    ...certifications,
    state: 'source',
    prepare: ({ page }) => pressButton(page, 'Add a certification'),
  },
  {
    ...certifications,
    state: 'denied',
    deviceState: { cameraPermission: 'denied' },
    prepare: async ({ page }) => {
      await pressButton(page, 'Add a certification');
      await pressButton(page, 'Take a photo');
    },
  },
  {
    ...certifications,
    screen: 'certification-form',
    reachesRoute: 'CertificationForm',
    prepare: async ({ page }) => {
      await pressButton(page, 'Add a certification');
      await pickPhoto(page);
    },
  },
  {
    screen: 'certification-form',
    state: 'edit',
    login: 'staff',
    route: 'CertificationForm',
    getParams: getCertificationParams,
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'certification',
    login: 'staff',
    route: 'Certification',
    dataStates: DETAIL_STATES,
    getParams: getCertificationParams,
  },
  { ...pendingCertification, state: 'pending' },
  {
    ...pendingCertification,
    state: 'rejecting',
    prepare: ({ page }) => pressButton(page, 'Reject'),
  },
  { ...review, dataStates: LIST_STATES },
  {
    ...review,
    state: 'expiring',
    prepare: ({ page }) => page.getByRole('tab', { name: /^Expiring/ }).click(),
  },
  { ...documents, dataStates: LIST_STATES },
  {
    screen: 'document',
    login: 'staff',
    route: 'Document',
    dataStates: DETAIL_STATES,
    getParams: async ({ api }) => ({
      documentId: (await api.findItem('/documents')).id,
    }),
  },
  {
    ...documents,
    screen: 'document-form',
    reachesRoute: 'DocumentForm',
    prepare: async ({ page }) => {
      await pressButton(page, 'Add a document');
      await pickPhoto(page);
    },
  },
  {
    screen: 'image-viewer',
    login: 'staff',
    route: 'ImageViewer',
    dataStates: ['loading', 'error'],
    getParams: async ({ api }) => {
      const { name, fileRef } = await api.findItem<Certification>(
        '/certifications',
        ({ contentType }) => contentType === 'image/jpeg',
      );
      return { title: name, fileIds: [fileRef] };
    },
  },
];
