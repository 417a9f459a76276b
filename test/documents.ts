import type {
  Certification,
  Document,
  StoredFile,
} from '@/services/api/generated';

export const STORED_FILE: StoredFile = {
  id: 'uploaded-file',
  name: 'photo.jpg',
  contentType: 'image/jpeg',
  sizeBytes: 240_000,
};

const OWNED_FILE = {
  userId: 'user-1',
  fileRef: 'file-1',
  fileName: 'scan.pdf',
  contentType: 'application/pdf',
  sizeBytes: 120_000,
} as const;

export function buildCertification(
  overrides: Partial<Certification> = {},
): Certification {
  return {
    ...OWNED_FILE,
    id: 'certification-1',
    userName: 'Maya Rossi',
    name: 'Personal licence',
    issuedAt: null,
    expiresAt: '2028-01-14',
    status: 'valid',
    daysLeft: 365,
    version: 3,
    reviewStatus: 'verified',
    reviewedAt: null,
    rejectReason: null,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    ...OWNED_FILE,
    id: 'document-1',
    type: 'Signed contract',
    uploadedAt: '2027-01-04T09:00:00Z',
    expiresAt: null,
    status: null,
    daysLeft: null,
    ...overrides,
  };
}
