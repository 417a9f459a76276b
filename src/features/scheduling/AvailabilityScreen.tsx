import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DiscardGuard,
  ListGroup,
  ListRow,
  playHaptic,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from '@/components';
import { formatDateTimeRange, toIsoDate, type IsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useGetUnavailableDatesQuery,
  useReplaceUnavailableDatesMutation,
} from '@/services/api/generated';

import { AvailabilityCalendar } from './components/AvailabilityCalendar';
import { CalendarSkeleton } from './components/skeletons';
import { useUpcomingShifts } from './hooks/useShifts';

export function AvailabilityScreen({
  navigation,
}: ScreenProps<'Availability'>) {
  const { t } = useTranslation(['scheduling', 'common']);
  const today = toIsoDate(useNow());
  const query = useGetUnavailableDatesQuery();
  const [replaceUnavailableDates] = useReplaceUnavailableDatesMutation();
  const [editedDates, setEditedDates] = useState<IsoDate[] | null>(null);
  const bookedShifts = (useUpcomingShifts().currentData ?? []).filter(
    ({ status }) => status === 'assigned',
  );

  const savedDates = query.currentData?.dates ?? [];
  const dates = editedDates ?? savedDates;
  const isDirty =
    dates.length !== savedDates.length ||
    dates.some((date) => !savedDates.includes(date));
  const conflictingShifts = bookedShifts.filter(({ workDate }) =>
    dates.includes(workDate),
  );

  const save = useWrite(
    () => replaceUnavailableDates({ unavailableDates: { dates } }).unwrap(),
    { successMessage: t('availability.saved') },
  );

  const toggleDate = (date: IsoDate) => {
    playHaptic('selection');
    setEditedDates(
      dates.includes(date)
        ? dates.filter((other) => other !== date)
        : [...dates, date].sort(),
    );
  };

  return (
    <Screen
      header={
        <StackHeader
          title={t('availability.title')}
          subtitle={t('availability.subtitle')}
        />
      }
      footer={
        query.currentData && (
          <Button
            label={t('common:actions.save')}
            isDisabled={!isDirty}
            isLoading={save.isPending}
            requiresConnection
            onPress={save.run}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<CalendarSkeleton />}>
        {() => (
          <>
            <Text color="secondary">{t('availability.hint')}</Text>
            <AvailabilityCalendar
              today={today}
              unavailableDates={dates}
              bookedDates={bookedShifts.map(({ workDate }) => workDate)}
              onToggleDate={toggleDate}
            />
          </>
        )}
      </QueryView>
      {conflictingShifts.length > 0 && (
        <>
          <Banner
            tone="warning"
            title={t('availability.conflictTitle')}
            message={t('availability.conflict')}
          />
          <ListGroup>
            {conflictingShifts.map(({ id, event, start, end, venue }) => (
              <ListRow
                key={id}
                icon="calendar"
                title={event.name}
                subtitle={formatDateTimeRange(start, end, venue.timeZone)}
                onPress={() =>
                  navigation.navigate('ShiftDetail', { shiftId: id })
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      {/* After a save, savedDates is stale until the refetch ends. */}
      <DiscardGuard isDirty={isDirty && !query.isFetching} />
    </Screen>
  );
}
