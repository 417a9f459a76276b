import { ListRow, type ListRowProps } from '@/components';
import { useAgencyDate } from '@/hooks/useAgencyDate';
import type { TrainingAssignment } from '@/services/api/generated';

import { describeAssignment, getAssignmentBadge } from '../assignmentStatus';

interface AssignmentRowProps extends Partial<ListRowProps> {
  assignment: TrainingAssignment;
}

export function AssignmentRow({ assignment, ...row }: AssignmentRowProps) {
  const today = useAgencyDate();
  const isCompleted = assignment.status === 'completed';
  return (
    <ListRow
      icon={isCompleted ? 'check' : 'book-open'}
      tone={isCompleted ? 'success' : 'violet'}
      title={assignment.moduleTitle}
      subtitle={describeAssignment(assignment)}
      badge={getAssignmentBadge(assignment, today)}
      {...row}
    />
  );
}
