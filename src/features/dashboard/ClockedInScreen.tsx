import { useTranslation } from 'react-i18next';

import { Avatar, List, ListRow, Screen, StackHeader } from '@/components';
import { formatTime, joinDetails } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import {
  api,
  useGetDashboardQuery,
  type ClockedInShift,
} from '@/services/api/generated';

export function ClockedInScreen() {
  const { t } = useTranslation('dashboard');
  const query = usePagedList(api.endpoints.listClockedInShifts, {});
  const count = useGetDashboardQuery().currentData?.clockedInCount;
  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('clockedIn.title')}
          subtitle={count ? t('clockedIn.count', { count }) : undefined}
        />
      }
    >
      <List
        query={query}
        items={query.items}
        getKey={({ shiftId }) => shiftId}
        getSection={({ eventId, eventName, venueName }) => ({
          id: eventId,
          title: eventName,
          detail: venueName,
        })}
        renderItem={(shift) => <ClockedInRow shift={shift} />}
        empty={{
          icon: 'user-check',
          title: t('clockedIn.emptyTitle'),
          message: t('clockedIn.emptyMessage'),
        }}
      />
    </Screen>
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
