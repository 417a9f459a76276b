import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { runWithStallTimeout } from '@/services/api/timeouts';

import type { DownloadRequest, FileDownloader } from '../files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function downloadFile({
  url,
  sessionToken,
  fileName,
}: DownloadRequest): Promise<File> {
  // fileName can come from a user, and must not add path segments or URL syntax.
  const safeFileName = fileName.replace(/[/\\:*?"<>|#%]/g, '_');
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  return runWithStallTimeout(({ signal, reportProgress }) =>
    File.downloadFileAsync(url, new File(directory, safeFileName), {
      headers: { Authorization: `Bearer ${sessionToken}` },
      idempotent: true,
      signal,
      onProgress: reportProgress,
    }),
  );
}

async function shareFile(request: DownloadRequest): Promise<void> {
  const file = await downloadFile(request);
  await shareAsync(file.uri, { mimeType: request.mimeType });
}

async function viewFile(request: DownloadRequest): Promise<void> {
  const file = await downloadFile(request);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: request.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app opens this type.
    await shareAsync(file.uri, { mimeType: request.mimeType });
  }
}

async function deleteDownloads(): Promise<void> {
  const directory = getDownloadDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const nativeFileDownloader: FileDownloader = {
  deleteDownloads,
  shareFile,
  // iOS has no default viewer; its share sheet offers the apps that open the file.
  openFile: Platform.OS === 'android' ? viewFile : shareFile,
};
