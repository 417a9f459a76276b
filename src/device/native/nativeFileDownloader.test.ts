import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileDownloader } from './nativeFileDownloader';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    static deleteDirectory = jest.fn();
    exists = true;
    create() {}
    delete() {
      this.constructor.deleteDirectory(this.uri);
    }
    constructor(parent, name) {
      this.uri = `${parent}/${name}`;
    }
  },
  File: class {
    static downloadFileAsync = jest.fn(
      async (_url, destination) => destination,
    );
    constructor(directory, name) {
      this.uri = `${directory.uri}/${name}`;
      this.contentUri = `content://cache/${name}`;
    }
  },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = {
  url: 'https://api.example.com/files/1',
  sessionToken: 'secret',
  fileName: 'payslip.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => jest.clearAllMocks());

test('downloads with the session token, over an earlier copy', async () => {
  await nativeFileDownloader.shareFile(REQUEST);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    REQUEST.url,
    expect.any(File),
    {
      headers: { Authorization: 'Bearer secret' },
      idempotent: true,
      signal: expect.any(AbortSignal),
      onProgress: expect.any(Function),
    },
  );
});

test('keeps a file name with path separators inside the cache directory', async () => {
  await nativeFileDownloader.shareFile({ ...REQUEST, fileName: '../a/b.pdf' });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/downloads/.._a_b.pdf',
    {
      mimeType: 'application/pdf',
    },
  );
});

test('opens a file with a view intent on Android, and with the share sheet on iOS', async () => {
  await nativeFileDownloader.openFile(REQUEST);

  const [expectedFunction, ...expectedArguments] = Platform.select({
    ios: [
      shareAsync,
      'file:///cache/downloads/payslip.pdf',
      { mimeType: 'application/pdf' },
    ],
    android: [
      startActivityAsync,
      'android.intent.action.VIEW',
      {
        data: 'content://cache/payslip.pdf',
        type: 'application/pdf',
        flags: 1,
      },
    ],
  });
  expect(expectedFunction).toHaveBeenCalledWith(...expectedArguments);
});

test('deletes the download directory', async () => {
  await nativeFileDownloader.deleteDownloads();

  expect(Directory.deleteDirectory).toHaveBeenCalledWith(
    'file:///cache/downloads',
  );
});

test('offers the share sheet when no app opens the file', async () => {
  jest
    .mocked(startActivityAsync)
    .mockRejectedValueOnce(new Error('No Activity found'));

  await nativeFileDownloader.openFile(REQUEST);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});
