import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { ImagePixels } from '../../../modules/image-pixels';
import type { CameraPreviewProps, FrontCamera, RgbaImage } from '../camera';

const FRAME_LONG_SIDE = 480;
/** A session preset on iOS; Android selects the closest supported size. */
const PICTURE_SIZE = '640x480';

async function captureFrame(camera: CameraView | null): Promise<RgbaImage> {
  if (!camera) throw new Error('captureFrame requires a mounted CameraView');

  // Only `pictureRef` keeps the picture out of the cache directory. On Android,
  // `skipProcessing` would write a file and `exif` would skip the rotation.
  const picture = await camera.takePictureAsync({
    pictureRef: true,
    quality: 1,
    shutterSound: false,
  });
  const context = ImageManipulator.manipulate(picture);
  try {
    const size =
      picture.width > picture.height
        ? { width: FRAME_LONG_SIDE }
        : { height: FRAME_LONG_SIDE };
    const image = await context.resize(size).renderAsync();
    try {
      const data = await ImagePixels.readRgbaAsync(image);
      return { width: image.width, height: image.height, data };
    } finally {
      image.release();
    }
  } finally {
    context.release();
    picture.release();
  }
}

function CameraPreview({ ref, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(
    ref,
    () => ({ captureFrame: () => captureFrame(cameraRef.current) }),
    [],
  );

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="front"
      mirror={false}
      animateShutter={false}
      pictureSize={PICTURE_SIZE}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const nativeCamera: FrontCamera = {
  async getPermission() {
    return (await Camera.getCameraPermissionsAsync()).status;
  },
  async requestPermission() {
    return (await Camera.requestCameraPermissionsAsync()).status;
  },
  Preview: CameraPreview,
};
