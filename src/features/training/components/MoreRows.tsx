import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { openScreen } from '@/navigation/navigationRef';
import {
  useGetTrainingSummaryQuery,
  useListTrainingModulesQuery,
} from '@/services/api/generated';

export function TrainingRow() {
  const { t } = useTranslation('training');
  const progress = useGetTrainingSummaryQuery().data;
  return (
    <ListRow
      icon="book-open"
      tone="violet"
      title={t('title')}
      subtitle={
        progress?.assignedCount
          ? t('progress.complete', progress)
          : t('list.description')
      }
      badge={
        progress?.overdueCount
          ? { label: t('status.overdue'), tone: 'danger' }
          : undefined
      }
      onPress={() => openScreen('Training')}
    />
  );
}

export function TrainingModulesRow() {
  const { t } = useTranslation('training');
  const modules = useListTrainingModulesQuery({}).data?.items ?? [];
  const overdueCount = modules.reduce(
    (total, module) => total + module.overdueCount,
    0,
  );
  return (
    <ListRow
      icon="book"
      tone="violet"
      title={t('modules.title')}
      subtitle={
        overdueCount > 0
          ? t('modules.overdue', { count: overdueCount })
          : t('modules.description')
      }
      onPress={() => openScreen('TrainingModules')}
    />
  );
}
