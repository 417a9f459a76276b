import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  IconButton,
  List,
  ListRow,
  Screen,
  SkeletonSummary,
  StackHeader,
} from '@/components';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCancelShiftsMutation,
  useGetEventQuery,
  useGetRosterQuery,
  type Event,
  type RosterItem,
  type ShiftLine,
} from '@/services/api/generated';

import { DestructiveButton } from '../components/DestructiveButton';
import { MissingLineScreen } from '../components/MissingLineScreen';
import { PendingScreen } from '../components/PendingScreen';
import { findLine, formatLineName } from '../shiftLines';
import { AssigneeSheet, type Assignee } from './AssigneeSheet';
import { LineSummary } from './LineSummary';

const STATUS_TONES = {
  confirmed: 'success',
  unconfirmed: 'warning',
  clockedIn: 'success',
  finished: 'neutral',
  noShow: 'danger',
} as const;

function getBookingStatus(item: RosterItem): keyof typeof STATUS_TONES {
  if (item.state === 'no_show') return 'noShow';
  if (item.status === 'completed') return 'finished';
  if (item.status === 'in_progress') return 'clockedIn';
  return item.confirmedAt ? 'confirmed' : 'unconfirmed';
}

export function ShiftLineScreen({ route }: ScreenProps<'ShiftLine'>) {
  const { t } = useTranslation('staffing');
  const { eventId, shiftIds } = route.params;
  const query = useGetEventQuery({ eventId });
  const event = query.currentData;
  if (!event)
    return (
      <PendingScreen
        skeleton={<SkeletonSummary />}
        title={t('lines.title')}
        queries={[query]}
      />
    );

  const line = findLine(event, shiftIds);
  if (!line) return <MissingLineScreen title={t('lines.title')} />;
  return <LineBookings event={event} line={line} />;
}

function LineBookings({ event, line }: { event: Event; line: ShiftLine }) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const eventId = event.id;
  const roster = useGetRosterQuery({ eventId });
  const [cancelShifts] = useCancelShiftsMutation();
  const [assignee, setAssignee] = useState<Assignee | null>(null);
  const { shiftIds, openShiftIds } = line;
  const [openShiftId] = openShiftIds;
  const cancellation = useConfirmedWrite(
    () => cancelShifts({ eventId, shiftBatch: { shiftIds } }).unwrap(),
    { successMessage: t('line.cancelled'), onSuccess: navigation.goBack },
  );
  const bookings = roster.currentData?.items.flatMap(
    ({ userId, name, ...item }) =>
      userId !== null && name !== null && shiftIds.includes(item.shiftId)
        ? [{ ...item, userId, name }]
        : [],
  );

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={formatLineName(line)}
          subtitle={event.name}
          actions={
            <IconButton
              icon="edit-2"
              label={t('lineForm.editTitle')}
              requiresConnection
              onPress={() =>
                navigation.navigate('ShiftLineForm', { eventId, shiftIds })
              }
            />
          }
        />
      }
      footer={
        openShiftId !== undefined && (
          <Button
            icon="user-plus"
            label={t('line.choose', { count: openShiftIds.length })}
            requiresConnection
            onPress={() =>
              navigation.navigate('PersonPicker', {
                eventId,
                mode: 'fill',
                shiftId: openShiftId,
              })
            }
          />
        )
      }
    >
      <List
        query={roster}
        items={bookings}
        getKey={({ shiftId }) => shiftId}
        getSection={() => ({ title: t('line.booked') })}
        header={<LineSummary event={event} line={line} />}
        renderItem={(item) => {
          const status = getBookingStatus(item);
          const label = t(`line.${status}`);
          return (
            <ListRow
              leading={<Avatar name={item.name} />}
              title={item.name}
              badge={{ label, tone: STATUS_TONES[status] }}
              onPress={
                item.status === 'assigned'
                  ? () => setAssignee({ ...item, detail: label })
                  : undefined
              }
            />
          );
        }}
        empty={{
          icon: 'users',
          isCompact: true,
          title: t('line.emptyTitle'),
          message: t('line.emptyMessage'),
        }}
        footer={
          <DestructiveButton
            label={t('line.cancel')}
            title={t('line.cancelTitle', { name: formatLineName(line) })}
            message={t('line.cancelMessage')}
            cancelLabel={t('line.keep')}
            confirmation={cancellation}
          />
        }
      />
      <AssigneeSheet
        eventId={eventId}
        assignee={assignee}
        onClose={() => setAssignee(null)}
      />
    </Screen>
  );
}
