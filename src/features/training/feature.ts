import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { AssignTrainingScreen } from './AssignTrainingScreen';
import { TrainingModulesRow, TrainingRow } from './components/MoreRows';
import { UserTrainingSection } from './components/UserTrainingSection';
import { useTrainingTodoItems } from './hooks/useTrainingTodoItems';
import { TrainingContentScreen } from './TrainingContentScreen';
import { TrainingModuleFormScreen } from './TrainingModuleFormScreen';
import { TrainingModuleScreen } from './TrainingModuleScreen';
import { TrainingModulesScreen } from './TrainingModulesScreen';
import { TrainingQuizScreen } from './TrainingQuizScreen';
import { TrainingScreen } from './TrainingScreen';

export const trainingFeature: FeatureDefinition = {
  screens: [
    {
      name: 'Training',
      component: TrainingScreen,
      permission: 'training.view',
    },
    {
      name: 'TrainingContent',
      component: TrainingContentScreen,
      permission: 'training.view',
    },
    {
      name: 'TrainingQuiz',
      component: TrainingQuizScreen,
      permission: 'training.view',
    },
    {
      name: 'TrainingModules',
      component: TrainingModulesScreen,
      permission: 'training.manage',
    },
    {
      name: 'TrainingModule',
      component: TrainingModuleScreen,
      permission: 'training.manage',
    },
    {
      name: 'TrainingModuleForm',
      component: TrainingModuleFormScreen,
      permission: 'training.manage',
    },
    {
      name: 'AssignTraining',
      component: AssignTrainingScreen,
      permission: 'training.manage',
    },
  ],
  moreRows: [
    {
      id: 'training',
      group: 'readiness',
      order: 5,
      component: TrainingRow,
      permission: 'training.view',
    },
    {
      id: 'trainingModules',
      group: 'administration',
      order: 45,
      component: TrainingModulesRow,
      permission: 'training.manage',
    },
  ],
  todoSources: [
    {
      id: 'training',
      order: 130,
      useTodoItems: useTrainingTodoItems,
      permission: 'training.view',
    },
  ],
  userSections: [
    {
      id: 'training',
      order: 50,
      component: UserTrainingSection,
      permission: 'training.manage',
    },
  ],
  notificationTargets: [
    {
      kinds: ['training_assigned', 'training_due'],
      open: ({ trainingAssignmentId: assignmentId }) =>
        assignmentId
          ? openScreen('TrainingContent', { assignmentId })
          : openScreen('Training'),
      permission: 'training.view',
    },
  ],
};
