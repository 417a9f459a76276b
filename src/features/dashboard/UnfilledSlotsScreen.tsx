import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { formatDateTimeRange } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import {
  api,
  useGetDashboardQuery,
  type UnfilledShift,
} from '@/services/api/generated';

import { ShiftsByEventScreen } from './components/ShiftsByEventScreen';

export function UnfilledSlotsScreen() {
  const { t } = useTranslation('dashboard');
  const query = usePagedList(api.endpoints.listUnfilledShifts, {});
  const count = useGetDashboardQuery().currentData?.unfilledSlotCount;
  return (
    <ShiftsByEventScreen
      title={t('unfilled.title')}
      subtitle={count ? t('unfilled.count', { count }) : undefined}
      query={query}
      items={query.items}
      renderItem={(shift) => <UnfilledSlotRow shift={shift} />}
      empty={{
        icon: 'check-circle',
        tone: 'success',
        title: t('unfilled.emptyTitle'),
        message: t('unfilled.emptyMessage'),
      }}
    />
  );
}

function UnfilledSlotRow({ shift }: { shift: UnfilledShift }) {
  const { t } = useTranslation('dashboard');
  const canFill = useHasPermission('shifts.manage');
  const { eventId, shiftId, role, start, end, timeZone } = shift;
  const openPicker = () =>
    openScreen('PersonPicker', { eventId, mode: 'fill', shiftId });
  return (
    <ListRow
      icon="user-plus"
      tone={shift.claimable ? 'violet' : 'danger'}
      title={shift.claimable ? t('unfilled.claimableRole', { role }) : role}
      subtitle={formatDateTimeRange(start, end, timeZone)}
      onPress={canFill ? openPicker : undefined}
    />
  );
}
