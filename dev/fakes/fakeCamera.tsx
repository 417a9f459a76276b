import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CameraPreviewProps, FrontCamera, RgbaImage } from '@/device';
import type { FaceName, PhotoName } from '@dev/faces/faceNames';

import { createFakePermission } from './fakePermission';

export interface Photo {
  uri: string;
  image: RgbaImage;
}

interface FakeCameraOptions {
  loadPhoto(face: FaceName, photo: PhotoName): Promise<Photo>;
  /** The time that one capture takes. */
  captureDurationMs?: number;
}

/** The challenge asks for the turn after this many frontal frames. */
const FRAMES_PER_POSE = 2;

const EMPTY_FRAME: RgbaImage = {
  width: 360,
  height: 480,
  data: new Uint8Array(360 * 480 * 4).fill(128),
};

/** A front camera with one of the people in dev/faces in front of it. */
export function createFakeCamera({
  loadPhoto,
  captureDurationMs = 0,
}: FakeCameraOptions) {
  const permission = createFakePermission('granted');
  let face: FaceName | null = 'person-1';
  let turnsHead = true;
  let isBroken = false;
  let sessionCount = 0;

  /** Sessions alternate the frontal photo, so a check never compares a photo with itself. */
  function startSession(showPhoto: (uri: string | null) => void) {
    const frontPhoto = sessionCount++ % 2 === 0 ? 'front-2' : 'front';
    let frameIndex = 0;

    return async function captureFrame(): Promise<RgbaImage> {
      if (isBroken) throw new Error('The fake camera is set to fail');
      const poseIndex = Math.floor(frameIndex++ / FRAMES_PER_POSE);
      const isTurned = turnsHead && poseIndex % 2 === 1;
      const photo =
        face && (await loadPhoto(face, isTurned ? 'turned' : frontPhoto));
      showPhoto(photo?.uri ?? null);
      await new Promise((resolve) => setTimeout(resolve, captureDurationMs));
      return photo?.image ?? EMPTY_FRAME;
    };
  }

  function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
    const [uri, setUri] = useState<string | null>(null);
    useImperativeHandle(
      ref,
      () => ({ captureFrame: startSession(setUri) }),
      [],
    );
    useEffect(onReady, [onReady]);
    return uri && <Image source={{ uri }} style={styles.preview} />;
  }

  const camera: FrontCamera = {
    getPermission: permission.getStatus,
    requestPermission: permission.requestStatus,
    Preview: FakeCameraPreview,
  };

  return {
    ...camera,
    setPermission: permission.setStatus,
    /** null leaves nobody in view. */
    setFace(nextFace: FaceName | null) {
      face = nextFace;
    },
    /** false models a printed photo. */
    setTurnsHead(nextTurnsHead: boolean) {
      turnsHead = nextTurnsHead;
    },
    /** true makes each capture reject. */
    setBroken(nextIsBroken: boolean) {
      isBroken = nextIsBroken;
    },
  };
}

const styles = StyleSheet.create({
  preview: { width: '100%', height: '100%', transform: [{ scaleX: -1 }] },
});
