import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';

/** What a completed deletion erases and keeps. */
export function DeletionEffects() {
  const { t } = useTranslation('profile');
  return (
    <ListGroup>
      <ListRow
        icon="trash-2"
        tone="danger"
        title={t('deletion.erasedTitle')}
        subtitle={t('deletion.erasedMessage')}
      />
      <ListRow
        icon="archive"
        tone="neutral"
        title={t('deletion.keptTitle')}
        subtitle={t('deletion.keptMessage')}
      />
    </ListGroup>
  );
}
