import { StyleSheet } from 'react-native';

import { Row, Skeleton, SkeletonGroup } from '@/components';
import { radius, spacing } from '@/theme';

const BUBBLES = [
  { width: '70%', height: 62, isOwn: false },
  { width: '45%', height: 40, isOwn: false },
  { width: '65%', height: 62, isOwn: true },
  { width: '55%', height: 40, isOwn: false },
] as const;

export function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.conversation}>
      {BUBBLES.map(({ isOwn, ...size }, index) => (
        <Row key={index} justify={isOwn ? 'flex-end' : 'flex-start'}>
          <Skeleton radius={radius.lg} {...size} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  conversation: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xxl,
  },
});
