export const MAX_FILE_SIZE_MB = 10;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** The server's file, as certifications and documents describe it. */
export interface AttachedFile {
  fileRef: string;
  fileName: string;
  contentType: string;
  sizeBytes: number;
}

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

export function getFilePath(fileId: string): string {
  return `/files/${fileId}`;
}
