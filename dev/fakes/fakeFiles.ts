import type {
  DownloadRequest,
  FileDownloader,
  FilePicker,
  FileSource,
  PickedFile,
  PickFileResult,
} from '@/device';

export function createFakeFilePicker() {
  const requestedSources: FileSource[] = [];
  const pickedFiles: PickedFile[] = [];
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
      if (result.status === 'picked') pickedFiles.push(result.file);
      return result;
    },
    async createFormData(file) {
      const formData = new FormData();
      formData.append('file', file.name);
      return formData;
    },
    async deletePickedFiles() {
      pickedFiles.length = 0;
    },
  };

  return {
    ...filePicker,
    requestedSources,
    pickedFiles,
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
