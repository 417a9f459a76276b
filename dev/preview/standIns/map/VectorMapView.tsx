import { useImperativeHandle, useState, type WheelEvent } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import type { MapRegion, MapViewProps } from '@/device';

import { MapLayers } from './MapLayers';
import { MarkerView } from './MarkerView';
import {
  fitRegion,
  getVisibleRegion,
  toWorldPoint,
  unprojectPoint,
  type Camera,
  type Point,
  type Viewport,
} from './projection';
import { useDrag } from './useDrag';

const MIN_UNITS_PER_PIXEL = 0.15;
const MAX_UNITS_PER_PIXEL = 2_000;
const ZOOM_PER_WHEEL_PIXEL = 1.002;

function panCamera({ center, unitsPerPixel }: Camera, offset: Point): Camera {
  return {
    center: {
      x: center.x - offset.x * unitsPerPixel,
      y: center.y - offset.y * unitsPerPixel,
    },
    unitsPerPixel,
  };
}

function createViewport(
  { width, height }: LayoutRectangle,
  padding = { top: 0, bottom: 0 },
): Viewport {
  const visibleHeight = Math.max(1, height - padding.top - padding.bottom);
  return {
    width,
    height,
    visibleHeight,
    visibleCenter: { x: width / 2, y: padding.top + visibleHeight / 2 },
  };
}

interface MapSurfaceProps extends MapViewProps {
  region: MapRegion;
  viewport: Viewport;
  onCameraChange: (camera: Camera) => void;
}

function MapSurface({
  region,
  viewport,
  onCameraChange,
  isInteractive = true,
  ...props
}: MapSurfaceProps) {
  const restingCamera = fitRegion(region, viewport);
  const { offset, handlers } = useDrag({
    onDragEnd: isInteractive
      ? (dragOffset) => onCameraChange(panCamera(restingCamera, dragOffset))
      : undefined,
    onTap: (point) =>
      props.onPress?.(
        unprojectPoint(toWorldPoint(point, restingCamera, viewport)),
      ),
  });
  const camera = panCamera(restingCamera, offset);

  function zoomCamera(event: WheelEvent) {
    const unitsPerPixel =
      camera.unitsPerPixel * ZOOM_PER_WHEEL_PIXEL ** event.deltaY;
    onCameraChange({
      center: camera.center,
      unitsPerPixel: Math.min(
        MAX_UNITS_PER_PIXEL,
        Math.max(MIN_UNITS_PER_PIXEL, unitsPerPixel),
      ),
    });
  }

  return (
    <div
      className={isInteractive ? 'map map-interactive' : 'map'}
      role="group"
      aria-label={props.accessibilityLabel}
      onWheel={isInteractive ? zoomCamera : undefined}
      {...handlers}
    >
      <MapLayers {...props} camera={camera} viewport={viewport} />
      {props.markers?.map((marker) => (
        <MarkerView
          key={marker.id}
          marker={marker}
          camera={camera}
          viewport={viewport}
        />
      ))}
    </div>
  );
}

/** Draws a generated city in Web Mercator. Drag to pan, and scroll to zoom. */
export function VectorMapView({ ref, ...props }: MapViewProps) {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [region, setRegion] = useState(props.initialRegion);
  const viewport = layout?.width ? createViewport(layout, props.padding) : null;

  function changeRegion(nextRegion: MapRegion) {
    setRegion(nextRegion);
    if (viewport) {
      props.onRegionChange?.(
        getVisibleRegion(fitRegion(nextRegion, viewport), viewport),
      );
    }
  }

  useImperativeHandle(ref, () => ({ animateToRegion: changeRegion }));

  return (
    <View
      style={props.style}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {viewport && (
        <MapSurface
          {...props}
          region={region}
          viewport={viewport}
          onCameraChange={(camera) =>
            changeRegion(getVisibleRegion(camera, viewport))
          }
        />
      )}
    </View>
  );
}
