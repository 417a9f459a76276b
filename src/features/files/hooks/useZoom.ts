import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  clampOffset,
  clampScale,
  computeZoomedOffset,
  DOUBLE_TAP_SCALE,
  MIN_SCALE,
} from '../zoom';

/** Pinch, drag and double-tap zoom. `gesture` and `onLayout` go on the frame, and `style` on its content. */
export function useZoom() {
  const frame = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: MIN_SCALE, x: 0, y: 0 });

  const clampTransform = (scale: number, x: number, y: number) => {
    'worklet';
    const { width, height } = frame.get();
    return {
      scale,
      x: clampOffset(x, width, scale),
      y: clampOffset(y, height, scale),
    };
  };

  const computeZoom = (targetScale: number, focalX: number, focalY: number) => {
    'worklet';
    const { width, height } = frame.get();
    const { scale, x, y } = transform.get();
    const nextScale = clampScale(targetScale);
    return clampTransform(
      nextScale,
      computeZoomedOffset(x, focalX, width, nextScale / scale),
      computeZoomedOffset(y, focalY, height, nextScale / scale),
    );
  };

  const toggleZoomAt = (focalX: number, focalY: number) => {
    'worklet';
    const isZoomed = transform.get().scale > MIN_SCALE;
    const targetScale = isZoomed ? MIN_SCALE : DOUBLE_TAP_SCALE;
    transform.set(withTiming(computeZoom(targetScale, focalX, focalY)));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const targetScale = transform.get().scale * scaleChange;
    transform.set(computeZoom(targetScale, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      toggleZoomAt(x, y);
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    style,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      frame.set({ width: layout.width, height: layout.height }),
    toggleZoom: () =>
      toggleZoomAt(frame.get().width / 2, frame.get().height / 2),
    resetZoom: () => transform.set({ scale: MIN_SCALE, x: 0, y: 0 }),
  };
}
