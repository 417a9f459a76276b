import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SkeletonForm, StackHeader } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGetTrainingModuleQuery } from '@/services/api/generated';

import { ModuleForm } from './components/ModuleForm';

export function TrainingModuleFormScreen({
  route,
  navigation,
}: ScreenProps<'TrainingModuleForm'>) {
  const { t } = useTranslation('training');
  const query = useGetTrainingModuleQuery(route.params ?? skipToken);

  if (!route.params) {
    return (
      <ModuleForm
        onSaved={({ id }) =>
          navigation.replace('TrainingModule', { moduleId: id })
        }
      />
    );
  }
  if (query.currentData) {
    return (
      <ModuleForm
        module={query.currentData}
        onSaved={() => navigation.goBack()}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={t('form.editTitle')} />}>
      <QueryView query={query} skeleton={<SkeletonForm />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
