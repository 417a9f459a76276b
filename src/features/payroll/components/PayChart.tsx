import { View } from 'react-native';

import { Row, Stack, Text } from '@/components';
import { createStyles, radius } from '@/theme';

import type { ChartBar } from '../chartBars';

const PLOT_HEIGHT = 100;
const MIN_BAR_HEIGHT = 4;

export function PayChart({ bars }: { bars: readonly ChartBar[] }) {
  const styles = useStyles();
  const maxCents = Math.max(1, ...bars.map((bar) => bar.amountCents));
  return (
    <Row gap="none" align="flex-start">
      {bars.map((bar) => (
        <Stack
          key={bar.id}
          accessible
          role="img"
          aria-label={bar.accessibilityLabel}
          gap="sm"
          align="center"
          isFlexible
        >
          <View style={styles.plot}>
            <View
              style={[
                styles.bar,
                !bar.isPaid && styles.unpaidBar,
                { height: (bar.amountCents / maxCents) * PLOT_HEIGHT },
              ]}
            />
          </View>
          <Text
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {bar.label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    width: 30,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: radius.sm - 2,
    backgroundColor: colors.tones.primary.solid,
  },
  unpaidBar: { opacity: 0.35 },
}));
