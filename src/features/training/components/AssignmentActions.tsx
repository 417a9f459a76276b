import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmationSheet } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useDeleteTrainingAssignmentMutation,
  useUpdateTrainingAssignmentMutation,
  type TrainingAssignment,
  type TrainingDueDate,
} from '@/services/api/generated';

import { describeAssignment } from '../assignmentStatus';
import { DueDateSheet } from './DueDateSheet';

interface AssignmentActionsProps {
  assignment: TrainingAssignment;
  isOpen: boolean;
  onClose: () => void;
}

/** The menu of an open assignment, and the sheets that its actions lead to. */
export function AssignmentActions({
  assignment,
  isOpen,
  onClose,
}: AssignmentActionsProps) {
  const { t } = useTranslation(['training', 'common']);
  const { id: assignmentId, userName: name } = assignment;
  const [sheet, setSheet] = useState<'dueDate' | 'remove' | null>(null);
  const closeSheet = () => setSheet(null);

  const [updateAssignment] = useUpdateTrainingAssignmentMutation();
  const changeDueDate = useWrite(
    (trainingDueDate: TrainingDueDate) =>
      updateAssignment({ assignmentId, trainingDueDate }).unwrap(),
    { successMessage: t('assignment.dueDateChanged'), onSuccess: closeSheet },
  );
  const [deleteAssignment] = useDeleteTrainingAssignmentMutation();
  const remove = useWrite(() => deleteAssignment({ assignmentId }).unwrap(), {
    successMessage: t('assignment.removed'),
    onSuccess: closeSheet,
  });

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={name}
        message={describeAssignment(assignment)}
        actions={[
          {
            icon: 'calendar',
            label: t('assignment.changeDueDate'),
            requiresConnection: true,
            onPress: () => setSheet('dueDate'),
          },
          {
            icon: 'user-minus',
            label: t('assignment.remove'),
            isDestructive: true,
            requiresConnection: true,
            onPress: () => setSheet('remove'),
          },
        ]}
      />
      {sheet === 'dueDate' && (
        <DueDateSheet
          title={t('assignment.changeDueDate')}
          message={name}
          confirmLabel={t('common:actions.save')}
          initialDate={assignment.dueDate}
          isLoading={changeDueDate.isPending}
          onSubmit={changeDueDate.run}
          onClose={closeSheet}
        />
      )}
      <ConfirmationSheet
        isOpen={sheet === 'remove'}
        onClose={closeSheet}
        title={t('assignment.removeTitle')}
        message={t('assignment.removeMessage', { name })}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        isLoading={remove.isPending}
        requiresConnection
        onConfirm={remove.run}
      />
    </>
  );
}
