import { useTranslation } from 'react-i18next';

import {
  Button,
  getVisibleData,
  QueryView,
  Screen,
  SkeletonSummary,
  StackHeader,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGetTrainingModuleQuery } from '@/services/api/generated';

import { describeQuestions } from './assignmentStatus';
import { ModuleMenu } from './components/ModuleMenu';
import { ModuleProgressList } from './components/ModuleProgressList';

export function TrainingModuleScreen({
  route,
  navigation,
}: ScreenProps<'TrainingModule'>) {
  const { t } = useTranslation('training');
  const query = useGetTrainingModuleQuery(route.params);
  const module = getVisibleData(query);
  return (
    <Screen
      layout={module ? 'fill' : 'scroll'}
      header={
        <StackHeader
          title={module?.title ?? t('module.title')}
          subtitle={module && describeQuestions(module)}
          actions={module && <ModuleMenu module={module} />}
        />
      }
      footer={
        module && (
          <Button
            icon="user-plus"
            label={t('assign.title')}
            requiresConnection
            onPress={() => navigation.navigate('AssignTraining', route.params)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonSummary />}>
        {(data) => <ModuleProgressList module={data} />}
      </QueryView>
    </Screen>
  );
}
