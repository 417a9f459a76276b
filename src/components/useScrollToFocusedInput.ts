import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Leaves room for the field's hint or error. */
const INPUT_MARGIN = 32;

/**
 * Returns the props of a ScrollView that scrolls its focused input into view once the
 * keyboard has opened. Android does that itself; iOS leaves a multiline input covered.
 */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) return;
      // The callback does not run for an input outside the content, such as one in a sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) => {
          const viewport = viewportRef.current;
          const minOffset = y + height + INPUT_MARGIN - viewport.height;
          if (minOffset > viewport.offset) {
            scrollViewRef.current?.scrollTo({ y: minOffset });
          }
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: 16,
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
