import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView, Screen, StackHeader } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import {
  useGetTrainingAssignmentQuery,
  type TrainingAssignmentDetail,
} from '@/services/api/generated';

import { Quiz } from './components/Quiz';
import { QuizResult } from './components/QuizResult';
import { QuizSkeleton } from './components/skeletons';

/** This screen, and the content screen that opened it. */
const MODULE_SCREEN_COUNT = 2;

export function TrainingQuizScreen({
  route,
  navigation,
}: ScreenProps<'TrainingQuiz'>) {
  const { t } = useTranslation('training');
  const query = useGetTrainingAssignmentQuery(route.params);
  const assignment = getVisibleData(query);
  const [attempt, setAttempt] = useState<TrainingAssignmentDetail>();

  if (!assignment) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <QueryView query={query} skeleton={<QuizSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  // A passing attempt whose response was lost arrives with the next refetch.
  const result = assignment.status === 'completed' ? assignment : attempt;
  if (result) {
    return (
      <QuizResult
        result={result}
        onDone={() => navigation.pop(MODULE_SCREEN_COUNT)}
        onRetry={() => setAttempt(undefined)}
        onReview={navigation.goBack}
      />
    );
  }
  // The key discards answers to questions that have since been edited.
  return (
    <Quiz
      key={assignment.moduleVersion}
      assignment={assignment}
      onScored={setAttempt}
    />
  );
}
