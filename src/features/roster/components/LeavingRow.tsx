import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { LEAVING_DURATION_MS } from '../hooks/useLeavingRows';

const TRAVEL = 96;
const TIMING = { duration: LEAVING_DURATION_MS };

interface LeavingRowProps {
  isLeaving: boolean;
  children: ReactNode;
}

/** Give it the row's id as its key, so that a recycled cell starts visible. */
export function LeavingRow({ isLeaving, children }: LeavingRowProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isLeaving ? 0 : 1, TIMING),
    transform: [{ translateX: withTiming(isLeaving ? TRAVEL : 0, TIMING) }],
  }));
  return (
    <Animated.View style={[animatedStyle, isLeaving && styles.leaving]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  leaving: { pointerEvents: 'none' },
});
