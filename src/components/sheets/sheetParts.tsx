import {
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { createStyles, radius, spacing } from '@/theme';

/** A sibling of the navigator, so that VoiceOver skips the screen behind the sheet. */
export function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Backdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      animatedIndex.get(),
      [-1, 0],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  // Screen readers use the sheet's Close button instead.
  return (
    <Animated.View aria-hidden style={[style, styles.backdrop, fadeStyle]}>
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function DismissingBackdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return <Backdrop {...props} onPress={() => close()} />;
}

export function LockedBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} onPress={Keyboard.dismiss} />;
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute', inset: 0 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm + 2,
    marginBottom: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  backdrop: { backgroundColor: colors.backdrop },
}));
