import { View } from 'react-native';

import { createStyles, spacing, type Tone } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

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
  return (
    <Card style={styles.card}>
      {entries.map(({ id, icon, tone, title, detail, time }, index) => {
        const isLast = index === entries.length - 1;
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
            </View>
            {time ? (
              <Text
                variant="caption"
                color="secondary"
                align="right"
                style={styles.time}
              >
                {time}
              </Text>
            ) : null}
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
  time: { maxWidth: '35%', paddingTop: spacing.xs },
}));
