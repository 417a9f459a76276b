import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '@/components';
import { formatTime, joinDetails } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import {
  api,
  useGetDashboardQuery,
  type ClockedInShift,
} from '@/services/api/generated';

import { ShiftsByEventScreen } from './components/ShiftsByEventScreen';

export function ClockedInScreen() {
  const { t } = useTranslation('dashboard');
  const query = usePagedList(api.endpoints.listClockedInShifts, {});
  const count = useGetDashboardQuery().currentData?.clockedInCount;
  return (
    <ShiftsByEventScreen
      title={t('clockedIn.title')}
      subtitle={count ? t('clockedIn.count', { count }) : undefined}
      query={query}
      items={query.items}
      renderItem={(shift) => <ClockedInRow shift={shift} />}
      empty={{
        icon: 'user-check',
        title: t('clockedIn.emptyTitle'),
        message: t('clockedIn.emptyMessage'),
      }}
    />
  );
}

function ClockedInRow({ shift }: { shift: ClockedInShift }) {
  const { t } = useTranslation('dashboard');
  const canViewEvent = useHasPermission('events.view');
  const { eventId, userName, role, clockInAt, timeZone } = shift;
  const openRoster = () => openScreen('Event', { eventId, tab: 'roster' });
  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={joinDetails(
        role,
        t('clockedIn.since', { time: formatTime(clockInAt, timeZone) }),
      )}
      badge={
        shift.clockInStatus === 'pending_confirmation'
          ? { label: t('clockedIn.toConfirm'), tone: 'warning' }
          : undefined
      }
      onPress={canViewEvent ? openRoster : undefined}
    />
  );
}
