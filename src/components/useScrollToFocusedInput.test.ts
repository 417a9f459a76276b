import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The viewport shows the content from 100 to 400. Returns the ScrollView's scrollTo. */
function openKeyboard({ inputY }) {
  const props = renderHook(useScrollToFocusedInput).result.current;
  const scrollTo = jest.fn();
  props.ref.current = { scrollTo };
  props.innerViewRef.current = {};
  props.onLayout({ nativeEvent: { layout: { height: 300 } } });
  props.onScroll({ nativeEvent: { contentOffset: { y: 100 } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputY, 350, 100),
  });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('scrolls a covered input and its error line into view', () => {
  expect(openKeyboard({ inputY: 500 })).toHaveBeenCalledWith({ y: 332 });
});

test('does not scroll to a visible input', () => {
  expect(openKeyboard({ inputY: 200 })).not.toHaveBeenCalled();
});
