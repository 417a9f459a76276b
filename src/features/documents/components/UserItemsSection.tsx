import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  ListRow,
  MissingDataState,
  Section,
} from '@/components';

import { useCertifications, useDocuments } from '../hooks/useItems';
import { sortProblemsFirst } from '../items';
import { ItemRow } from './ItemRow';

/** One user's certifications and documents, for a reviewer. */
export function UserItemsSection({ userId }: { userId: string }) {
  const { t } = useTranslation('documents');
  const lists = [useCertifications(userId), useDocuments(userId)];
  const missingList = lists.find((list) => !list.firstPage);
  const items = lists.flatMap((list) => sortProblemsFirst(list.items));

  return (
    <Section variant="overline" title={t('user.title')}>
      {missingList ? (
        <MissingDataState
          isCompact
          error={missingList.error}
          onRetry={() => lists.forEach((list) => list.refresh())}
        />
      ) : (
        <ListGroup>
          {items.length === 0 && (
            <ListRow
              icon="award"
              tone="neutral"
              title={t('user.emptyTitle')}
              subtitle={t('user.emptyMessage')}
            />
          )}
          {items.map((item) => (
            <ItemRow key={item.id} item={item} />
          ))}
        </ListGroup>
      )}
      {lists.some((list) => list.hasMore) && (
        <Button
          label={t('user.showMore')}
          variant="text"
          size="small"
          onPress={() => lists.forEach((list) => list.loadMore())}
        />
      )}
    </Section>
  );
}
