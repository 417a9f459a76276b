import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  Screen,
  SearchField,
  SegmentedControl,
  StackHeader,
  useCloseWhenSaved,
} from '@/components';
import { addDays, joinDetails } from '@/formatting';
import { useAgencyDate } from '@/hooks/useAgencyDate';
import { useSearchText } from '@/hooks/useSearchText';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useAssignTrainingModuleMutation,
  useGetTrainingModuleQuery,
  type TrainingDueDate,
} from '@/services/api/generated';

import { DueDateSheet } from './components/DueDateSheet';
import { CandidateList, PositionList } from './components/TargetLists';

const DEFAULT_DAYS_UNTIL_DUE = 14;

type Segment = 'people' | 'positions';

function useSelection() {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const onToggle = (id: string) =>
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  return { selectedIds, onToggle };
}

export function AssignTrainingScreen({ route }: ScreenProps<'AssignTraining'>) {
  const { t } = useTranslation(['training', 'common']);
  const { moduleId } = route.params;
  const today = useAgencyDate();
  const module = useGetTrainingModuleQuery({ moduleId }).data;
  const { q, fieldProps } = useSearchText();
  const [segment, setSegment] = useState<Segment>('people');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const people = useSelection();
  const positions = useSelection();
  const userIds = people.selectedIds;
  const positionIds = positions.selectedIds;
  const hasSelection = userIds.length + positionIds.length > 0;
  const selectionText = joinDetails(
    userIds.length > 0 && t('assign.people', { count: userIds.length }),
    positionIds.length > 0 &&
      t('assign.positions', { count: positionIds.length }),
  );

  const [assignModule] = useAssignTrainingModuleMutation();
  const assign = useWrite(
    ({ dueDate }: TrainingDueDate) =>
      assignModule({
        moduleId,
        moduleAssignment: { userIds, positionIds, dueDate },
      }).unwrap(),
    {
      successMessage: ({ createdCount: count }) =>
        count > 0 ? t('assign.done', { count }) : t('assign.nobodyNew'),
    },
  );
  useCloseWhenSaved(assign.isSuccess);

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader title={t('assign.title')} subtitle={module?.title} />
      }
      toolbar={
        <>
          <SegmentedControl<Segment>
            value={segment}
            onChange={setSegment}
            options={[
              { value: 'people', label: t('assign.peopleTab') },
              { value: 'positions', label: t('assign.positionsTab') },
            ]}
          />
          {segment === 'people' && (
            <SearchField placeholder={t('assign.search')} {...fieldProps} />
          )}
        </>
      }
      footer={
        <Button
          label={joinDetails(t('common:actions.continue'), selectionText)}
          isDisabled={!hasSelection}
          requiresConnection
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {segment === 'people' ? (
        <CandidateList moduleId={moduleId} q={q} {...people} />
      ) : (
        <PositionList {...positions} />
      )}
      {isSheetOpen && (
        <DueDateSheet
          title={t('assign.dueTitle')}
          message={t('assign.dueMessage')}
          confirmLabel={t('assign.confirm')}
          initialDate={addDays(today, DEFAULT_DAYS_UNTIL_DUE)}
          isLoading={assign.isPending}
          onSubmit={assign.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <DiscardGuard
        isDirty={hasSelection && !assign.isPending && !assign.isSuccess}
      />
    </Screen>
  );
}
