import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type {
  FilePicker,
  FileSource,
  PickedFile,
  PickFileResult,
} from '../files';

/** The cache directories that the three Expo modules write their results to. */
const OUTPUT_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];
const MAX_IMAGE_SIDE_PX = 2_560;
const JPEG_QUALITY = 0.85;
const IMAGE_PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
};

const DOCUMENT_MIME_TYPES = {
  document: ['application/pdf', 'image/*'],
  spreadsheet: [
    'text/csv',
    // Android's name for text/csv.
    'text/comma-separated-values',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
};

/** iOS returns HEIC, which the server refuses, and a camera's photo can exceed the upload limit. */
async function convertToJpeg(uri: string, name: string): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_IMAGE_SIDE_PX) {
    const longerSide = image.width >= image.height ? 'width' : 'height';
    image = await context
      .resize({ [longerSide]: MAX_IMAGE_SIDE_PX })
      .renderAsync();
  }
  const jpeg = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return {
    uri: jpeg.uri,
    name: `${name.replace(/\.[^.]*$/, '')}.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes: new File(jpeg.uri).size,
  };
}

async function toPhotoResult({
  assets,
}: ImagePicker.ImagePickerResult): Promise<PickFileResult> {
  const photo = assets?.[0];
  if (!photo) {
    return { status: 'cancelled' };
  }
  return {
    status: 'picked',
    file: await convertToJpeg(photo.uri, photo.fileName ?? 'photo'),
  };
}

async function takePhoto(): Promise<PickFileResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    return { status: 'permissionDenied' };
  }
  return toPhotoResult(
    await ImagePicker.launchCameraAsync(IMAGE_PICKER_OPTIONS),
  );
}

async function pickDocument(mimeTypes: string[]): Promise<PickFileResult> {
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: mimeTypes,
    copyToCacheDirectory: true,
  });
  if (!assets?.[0]) {
    return { status: 'cancelled' };
  }
  const { uri, name, mimeType = 'application/octet-stream' } = assets[0];
  const file = mimeType.startsWith('image/')
    ? await convertToJpeg(uri, name)
    : { uri, name, mimeType, sizeBytes: new File(uri).size };
  return { status: 'picked', file };
}

export const nativeFilePicker: FilePicker = {
  async pickFile(source: FileSource) {
    switch (source) {
      case 'camera':
        return takePhoto();
      case 'gallery':
        // The system's photo picker needs no permission.
        return toPhotoResult(
          await ImagePicker.launchImageLibraryAsync(IMAGE_PICKER_OPTIONS),
        );
      default:
        return pickDocument(DOCUMENT_MIME_TYPES[source]);
    }
  },

  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    // React Native's FormData streams a part of this shape from disk; the DOM types do not declare it.
    formData.append('file', { uri, name, type: mimeType } as unknown as Blob);
    return formData;
  },

  async deletePickedFiles() {
    for (const name of OUTPUT_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
