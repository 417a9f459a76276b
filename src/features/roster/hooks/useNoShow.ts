import { useTranslation } from 'react-i18next';

import { useWrite } from '@/hooks/useWrite';
import {
  useClearNoShowMutation,
  useMarkNoShowMutation,
} from '@/services/api/generated';

import type { BookedItem } from '../rosterRules';
import { useRefreshAttendance } from './useRefreshAttendance';

export function useNoShow(onMarked: () => void) {
  const { t } = useTranslation('roster');
  const [markNoShow] = useMarkNoShowMutation();
  const [clearNoShow] = useClearNoShowMutation();
  const refreshAttendance = useRefreshAttendance();

  const mark = useWrite(
    async ({ shiftId, name }: BookedItem) => {
      await markNoShow({ shiftId }).unwrap();
      return name;
    },
    {
      successMessage: (name) => t('noShow.marked', { name }),
      onSuccess: () => {
        refreshAttendance();
        onMarked();
      },
    },
  );
  const clear = useWrite(
    async ({ shiftId, name }: BookedItem) => {
      await clearNoShow({ shiftId }).unwrap();
      return name;
    },
    {
      successMessage: (name) => t('noShow.cleared', { name }),
      onSuccess: refreshAttendance,
    },
  );
  return { mark, clear };
}
