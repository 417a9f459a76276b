import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, StackHeader, type SheetAction } from '@/components';
import { EventActionsSheet } from '@/features/staffing/components/EventActionsSheet';
import { getEventPhase } from '@/features/staffing/eventRules';
import {
  formatRelativeDate,
  formatTimeRange,
  joinDetails,
  MINUTE_MS,
  toIsoDate,
} from '@/formatting';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import { i18n } from '@/locales/i18n';
import { openScreen } from '@/navigation/navigationRef';
import { useGetThreadQuery, type Event } from '@/services/api/generated';

export function EventHeader({ event }: { event: Event | undefined }) {
  const { t } = useTranslation(['roster', 'common']);
  const nowMs = useNow(MINUTE_MS);
  if (!event) return <StackHeader title={t('event.title')} />;

  const { name: venueName, timeZone } = event.venue;
  const date = toIsoDate(event.start, timeZone);
  const today = toIsoDate(nowMs, timeZone);
  const range = formatTimeRange(event.start, event.end, timeZone);
  const time =
    date === today
      ? range
      : t('common:format.dateTime', {
          date: formatRelativeDate(date, today),
          time: range,
        });
  return (
    <StackHeader
      title={event.name}
      subtitle={joinDetails(time, venueName)}
      actions={
        <>
          <TeamChatButton eventId={event.id} />
          <EventMenu event={event} nowMs={nowMs} />
        </>
      }
    />
  );
}

/** Absent for someone who is not in the event's team. A team thread's id is its event's id. */
function TeamChatButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation('roster');
  const isClient = useCurrentUser().orgType === 'client';
  const canMessage = useHasPermission('messages.send');
  const { currentData: thread } = useGetThreadQuery(
    { threadId: eventId },
    { skip: isClient || !canMessage },
  );
  if (!thread) return null;
  const count = thread.unreadCount;
  return (
    <IconButton
      icon="message-square"
      label={
        count > 0 ? t('event.teamChatUnread', { count }) : t('event.teamChat')
      }
      badgeCount={count}
      onPress={() => openScreen('Chat', { threadId: thread.id })}
    />
  );
}

function EventMenu({ event, nowMs }: { event: Event; nowMs: number }) {
  const { t } = useTranslation(['roster', 'common']);
  const eventId = event.id;
  const [isOpen, setIsOpen] = useState(false);
  const featureActions = useFeatureEntries('eventActions');
  const canConfirm = useHasPermission('attendance.confirm');
  const canManageShifts = useHasPermission('shifts.manage');
  const canManageEvent = useHasPermission('events.manage');
  const isRunning = canConfirm && getEventPhase(event, nowMs) === 'live';

  const actions: (SheetAction | false)[] = [
    isRunning &&
      canManageShifts && {
        label: t('event.addWalkIn'),
        description: t('event.addWalkInDescription'),
        icon: 'user-plus',
        tone: 'success',
        requiresConnection: true,
        onPress: () => openScreen('PersonPicker', { eventId, mode: 'walkIn' }),
      },
    isRunning && {
      label: t('record.in.screenTitle'),
      icon: 'log-in',
      onPress: () => openScreen('RecordClockEvents', { eventId, type: 'in' }),
    },
    isRunning && {
      label: t('record.out.screenTitle'),
      icon: 'log-out',
      onPress: () => openScreen('RecordClockEvents', { eventId, type: 'out' }),
    },
    ...featureActions.map((action) => ({
      label: action.getLabel(i18n.t),
      icon: action.icon,
      onPress: () => action.onPress(eventId),
    })),
  ];
  if (!canManageEvent && !actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <EventActionsSheet
        eventId={eventId}
        isOpen={isOpen}
        extraActions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
