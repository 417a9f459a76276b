import { useTranslation } from 'react-i18next';

import {
  Card,
  List,
  Screen,
  SkeletonSummary,
  StackHeader,
  Text,
} from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { api, useGetTrainingSummaryQuery } from '@/services/api/generated';

import { AssignmentRow } from './components/AssignmentRow';
import { Progress } from './components/Progress';

export function TrainingScreen({ navigation }: ScreenProps<'Training'>) {
  const { t } = useTranslation('training');
  const refresh = useRefreshAll();
  const progress = useGetTrainingSummaryQuery().data;
  const assignments = usePagedList(api.endpoints.listTrainingAssignments, {
    userId: useCurrentUser().id,
  });

  return (
    <Screen layout="fill" header={<StackHeader title={t('title')} />}>
      <List
        skeleton={<SkeletonSummary />}
        query={{ ...assignments, refresh }}
        items={assignments.items}
        header={
          progress &&
          assignments.items.length > 0 && (
            <Card>
              <Progress progress={progress} />
              <Text color="secondary">
                {progress.completedCount === progress.assignedCount
                  ? t('list.upToDate')
                  : t('list.reason')}
              </Text>
            </Card>
          )
        }
        getKey={(assignment) => assignment.id}
        getSection={({ status }) => ({ title: t(`sections.${status}`) })}
        renderItem={(assignment) => (
          <AssignmentRow
            assignment={assignment}
            onPress={() =>
              navigation.navigate('TrainingContent', {
                assignmentId: assignment.id,
              })
            }
          />
        )}
        empty={{
          icon: 'book-open',
          tone: 'violet',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
        }}
      />
    </Screen>
  );
}
