import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';

import {
  formatLoadedCount,
  useCertifications,
  useDocuments,
  usePendingCertifications,
} from '../hooks/useItems';
import {
  getItemBadge,
  getItemTitle,
  listProblemItems,
  type Item,
} from '../items';

/** Shows the most urgent problem among `items` instead of `subtitle`. */
function OwnItemsRow({ items, ...row }: ListRowProps & { items: Item[] }) {
  const [problemItem] = listProblemItems(items);
  if (!problemItem) return <ListRow {...row} />;
  return (
    <ListRow
      {...row}
      subtitle={getItemTitle(problemItem)}
      badge={getItemBadge(problemItem)}
      hasChevron={false}
    />
  );
}

export function CertificationsRow() {
  const { t } = useTranslation('documents');
  const { items } = useCertifications(useCurrentUser().id);
  return (
    <OwnItemsRow
      items={items}
      icon="award"
      tone="success"
      title={t('certifications.title')}
      subtitle={t('certifications.count', { count: items.length })}
      onPress={() => openScreen('Certifications')}
    />
  );
}

export function DocumentsRow() {
  const { t } = useTranslation('documents');
  const { items } = useDocuments(useCurrentUser().id);
  return (
    <OwnItemsRow
      items={items}
      icon="file-text"
      title={t('documents.title')}
      subtitle={t('documents.count', { count: items.length })}
      onPress={() => openScreen('Documents')}
    />
  );
}

export function CertificationReviewRow() {
  const { t } = useTranslation('documents');
  const pending = usePendingCertifications();
  return (
    <ListRow
      icon="check-square"
      tone="success"
      title={t('review.title')}
      subtitle={t('review.count', {
        count: pending.items.length,
        total: formatLoadedCount(pending),
      })}
      onPress={() => openScreen('CertificationReview')}
    />
  );
}
