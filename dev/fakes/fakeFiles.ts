import type {
  DownloadRequest,
  FileDownloader,
  FilePicker,
  FileSource,
  PickFileResult,
} from '@/device';

export function createFakeFilePicker() {
  const requestedSources: FileSource[] = [];
  let result: PickFileResult = {
    status: 'picked',
    file: {
      uri: 'file:///cache/photo.jpg',
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 240_000,
    },
  };

  const filePicker: FilePicker = {
    async pickFile(source) {
      requestedSources.push(source);
      return result;
    },
    async createFormData(file) {
      const formData = new FormData();
      formData.append('file', file.name);
      return formData;
    },
  };

  return {
    ...filePicker,
    requestedSources,
    setResult(nextResult: PickFileResult) {
      result = nextResult;
    },
  };
}

export function createFakeFileDownloader() {
  const sharedFiles: DownloadRequest[] = [];
  const openedFiles: DownloadRequest[] = [];

  const fileDownloader: FileDownloader = {
    async shareFile(request) {
      sharedFiles.push(request);
    },
    async openFile(request) {
      openedFiles.push(request);
    },
    async deleteDownloads() {
      sharedFiles.length = 0;
      openedFiles.length = 0;
    },
  };

  return { ...fileDownloader, sharedFiles, openedFiles };
}
