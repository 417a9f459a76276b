import type { TrainingModule } from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';
import {
  answerQuiz,
  CORRECT_ANSWER_INDEXES,
  WRONG_ANSWER_INDEXES,
} from '../support/training';

async function getOpenAssignment({ api }: SceneContext): Promise<object> {
  const { id } = await api.findItem('/training-assignments?status=assigned');
  return { assignmentId: id };
}

async function getQuizModule({ api }: SceneContext): Promise<object> {
  const { id } = await api.findItem<TrainingModule>(
    '/training-modules',
    ({ questionCount }) => questionCount > 1,
  );
  return { moduleId: id };
}

const quizScene: Scene = {
  screen: 'training-quiz',
  login: 'staff',
  route: 'TrainingQuiz',
  getParams: getOpenAssignment,
};

export const scenes: Scene[] = [
  {
    screen: 'training',
    login: 'staff',
    route: 'Training',
    dataStates: LIST_STATES,
  },
  {
    screen: 'training-content',
    login: 'staff',
    route: 'TrainingContent',
    getParams: getOpenAssignment,
    dataStates: DETAIL_STATES,
  },
  {
    ...quizScene,
    prepare: ({ page }) =>
      page.getByRole('radio', { name: /allergen sheet/ }).click(),
    dataStates: DETAIL_STATES,
  },
  {
    ...quizScene,
    state: 'passed',
    prepare: ({ page }) => answerQuiz(page, CORRECT_ANSWER_INDEXES),
    changesData: true,
  },
  {
    ...quizScene,
    state: 'failed',
    prepare: ({ page }) => answerQuiz(page, WRONG_ANSWER_INDEXES),
    changesData: true,
  },
  {
    screen: 'training-modules',
    login: 'admin',
    route: 'TrainingModules',
    dataStates: LIST_STATES,
  },
  {
    screen: 'training-module',
    login: 'admin',
    route: 'TrainingModule',
    getParams: getQuizModule,
    dataStates: LIST_STATES,
  },
  {
    screen: 'training-module-form',
    login: 'admin',
    route: 'TrainingModuleForm',
    getParams: getQuizModule,
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'training-module-form',
    state: 'new',
    login: 'admin',
    route: 'TrainingModuleForm',
  },
  {
    screen: 'assign-training',
    login: 'admin',
    route: 'AssignTraining',
    getParams: getQuizModule,
    dataStates: LIST_STATES,
  },
  {
    screen: 'assign-training',
    state: 'due-date',
    login: 'admin',
    route: 'AssignTraining',
    getParams: getQuizModule,
    prepare: async ({ page }) => {
      await page.getByRole('tab', { name: 'Positions' }).click();
      await page.getByRole('checkbox', { name: /Bartender/ }).click();
      await page.getByRole('button', { name: /^Continue/ }).click();
    },
  },
];
