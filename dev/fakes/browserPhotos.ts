import { Asset } from 'expo-asset';
import jpeg from 'jpeg-js';

import type { FaceName, PhotoName } from '@dev/faces/faceNames';
import person1Front2 from '@dev/faces/person-1/front-2.jpg';
import person1Front from '@dev/faces/person-1/front.jpg';
import person1Turned from '@dev/faces/person-1/turned.jpg';
import person2Front2 from '@dev/faces/person-2/front-2.jpg';
import person2Front from '@dev/faces/person-2/front.jpg';
import person2Turned from '@dev/faces/person-2/turned.jpg';
import person3Front2 from '@dev/faces/person-3/front-2.jpg';
import person3Front from '@dev/faces/person-3/front.jpg';
import person3Turned from '@dev/faces/person-3/turned.jpg';
import person4Front2 from '@dev/faces/person-4/front-2.jpg';
import person4Front from '@dev/faces/person-4/front.jpg';
import person4Turned from '@dev/faces/person-4/turned.jpg';
import person5Front2 from '@dev/faces/person-5/front-2.jpg';
import person5Front from '@dev/faces/person-5/front.jpg';
import person5Turned from '@dev/faces/person-5/turned.jpg';

import type { Photo } from './fakeCamera';

const PHOTO_ASSETS: Record<FaceName, Record<PhotoName, number>> = {
  'person-1': {
    front: person1Front,
    'front-2': person1Front2,
    turned: person1Turned,
  },
  'person-2': {
    front: person2Front,
    'front-2': person2Front2,
    turned: person2Turned,
  },
  'person-3': {
    front: person3Front,
    'front-2': person3Front2,
    turned: person3Turned,
  },
  'person-4': {
    front: person4Front,
    'front-2': person4Front2,
    turned: person4Turned,
  },
  'person-5': {
    front: person5Front,
    'front-2': person5Front2,
    turned: person5Turned,
  },
};

export function getPhotoUri(face: FaceName, photo: PhotoName): string {
  return Asset.fromModule(PHOTO_ASSETS[face][photo]).uri;
}

export async function loadBrowserPhoto(
  face: FaceName,
  photo: PhotoName,
): Promise<Photo> {
  const uri = getPhotoUri(face, photo);
  const response = await fetch(uri);
  const image = jpeg.decode(await response.arrayBuffer(), { useTArray: true });
  return { uri, image };
}
