import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  getVisibleData,
  IconButton,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from '@/components';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCompleteTrainingAssignmentMutation,
  useGetTrainingAssignmentQuery,
  type TrainingAssignmentDetail,
} from '@/services/api/generated';

import { describeAssignment, describeQuestions } from './assignmentStatus';
import { ContentView } from './components/ContentView';
import { ContentSkeleton } from './components/skeletons';
import { useOpenInBrowser } from './hooks/useOpenInBrowser';

function NextStep({ assignment }: { assignment: TrainingAssignmentDetail }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const { id: assignmentId, moduleVersion, questionCount, score } = assignment;
  const [completeAssignment] = useCompleteTrainingAssignmentMutation();
  const complete = useWrite(
    () =>
      completeAssignment({
        assignmentId,
        trainingAttempt: { moduleVersion },
      }).unwrap(),
    {
      successMessage: t('content.completed'),
      onSuccess: () => navigation.goBack(),
    },
  );

  if (assignment.status === 'completed') {
    return (
      <Banner
        tone="success"
        title={t('content.completed')}
        message={questionCount > 0 ? t('content.yourScore', { score }) : null}
      />
    );
  }
  if (questionCount === 0) {
    return (
      <Button
        icon="check"
        label={t('content.complete')}
        isLoading={complete.isPending}
        requiresConnection
        onPress={complete.run}
      />
    );
  }
  return (
    <>
      <Text variant="detail" color="secondary" align="center">
        {describeQuestions(assignment)}
      </Text>
      <Button
        label={t('content.startQuiz')}
        onPress={() => navigation.navigate('TrainingQuiz', { assignmentId })}
      />
    </>
  );
}

export function TrainingContentScreen({
  route,
}: ScreenProps<'TrainingContent'>) {
  const { t } = useTranslation('training');
  const openInBrowser = useOpenInBrowser();
  const query = useGetTrainingAssignmentQuery(route.params);
  const assignment = getVisibleData(query);
  return (
    <Screen
      layout={assignment ? 'fill' : 'scroll'}
      header={
        <StackHeader
          title={assignment?.moduleTitle ?? t('title')}
          subtitle={assignment && describeAssignment(assignment)}
          actions={
            assignment && (
              <IconButton
                icon="external-link"
                label={t('content.openInBrowser')}
                onPress={() => openInBrowser(assignment.contentUrl)}
              />
            )
          }
        />
      }
      footer={assignment && <NextStep assignment={assignment} />}
    >
      <QueryView query={query} skeleton={<ContentSkeleton />}>
        {({ contentUrl, moduleTitle }) => (
          <ContentView key={contentUrl} url={contentUrl} title={moduleTitle} />
        )}
      </QueryView>
    </Screen>
  );
}
