import * as DocumentPicker from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativeFilePicker } from './nativeFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(),
  File: class {
    size = 1_234;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function mockImage(width = 1_000, height = 800) {
  const saveAsync = jest.fn(async () => ({
    uri: 'file:///cache/converted.jpg',
  }));
  const context = {
    renderAsync: async () => ({ width, height, saveAsync }),
    resize: jest.fn(() => context),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { saveAsync, resize: context.resize };
}

function mockDocument(name, mimeType) {
  jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({
    assets: [{ uri: `file:///cache/${name}`, name, mimeType }],
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    assets: [{ uri: 'file:///cache/IMG_1.HEIC', fileName: 'IMG_1.HEIC' }],
  });
});

test('converts a HEIC photo to JPEG', async () => {
  const { saveAsync } = mockImage();

  const { file } = await nativeFilePicker.pickFile('gallery');

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  expect(file).toEqual({
    uri: 'file:///cache/converted.jpg',
    name: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1_234,
  });
});

test.each([
  [2_560, 1_920, []],
  [2_561, 1_920, [[{ width: 2_560 }]]],
  [3_024, 4_032, [[{ height: 2_560 }]]],
])(
  'limits the longer side of a %i x %i photo',
  async (width, height, expectedCalls) => {
    const { resize } = mockImage(width, height);

    await nativeFilePicker.pickFile('gallery');

    expect(resize.mock.calls).toEqual(expectedCalls);
  },
);

test('converts an image that is picked as a document', async () => {
  mockImage();
  mockDocument('scan.heic', 'image/heic');

  expect((await nativeFilePicker.pickFile('document')).file.name).toBe(
    'scan.jpg',
  );
});

test('returns a PDF unchanged', async () => {
  mockDocument('licence.pdf', 'application/pdf');

  expect((await nativeFilePicker.pickFile('document')).file.uri).toBe(
    'file:///cache/licence.pdf',
  );
});

test('offers CSV and xlsx files for a spreadsheet', async () => {
  mockDocument('staff.csv', 'text/csv');

  await nativeFilePicker.pickFile('spreadsheet');

  expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith({
    type: [
      'text/csv',
      'text/comma-separated-values',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ],
    copyToCacheDirectory: true,
  });
});

test('reports a cancelled picker', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickFile('gallery')).toEqual({
    status: 'cancelled',
  });
});

test('reports a denied camera permission', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false });

  expect(await nativeFilePicker.pickFile('camera')).toEqual({
    status: 'permissionDenied',
  });
});

test('builds a file part that React Native streams from disk', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();

  await nativeFilePicker.createFormData({
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1,
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    type: 'application/pdf',
  });
});

test('deletes the output directories that exist', async () => {
  const deletedNames = [];
  jest.mocked(Directory).mockImplementation((_parent, name) => ({
    exists: name !== 'DocumentPicker',
    delete: () => deletedNames.push(name),
  }));

  await nativeFilePicker.deletePickedFiles();

  expect(deletedNames).toEqual(['ImageManipulator', 'ImagePicker']);
});
