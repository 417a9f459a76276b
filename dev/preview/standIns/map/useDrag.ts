import { useState, type PointerEvent } from 'react';

import type { Point } from './projection';

const TAP_TOLERANCE_PX = 4;
const NO_OFFSET: Point = { x: 0, y: 0 };

interface DragOptions {
  onDragEnd?: (offset: Point) => void;
  /** Receives the position relative to the element. */
  onTap?: (position: Point) => void;
}

/** Without `onDragEnd`, the offset stays zero. */
export function useDrag({ onDragEnd, onTap }: DragOptions) {
  const [start, setStart] = useState<Point | null>(null);
  const [offset, setOffset] = useState(NO_OFFSET);

  function resetDrag() {
    setStart(null);
    setOffset(NO_OFFSET);
  }

  const handlers = {
    onPointerDown(event: PointerEvent) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      setStart({ x: event.clientX, y: event.clientY });
    },
    onPointerMove(event: PointerEvent) {
      if (start && onDragEnd) {
        setOffset({ x: event.clientX - start.x, y: event.clientY - start.y });
      }
    },
    onPointerUp(event: PointerEvent) {
      if (Math.hypot(offset.x, offset.y) > TAP_TOLERANCE_PX) {
        onDragEnd?.(offset);
      } else if (start) {
        const { left, top } = event.currentTarget.getBoundingClientRect();
        onTap?.({ x: event.clientX - left, y: event.clientY - top });
      }
      resetDrag();
    },
    onPointerCancel: resetDrag,
  };

  return { offset, handlers };
}
