import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListGroup, ListRow, Section } from '@/components';
import type { TodoItem, TodoSourceEntry } from '@/features/featureDefinition';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';

export function TodoSection() {
  const { t } = useTranslation('home');
  const sources = useFeatureEntries('todoSources');
  if (sources.length === 0) return null;
  return (
    <Section title={t('todo')}>
      {/* The key remounts the list when a permission adds or removes a source, and with it a hook. */}
      <TodoList key={sources.map(({ id }) => id).join()} sources={sources} />
    </Section>
  );
}

function TodoList({ sources }: { sources: TodoSourceEntry[] }) {
  const { t } = useTranslation(['home', 'common']);
  const items: TodoItem[] = sources.flatMap((source) => source.useTodoItems());

  if (items.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="check-circle"
          title={t('common:states.nothingPending')}
          message={t('todoEmpty')}
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      {items.map(({ id, ...row }) => (
        <ListRow key={id} numberOfLines={2} {...row} />
      ))}
    </ListGroup>
  );
}
