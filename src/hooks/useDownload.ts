import { useEffect, useMemo, useState } from 'react';

import { useDevice, type DownloadRequest } from '@/device';

import { useServices } from './useServices';

interface Download extends Pick<DownloadRequest, 'fileName' | 'mimeType'> {
  /** A server path, such as `/files/<id>`. */
  path: string;
}

/** Downloads an authenticated file. Both functions reject on failure: run them in `useWrite`. */
export function useDownload() {
  const { apiUrl, fileDownloader } = useDevice();
  const { tokenStore } = useServices();

  async function buildRequest({ path, ...file }: Download) {
    const sessionToken = (await tokenStore.read()) ?? '';
    return { ...file, url: apiUrl + path, sessionToken };
  }

  return {
    openFile: async (download: Download) =>
      fileDownloader.openFile(await buildRequest(download)),
    shareFile: async (download: Download) =>
      fileDownloader.shareFile(await buildRequest(download)),
  };
}

/** Null until secure storage has been read. */
export function useSessionToken(): string | null {
  const { tokenStore } = useServices();
  const [token, setToken] = useState<string | null>(null);
  useEffect(() => {
    tokenStore.read().then(setToken, () => setToken(null));
  }, [tokenStore]);
  return token;
}

/** The `source` of an authenticated image, for expo-image. */
export function useDownloadSource(path: string) {
  const { apiUrl } = useDevice();
  const token = useSessionToken();
  return useMemo(
    () =>
      token === null
        ? undefined
        : { uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } },
    [apiUrl, path, token],
  );
}
