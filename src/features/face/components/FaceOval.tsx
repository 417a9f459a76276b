import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createStyles, useTheme, type Tone } from '@/theme';

const WIDTH = 290;
const HEIGHT = 380;
const RING_WIDTH = 5;
const RING_INSET = 3;
const WINDOW_INSET = 13;
const PROGRESS_DURATION_MS = 350;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** An ellipse that starts at the top and runs clockwise. */
function createOvalPath(inset: number): string {
  const arc = `A ${WIDTH / 2 - inset} ${HEIGHT / 2 - inset} 0 0 1 ${WIDTH / 2}`;
  return `M ${WIDTH / 2} ${inset} ${arc} ${HEIGHT - inset} ${arc} ${inset} Z`;
}

/** Ramanujan's approximation, rounded up so that the full ring has no gap. */
function computeOvalLength(inset: number): number {
  const a = WIDTH / 2 - inset;
  const b = HEIGHT / 2 - inset;
  return Math.ceil(
    Math.PI * (3 * (a + b) - Math.sqrt((3 * a + b) * (a + 3 * b))),
  );
}

const RING_PATH = createOvalPath(RING_INSET);
const RING_LENGTH = computeOvalLength(RING_INSET);
// Android cannot clip a camera surface to a curve, so a mask covers its corners.
const MASK_PATH = `M -9 -9 H ${WIDTH + 9} V ${HEIGHT + 9} H -9 Z ${createOvalPath(WINDOW_INSET)}`;

interface FaceOvalProps {
  /** From 0 to 1. */
  progress: number;
  tone: Tone;
  children: ReactNode;
}

export function FaceOval({ progress, tone, children }: FaceOvalProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const shownProgress = useSharedValue(0);

  useEffect(() => {
    shownProgress.set(withTiming(progress, { duration: PROGRESS_DURATION_MS }));
  }, [progress, shownProgress]);

  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - shownProgress.get()),
    strokeOpacity: shownProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.window}>
        <View style={styles.content}>{children}</View>
      </View>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={MASK_PATH} fill={colors.page} fillRule="evenodd" />
        <Path
          d={RING_PATH}
          fill="none"
          stroke={colors.border}
          strokeWidth={RING_WIDTH}
        />
        <AnimatedPath
          animatedProps={ringProps}
          d={RING_PATH}
          fill="none"
          stroke={colors.tones[tone].accent}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
  window: {
    flex: 1,
    margin: 2,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  // The camera's frame is larger than the oval, so that a face that fills the
  // oval has the margin that the models expect.
  content: {
    position: 'absolute',
    top: '-10%',
    bottom: '-10%',
    left: '-10%',
    right: '-10%',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
