export const FACE_NAMES = [
  'person-1',
  'person-2',
  'person-3',
  'person-4',
  'person-5',
] as const;

export type FaceName = (typeof FACE_NAMES)[number];

export type PhotoName = 'front' | 'front-2' | 'turned';
