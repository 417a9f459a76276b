import axios from 'axios';

import type {
  DownloadRequest,
  FileDownloader,
  FilePicker,
  FileSource,
  Network,
} from '@/device';

import type { PreviewStore } from '../previewStore';

const ACCEPTED_TYPES: Record<FileSource, string> = {
  camera: 'image/*',
  gallery: 'image/*',
  document: 'image/*,.pdf',
  spreadsheet: '.csv,.xlsx',
};

function chooseFile(accept: string): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserFilePicker(store: PreviewStore): FilePicker {
  const objectUrls: string[] = [];
  return {
    async pickFile(source) {
      if (
        source === 'camera' &&
        store.getState().cameraPermission === 'denied'
      ) {
        return { status: 'permissionDenied' };
      }
      const file = await chooseFile(ACCEPTED_TYPES[source]);
      if (!file) {
        return { status: 'cancelled' };
      }
      const uri = URL.createObjectURL(file);
      objectUrls.push(uri);
      return {
        status: 'picked',
        file: {
          uri,
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
        },
      };
    },
    async createFormData(file) {
      const response = await fetch(file.uri);
      const formData = new FormData();
      formData.append('file', await response.blob(), file.name);
      return formData;
    },
    async deletePickedFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}

export function createBrowserFileDownloader(network: Network): FileDownloader {
  async function downloadFile(request: DownloadRequest) {
    const response = await axios.get<Blob>(request.url, {
      adapter: network.httpAdapter,
      headers: { Authorization: `Bearer ${request.sessionToken}` },
      responseType: 'blob',
    });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(response.data);
    link.download = request.fileName;
    link.click();
  }

  // The browser owns the files that it has saved.
  return {
    shareFile: downloadFile,
    openFile: downloadFile,
    deleteDownloads: async () => {},
  };
}
