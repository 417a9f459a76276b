import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';

import { ImagePixels } from '../../../modules/image-pixels';
import { nativeCamera } from './nativeCamera';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('../../../modules/image-pixels', () => ({
  ImagePixels: { readRgbaAsync: jest.fn() },
}));

const PIXELS = Uint8Array.of(1, 2, 3, 255);

function renderCamera(pictureSize = { width: 480, height: 640 }) {
  const picture = { ...pictureSize, release: jest.fn() };
  const image = { width: 360, height: 480, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  const takePicture = jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue(picture);
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePixels.readRgbaAsync.mockResolvedValue(PIXELS);

  const ref = createRef();
  render(
    <nativeCamera.Preview ref={ref} onReady={jest.fn()} onError={jest.fn()} />,
  );
  return {
    camera: ref.current,
    takePicture,
    context,
    references: [picture, context, image],
  };
}

test('shows the front camera, with small unmirrored pictures and no shutter flash', () => {
  renderCamera();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'front',
    mirror: false,
    animateShutter: false,
    pictureSize: '640x480',
  });
});

test('takes the picture silently and in memory', async () => {
  const { camera, takePicture } = renderCamera();

  await camera.captureFrame();

  expect(takePicture).toHaveBeenLastCalledWith({
    pictureRef: true,
    quality: 1,
    shutterSound: false,
  });
});

test('returns the pixels of the resized image', async () => {
  const { camera } = renderCamera();

  expect(await camera.captureFrame()).toEqual({
    width: 360,
    height: 480,
    data: PIXELS,
  });
});

test.each([
  [{ width: 480, height: 640 }, { height: 480 }],
  [{ width: 640, height: 480 }, { width: 480 }],
])(
  'resizes the long side of a %j picture',
  async (pictureSize, expectedSize) => {
    const { camera, context } = renderCamera(pictureSize);

    await camera.captureFrame();

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

test('releases every native reference when reading the pixels fails', async () => {
  const { camera, references } = renderCamera();
  ImagePixels.readRgbaAsync.mockRejectedValue(new Error('No bitmap'));

  await expect(camera.captureFrame()).rejects.toThrow('No bitmap');

  references.forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
});
