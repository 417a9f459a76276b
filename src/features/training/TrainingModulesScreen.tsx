import { useTranslation } from 'react-i18next';

import {
  Card,
  Icon,
  IconButton,
  IconTile,
  List,
  Row,
  Screen,
  Stack,
  StackHeader,
  Text,
} from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { openScreen } from '@/navigation/navigationRef';
import { api, type TrainingModule } from '@/services/api/generated';

import { describeQuestions } from './assignmentStatus';
import { Progress } from './components/Progress';

function ModuleCard({ module }: { module: TrainingModule }) {
  return (
    <Card onPress={() => openScreen('TrainingModule', { moduleId: module.id })}>
      <Row>
        <IconTile icon="book-open" tone="violet" />
        <Stack gap="none" isFlexible>
          <Text variant="cardTitle">{module.title}</Text>
          <Text variant="detail" color="secondary">
            {describeQuestions(module)}
          </Text>
        </Stack>
        <Icon name="chevron-right" color="secondary" />
      </Row>
      <Progress progress={module} variant="label" />
    </Card>
  );
}

export function TrainingModulesScreen() {
  const { t } = useTranslation('training');
  const modules = usePagedList(api.endpoints.listTrainingModules, {});
  const addAction = {
    label: t('form.newTitle'),
    requiresConnection: true,
    onPress: () => openScreen('TrainingModuleForm'),
  };
  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('modules.title')}
          actions={<IconButton icon="plus" variant="filled" {...addAction} />}
        />
      }
    >
      <List
        variant="cards"
        query={modules}
        items={modules.items}
        getKey={(module) => module.id}
        renderItem={(module) => <ModuleCard module={module} />}
        empty={{
          icon: 'book',
          tone: 'violet',
          title: t('modules.emptyTitle'),
          message: t('modules.emptyMessage'),
          action: { ...addAction, label: t('modules.emptyAction') },
        }}
      />
    </Screen>
  );
}
