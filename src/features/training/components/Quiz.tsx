import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  DiscardGuard,
  ProgressBar,
  Screen,
  Stack,
  StackHeader,
  Text,
} from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useCompleteTrainingAssignmentMutation,
  type TrainingAssignmentDetail,
} from '@/services/api/generated';

import { AnswerOption } from './AnswerOption';

interface QuizProps {
  assignment: TrainingAssignmentDetail;
  onScored: (result: TrainingAssignmentDetail) => void;
}

/** Asks one question at a time. The server scores the answers. */
export function Quiz({ assignment, onScored }: QuizProps) {
  const { t } = useTranslation('training');
  const { id: assignmentId, moduleVersion, questions } = assignment;
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
  const [completeAssignment] = useCompleteTrainingAssignmentMutation();
  const submit = useWrite(
    () =>
      completeAssignment({
        assignmentId,
        trainingAttempt: { answers, moduleVersion },
      }).unwrap(),
    { onSuccess: onScored },
  );

  const question = questions[questionIndex];
  const isLast = questionIndex >= questions.length - 1;
  const isUnanswered = question && answers[questionIndex] === undefined;
  const position = t('quiz.position', {
    number: questionIndex + 1,
    total: questions.length,
  });

  const selectAnswer = (optionIndex: number) => {
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = optionIndex;
    setAnswers(nextAnswers);
  };

  return (
    <Screen
      header={<StackHeader title={assignment.moduleTitle} />}
      footer={
        <ButtonRow>
          {questionIndex > 0 && (
            <Button
              variant="secondary"
              label={t('quiz.previous')}
              onPress={() => setQuestionIndex(questionIndex - 1)}
            />
          )}
          <Button
            label={t(isLast ? 'quiz.submit' : 'quiz.next')}
            isDisabled={isUnanswered}
            isLoading={submit.isPending}
            requiresConnection={isLast}
            onPress={
              isLast ? submit.run : () => setQuestionIndex(questionIndex + 1)
            }
          />
        </ButtonRow>
      }
    >
      {question && (
        <Stack gap="xl">
          <ProgressBar
            label={position}
            total={questions.length}
            segments={[{ value: questionIndex + 1, tone: 'primary' }]}
          />
          <Stack gap="sm" accessible aria-live="polite">
            <Text variant="overline" color="secondary">
              {position}
            </Text>
            <Text role="heading" variant="section">
              {question.text}
            </Text>
          </Stack>
          <Stack role="radiogroup">
            {question.options.map((text, index) => (
              <AnswerOption
                key={`${questionIndex}-${index}`}
                text={text}
                isSelected={answers[questionIndex] === index}
                onPress={() => selectAnswer(index)}
              />
            ))}
          </Stack>
        </Stack>
      )}
      <DiscardGuard isDirty={answers.length > 0} />
    </Screen>
  );
}
