import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useQueueItems } from '@/hooks/useOfflineQueue';

export function useUnsentCount(): number {
  return useQueueItems().filter((item) => item.status === 'waiting').length;
}

/** The warning before a sign-out. Sheets render outside the session's contexts, so the count is a prop. */
export function UnsentItemsBanner({ count }: { count: number }) {
  const { t } = useTranslation('auth');
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('signOut.unsentTitle', { count })}
      message={t('signOut.unsentMessage')}
    />
  );
}
