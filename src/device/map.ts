import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './types';

/** A centre, and the spans in degrees that must be visible around it. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  color: string;
}

export interface MapMarker {
  /** Android draws `content` into a bitmap once per id, so change the id when the content changes. */
  id: string;
  position: Coordinates;
  /** Centred on `position`. */
  content: ReactElement;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

export interface MapHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  circles?: MapCircle[];
  polylines?: MapPolyline[];
  markers?: MapMarker[];
  /** False disables pan and zoom, for a map inside a scroll view. Defaults to true. */
  isInteractive?: boolean;
  /** The points at each edge that other views cover. Regions are fitted to the remaining area. */
  padding?: { top: number; bottom: number };
  /** Called when a pan, zoom or animation ends. */
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

export interface MapProvider {
  /** False on Android without a Google Maps key, where rendering MapView crashes. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
