export type FileSource = 'camera' | 'gallery' | 'document' | 'spreadsheet';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type PickFileResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface FilePicker {
  /** Converts HEIC and large photos to JPEG. Rejects when the file cannot be read. */
  pickFile(source: FileSource): Promise<PickFileResult>;
  /** Builds a multipart body with `file` as the part named "file". */
  createFormData(file: PickedFile): Promise<FormData>;
  /** Deletes the app's copies of every picked file. */
  deletePickedFiles(): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  sessionToken: string;
  fileName: string;
  mimeType: string;
}

/** Both methods reject when the download fails or the status is not 2xx. */
export interface FileDownloader {
  /** Downloads the file and presents the share sheet. */
  shareFile(request: DownloadRequest): Promise<void>;
  /** Downloads the file and opens it in the phone's viewer. */
  openFile(request: DownloadRequest): Promise<void>;
  /** Deletes the app's copies of every downloaded file. */
  deleteDownloads(): Promise<void>;
}
