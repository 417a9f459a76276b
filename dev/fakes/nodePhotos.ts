import { readFileSync } from 'node:fs';
import path from 'node:path';

import jpeg from 'jpeg-js';

import type { RgbaImage } from '@/device/camera';
import type { FaceName, PhotoName } from '@dev/faces/faceNames';

import type { Photo } from './fakeCamera';

export const FACES_DIRECTORY = path.resolve(__dirname, '../faces');

export function readJpegFile(filePath: string): RgbaImage {
  return jpeg.decode(readFileSync(filePath), { useTArray: true });
}

export async function loadNodePhoto(
  face: FaceName,
  photo: PhotoName,
): Promise<Photo> {
  const uri = path.join(FACES_DIRECTORY, face, `${photo}.jpg`);
  return { uri, image: readJpegFile(uri) };
}
