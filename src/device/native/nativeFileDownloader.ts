import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DownloadRequest, FileDownloader } from '../files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function downloadFile({
  url,
  sessionToken,
  fileName,
}: DownloadRequest): Promise<File> {
  // fileName can come from a user, and must not add path segments or URL syntax.
  const safeFileName = fileName.replace(/[/\\:*?"<>|#%]/g, '_');
  return File.downloadFileAsync(url, new File(Paths.cache, safeFileName), {
    headers: { Authorization: `Bearer ${sessionToken}` },
    idempotent: true,
  });
}

async function shareFile(request: DownloadRequest): Promise<void> {
  const file = await downloadFile(request);
  await shareAsync(file.uri, { mimeType: request.mimeType });
}

async function viewFile(request: DownloadRequest): Promise<void> {
  const file = await downloadFile(request);
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: request.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const nativeFileDownloader: FileDownloader = {
  shareFile,
  // iOS has no default viewer; its share sheet offers the apps that open the file.
  openFile: Platform.OS === 'android' ? viewFile : shareFile,
};
