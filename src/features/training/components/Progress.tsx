import { useTranslation } from 'react-i18next';

import { Badge, ProgressBar, Row, Stack, Text } from '@/components';
import type { TrainingProgress } from '@/services/api/generated';

interface ProgressProps {
  progress: TrainingProgress;
  variant?: 'title' | 'label';
}

export function Progress({ progress, variant = 'title' }: ProgressProps) {
  const { t } = useTranslation('training');
  const { assignedCount, completedCount, overdueCount } = progress;
  const label =
    assignedCount === 0
      ? t('progress.notAssigned')
      : t('progress.complete', { completedCount, assignedCount });
  return (
    <Stack gap="sm">
      <Row gap="sm" justify="space-between" canWrap>
        <Text variant={variant} isTabular>
          {label}
        </Text>
        {overdueCount > 0 && (
          <Badge
            tone="danger"
            label={t('progress.overdue', { count: overdueCount })}
          />
        )}
      </Row>
      <ProgressBar
        label={label}
        total={assignedCount}
        segments={[
          { value: completedCount, tone: 'success' },
          { value: overdueCount, tone: 'danger' },
        ]}
      />
    </Stack>
  );
}
