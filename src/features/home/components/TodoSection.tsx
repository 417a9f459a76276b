import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListGroup, ListRow, Section } from '@/components';
import type { TodoSourceEntry } from '@/features/featureDefinition';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';

export function TodoSection() {
  const sources = useFeatureEntries('todoSources');
  if (sources.length === 0) return null;
  // Each source is a hook, so the list must remount when a permission adds or removes one.
  return (
    <TodoList key={sources.map(({ id }) => id).join()} sources={sources} />
  );
}

function TodoList({ sources }: { sources: TodoSourceEntry[] }) {
  const { t } = useTranslation(['home', 'common']);
  const itemLists = sources.map((source) => source.useTodoItems());
  const items = itemLists.flatMap((itemList) => itemList ?? []);
  if (items.length === 0 && itemLists.includes(undefined)) return null;

  return (
    <Section title={t('todo')}>
      {items.length > 0 ? (
        <ListGroup>
          {items.map(({ id, ...row }) => (
            <ListRow key={id} {...row} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon="check-circle"
            title={t('common:states.nothingPending')}
            message={t('todoEmpty')}
          />
        </Card>
      )}
    </Section>
  );
}
