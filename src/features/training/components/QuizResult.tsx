import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import {
  Button,
  IconTile,
  playHaptic,
  Row,
  Screen,
  Stack,
  StackHeader,
  StatTile,
  Text,
  announceText,
} from '@/components';
import type { TrainingAssignmentDetail } from '@/services/api/generated';
import { spacing } from '@/theme';

import { formatScore } from '../assignmentStatus';

interface QuizResultProps {
  result: TrainingAssignmentDetail;
  onDone: () => void;
  onRetry: () => void;
  onReview: () => void;
}

export function QuizResult({
  result,
  onDone,
  onRetry,
  onReview,
}: QuizResultProps) {
  const { t } = useTranslation(['training', 'common']);
  const hasPassed = result.status === 'completed';
  const tone = hasPassed ? 'success' : 'warning';
  const title = t(hasPassed ? 'result.passed' : 'result.failed');

  useEffect(() => {
    playHaptic(tone);
    announceText(title);
  }, [title, tone]);

  return (
    <Screen
      header={<StackHeader title={result.moduleTitle} />}
      contentStyle={styles.content}
      footer={
        hasPassed ? (
          <Button label={t('common:actions.done')} onPress={onDone} />
        ) : (
          <>
            <Button label={t('result.retry')} onPress={onRetry} />
            <Button
              variant="secondary"
              label={t('result.review')}
              onPress={onReview}
            />
          </>
        )
      }
    >
      <Stack align="center">
        <Animated.View entering={ZoomIn}>
          <IconTile
            icon={hasPassed ? 'award' : 'rotate-ccw'}
            tone={tone}
            size={96}
            isRound
          />
        </Animated.View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {t(hasPassed ? 'result.passedMessage' : 'result.failedMessage')}
        </Text>
      </Stack>
      <Row gap="sm">
        <StatTile
          value={formatScore(result.lastScore ?? 0)}
          label={t('result.score')}
          tone={tone}
        />
        <StatTile value={formatScore(result.passMark)} label={t('passMark')} />
        <StatTile
          value={result.attemptCount}
          label={t('result.attempts', { count: result.attemptCount })}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
