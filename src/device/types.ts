export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Coordinates {
  lat: number;
  lng: number;
}
