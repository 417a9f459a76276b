import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, List, SegmentedControl } from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import {
  api,
  type TrainingAssignment,
  type TrainingModule,
} from '@/services/api/generated';

import { AssignmentActions } from './AssignmentActions';
import { AssignmentRow } from './AssignmentRow';
import { Progress } from './Progress';

type Status = TrainingAssignment['status'];

export function ModuleProgressList({ module }: { module: TrainingModule }) {
  const { t } = useTranslation('training');
  const refresh = useRefreshAll();
  const { assignedCount, completedCount } = module;
  const [status, setStatus] = useState<Status>('assigned');
  const [selected, setSelected] = useState<TrainingAssignment>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const assignments = usePagedList(api.endpoints.listTrainingAssignments, {
    moduleId: module.id,
    status,
  });
  const emptyKey = assignedCount === 0 ? 'unassigned' : status;

  const openMenu = (assignment: TrainingAssignment) => {
    setSelected(assignment);
    setIsMenuOpen(true);
  };

  const header = (
    <>
      <Card>
        <Progress progress={module} />
      </Card>
      <SegmentedControl<Status>
        value={status}
        onChange={setStatus}
        options={[
          {
            value: 'assigned',
            label: t('module.open', { count: assignedCount - completedCount }),
          },
          {
            value: 'completed',
            label: t('module.completed', { count: completedCount }),
          },
        ]}
      />
    </>
  );

  return (
    <>
      <List
        query={{ ...assignments, refresh }}
        items={assignments.items}
        header={assignedCount > 0 && header}
        getKey={(assignment) => assignment.id}
        renderItem={(assignment) => (
          <AssignmentRow
            assignment={assignment}
            leading={<Avatar name={assignment.userName} />}
            title={assignment.userName}
            onPress={
              assignment.status === 'assigned'
                ? () => openMenu(assignment)
                : undefined
            }
          />
        )}
        empty={{
          icon: 'users',
          title: t(`module.empty.${emptyKey}.title`),
          message: t(`module.empty.${emptyKey}.message`),
        }}
      />
      {selected && (
        <AssignmentActions
          assignment={selected}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
