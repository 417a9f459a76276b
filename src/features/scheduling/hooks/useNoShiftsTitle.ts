import { useTranslation } from 'react-i18next';

import { useListShiftsQuery } from '@/services/api/generated';

/** The title of an empty list of upcoming shifts, which says "yet" only to a user who has no past shift. */
export function useNoShiftsTitle({ isEmpty }: { isEmpty: boolean }): string {
  const { t } = useTranslation('scheduling');
  const { currentData: pastShifts } = useListShiftsQuery(
    { period: 'past', limit: 1 },
    { skip: !isEmpty },
  );
  return pastShifts?.items.length === 0
    ? t('empty.upcoming.firstTitle')
    : t('empty.upcoming.title');
}
