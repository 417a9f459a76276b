import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, QueryView, Section, Skeleton } from '@/components';
import { openScreen } from '@/navigation/navigationRef';
import { useListTrainingAssignmentsQuery } from '@/services/api/generated';

import { AssignmentRow } from './AssignmentRow';

export function UserTrainingSection({ userId }: { userId: string }) {
  const { t } = useTranslation('training');
  const query = useListTrainingAssignmentsQuery({ userId });
  return (
    <Section title={t('title')} variant="overline">
      <QueryView query={query} skeleton={<Skeleton height={64} />} isCompact>
        {({ items }) => (
          <ListGroup>
            {items.map((assignment) => (
              <AssignmentRow
                key={assignment.id}
                assignment={assignment}
                onPress={() =>
                  openScreen('TrainingModule', {
                    moduleId: assignment.moduleId,
                  })
                }
              />
            ))}
            {items.length === 0 && (
              <ListRow
                icon="book-open"
                tone="neutral"
                title={t('user.emptyTitle')}
                subtitle={t('user.emptyMessage')}
                onPress={() => openScreen('TrainingModules')}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
