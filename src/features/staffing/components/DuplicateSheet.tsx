import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DateField, Sheet } from '@/components';
import {
  addDays,
  DAYS_PER_WEEK,
  formatDate,
  MINUTE_MS,
  toIsoDate,
} from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';
import {
  useDuplicateEventMutation,
  type Event,
  type EventDuplicate,
} from '@/services/api/generated';

interface DuplicateSheetProps {
  event: Event;
  onClose: () => void;
}

export function DuplicateSheet({ event, onClose }: DuplicateSheetProps) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const [duplicateEvent] = useDuplicateEventMutation();
  const { timeZone } = event.venue;
  const today = toIsoDate(useNow(MINUTE_MS), timeZone);
  const weekLater = addDays(toIsoDate(event.start, timeZone), DAYS_PER_WEEK);
  const form = useForm<EventDuplicate>({
    defaultValues: { date: weekLater > today ? weekLater : today },
  });

  const duplicate = useWrite(
    (eventDuplicate: EventDuplicate) =>
      duplicateEvent({ eventId: event.id, eventDuplicate }).unwrap(),
    {
      form,
      successMessage: (copy) =>
        t('duplicate.done', {
          date: formatDate(toIsoDate(copy.start, timeZone)),
        }),
      onSuccess(copy) {
        onClose();
        navigation.dispatch(
          StackActions.replace('Event', { eventId: copy.id, tab: 'details' }),
        );
      },
    },
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('duplicate.title', { name: event.name })}
      message={t('duplicate.message')}
    >
      <DateField
        control={form.control}
        name="date"
        label={t('duplicate.date')}
        minimumDate={today}
      />
      <Button
        label={t('duplicate.confirm')}
        requiresConnection
        isLoading={duplicate.isPending}
        onPress={form.handleSubmit((values) => duplicate.run(values))}
      />
    </Sheet>
  );
}
