import type { PickedFile } from '@/device';

declare module '@/navigation/routes' {
  interface RootParamList {
    Certifications: undefined;
    Certification: { certificationId: string };
    CertificationForm:
      | { file: PickedFile; certificationId?: undefined }
      | { file?: PickedFile; certificationId: string };
    CertificationReview: undefined;
    Documents: undefined;
    Document: { documentId: string };
    DocumentForm:
      | { file: PickedFile; documentId?: undefined }
      | { file?: PickedFile; documentId: string };
  }
}
