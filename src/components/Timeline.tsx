import { View } from 'react-native';

import { createStyles, spacing, type Tone } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsCompactLayout } from './textLayout';

export interface TimelineEntry {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string | null;
  /** Omit it for a step that has not happened yet. */
  time?: string;
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Card style={styles.card}>
      {entries.map(({ id, icon, tone, title, detail, time }, index) => {
        const isLast = index === entries.length - 1;
        const timeText = time ? (
          <Text
            variant="caption"
            color="secondary"
            style={!isCompact && styles.inlineTime}
          >
            {time}
          </Text>
        ) : null;
        return (
          <View key={id} accessible style={styles.entry}>
            <View style={styles.rail}>
              <IconTile icon={icon} tone={tone} size={24} isRound />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <Text weight="medium" color={time ? 'default' : 'secondary'}>
                {title}
              </Text>
              {detail ? (
                <Text variant="detail" color="secondary">
                  {detail}
                </Text>
              ) : null}
              {isCompact && timeText}
            </View>
            {!isCompact && timeText}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.border,
  },
  text: { flex: 1, paddingTop: 2 },
  spacedText: { paddingBottom: spacing.gutter },
  inlineTime: { maxWidth: '35%', textAlign: 'right', paddingTop: spacing.xs },
}));
