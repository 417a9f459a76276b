import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const INITIAL_FRAME = { x: 0, y: 0, width: 390, height: 844 };

/** Provides the insets of a phone with a notch and a home indicator. */
export function PhoneSafeAreaProvider({ children }: { children: ReactNode }) {
  const [frame, setFrame] = useState(INITIAL_FRAME);

  return (
    <View
      style={{ flex: 1 }}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}
