import type { MapMarker } from '@/device';

import {
  projectCoordinates,
  toScreenPoint,
  toWorldPoint,
  unprojectPoint,
  type Camera,
  type Viewport,
} from './projection';
import { useDrag } from './useDrag';

interface MarkerViewProps {
  marker: MapMarker;
  camera: Camera;
  viewport: Viewport;
}

export function MarkerView({ marker, camera, viewport }: MarkerViewProps) {
  const { onDragEnd, onPress } = marker;
  const origin = toScreenPoint(
    projectCoordinates(marker.position),
    camera,
    viewport,
  );
  const { offset, handlers } = useDrag({
    onTap: () => onPress?.(),
    onDragEnd:
      onDragEnd &&
      (({ x, y }) => {
        const point = { x: origin.x + x, y: origin.y + y };
        onDragEnd(unprojectPoint(toWorldPoint(point, camera, viewport)));
      }),
  });

  return (
    <div
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      style={{
        left: origin.x + offset.x,
        top: origin.y + offset.y,
        zIndex: marker.zIndex,
      }}
      {...handlers}
    >
      {marker.content}
    </div>
  );
}
