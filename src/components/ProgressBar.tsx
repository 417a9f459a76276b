import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type Tone } from '@/theme';

interface ProgressBarProps {
  /** The accessible name, such as "11 of 16 on site". */
  label: string;
  total: number;
  segments: readonly { value: number; tone: Tone | 'onSolid' }[];
  /** For a solid or gradient background. */
  isOnSolid?: boolean;
}

export function ProgressBar({
  label,
  total,
  segments,
  isOnSolid,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const filled = segments.reduce((sum, { value }) => sum + value, 0);
  const scale = Math.max(total, filled, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((filled / scale) * 100)}
      style={[
        styles.track,
        { backgroundColor: isOnSolid ? colors.overlayOnSolid : colors.muted },
      ]}
    >
      {segments.map(
        ({ value, tone }, index) =>
          value > 0 && (
            <View
              key={index}
              style={[
                styles.segment,
                {
                  width: `${(value / scale) * 100}%`,
                  backgroundColor:
                    tone === 'onSolid'
                      ? colors.onSolid
                      : colors.tones[tone].accent,
                },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1 },
});
