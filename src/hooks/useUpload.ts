import { useEffect, useRef, useState } from 'react';

import { useDevice, type PickedFile } from '@/device';

import { useServices } from './useServices';

interface Upload {
  url: string;
  file: PickedFile;
  params?: Record<string, unknown>;
}

/** Sends one file at a time as multipart. Unmounting cancels the upload. */
export function useUpload<Result>() {
  const { apiClient } = useServices();
  const { filePicker } = useDevice();
  const controllerRef = useRef<AbortController>(null);
  /** From 0 to 1, or null when no upload is running. */
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Rejects with an `ApiError`. */
  async function upload({ url, file, params }: Upload): Promise<Result> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    try {
      return await apiClient.upload<Result>({
        url,
        params,
        body: await filePicker.createFormData(file),
        signal: controller.signal,
        onProgress: setProgress,
      });
    } finally {
      setProgress(null);
    }
  }

  return { upload, progress, cancel: () => controllerRef.current?.abort() };
}
