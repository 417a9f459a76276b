import { useState } from 'react';

import type { PickedFile } from '@/device';
import { useUpload } from '@/hooks/useUpload';
import { toApiError } from '@/services/api/apiError';
import type { StoredFile } from '@/services/api/generated';

export interface UploadStatus {
  /** Of all files together, from 0 to 1. */
  progress: number;
  fileIndex: number;
  fileCount: number;
}

/** Uploads a form's files, then saves the form. A retry skips the files that the server already has. */
export function useFileUploads() {
  const { upload, progress, cancel } = useUpload<StoredFile>();
  const [fileRefsByUri] = useState(() => new Map<string, string>());
  const [position, setPosition] = useState({ fileIndex: 0, fileCount: 1 });

  async function uploadOnce(file: PickedFile): Promise<string> {
    const fileRef =
      fileRefsByUri.get(file.uri) ?? (await upload({ url: '/files', file })).id;
    fileRefsByUri.set(file.uri, fileRef);
    return fileRef;
  }

  async function saveWithFiles<Result>(
    files: readonly PickedFile[],
    save: (fileRefs: string[]) => Promise<Result>,
  ): Promise<Result> {
    const fileRefs: string[] = [];
    for (const [fileIndex, file] of files.entries()) {
      setPosition({ fileIndex, fileCount: files.length });
      fileRefs.push(await uploadOnce(file));
    }
    try {
      return await save(fileRefs);
    } catch (error) {
      // The server purges an unused upload, so the next attempt must send the files again.
      if (toApiError(error).code === 'invalid_file_ref') fileRefsByUri.clear();
      throw error;
    }
  }

  const status: UploadStatus | null =
    progress === null
      ? null
      : {
          ...position,
          progress: (position.fileIndex + progress) / position.fileCount,
        };

  return { saveWithFiles, status, cancel };
}
