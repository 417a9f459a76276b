import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormScreen,
  MultiSelectField,
  Section,
  SelectField,
  showInvalidFormToast,
  SkeletonForm,
  TextField,
} from '@/components';
import { addDays, MINUTE_MS, toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import { MAX_PAGE_SIZE, useWholeList } from '@/hooks/useWholeList';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  api,
  useCreateEventMutation,
  useGetEventOptionsQuery,
  useGetEventQuery,
  useUpdateEventMutation,
  type Event,
  type EventOption,
  type EventOptions,
} from '@/services/api/generated';

import { PendingScreen } from '../components/PendingScreen';
import { buildResolver } from '../validation';
import { ClientField } from './ClientField';
import { EventLinesField } from './EventLinesField';
import { EventTimeFields } from './EventTimeFields';
import {
  buildNewEventValues,
  eventSchema,
  toEventCreate,
  toEventUpdate,
  toEventValues,
  type EventValues,
  type ValidEventValues,
} from './eventValues';
import { useLinkedTimes } from './useLinkedTimes';

export function EventFormScreen(props: ScreenProps<'EventForm'>) {
  const { t } = useTranslation('staffing');
  const eventId = props.route.params?.eventId;
  const eventQuery = useGetEventQuery(eventId ? { eventId } : skipToken);
  const optionsQuery = useGetEventOptionsQuery();
  const event = eventQuery.currentData;
  const options = optionsQuery.currentData;
  const title = t(eventId ? 'actions.edit' : 'events.new');

  if (!options || (eventId && !event)) {
    return (
      <PendingScreen
        skeleton={<SkeletonForm />}
        title={title}
        queries={[eventQuery, optionsQuery]}
      />
    );
  }
  return (
    <EventEditor {...props} title={title} event={event} options={options} />
  );
}

interface EventEditorProps extends ScreenProps<'EventForm'> {
  title: string;
  event?: Event;
  options: EventOptions;
}

const toOption = ({ id, name }: EventOption) => ({ value: id, label: name });

function EventEditor({
  route,
  navigation,
  title,
  event,
  options,
}: EventEditorProps) {
  const { t } = useTranslation('staffing');
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const venues = useWholeList(
    usePagedList(api.endpoints.listVenues, { limit: MAX_PAGE_SIZE }),
  );
  const tomorrow = addDays(toIsoDate(useNow(MINUTE_MS)), 1);
  const form = useForm<EventValues, unknown, ValidEventValues>({
    resolver: buildResolver(eventSchema),
    defaultValues: event
      ? toEventValues(event)
      : buildNewEventValues(route.params?.date ?? tomorrow),
  });
  const { control } = form;
  useLinkedTimes(form);

  const newVenueId = route.params?.venueId;
  useEffect(() => {
    if (newVenueId) {
      form.setValue('venueId', newVenueId, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [form, newVenueId]);

  const save = useWrite(
    (values: ValidEventValues) =>
      event
        ? updateEvent({
            eventId: event.id,
            eventUpdate: toEventUpdate(values),
          }).unwrap()
        : createEvent({ eventCreate: toEventCreate(values) }).unwrap(),
    {
      form,
      successMessage: t(event ? 'eventForm.saved' : 'eventForm.created'),
      onError({ fields }) {
        if (fields) showInvalidFormToast();
      },
    },
  );

  const closeForm = () =>
    !event && save.result
      ? navigation.replace('Event', { eventId: save.result.id, tab: 'details' })
      : navigation.goBack();

  return (
    <FormScreen
      title={title}
      subtitle={event?.filledCount ? t('eventForm.notifyHint') : undefined}
      submitLabel={t(event ? 'eventForm.save' : 'eventForm.create')}
      form={form}
      save={save}
      onSaved={closeForm}
    >
      <TextField
        control={control}
        name="name"
        label={t('eventForm.name')}
        autoCapitalize="words"
      />
      <ClientField form={form} organizations={options.organizations} />
      <SelectField
        control={control}
        name="venueId"
        label={t('eventForm.venue')}
        icon="map-pin"
        hint={venues.error?.message}
        options={venues.items.map((venue) => ({
          ...toOption(venue),
          description: venue.address,
        }))}
        renderSheetHeader={(closeSheet) => (
          <Button
            variant="tinted"
            size="small"
            icon="plus"
            label={t('venues.new')}
            onPress={() => {
              closeSheet();
              navigation.navigate('VenueForm', { isForEvent: true });
            }}
          />
        )}
      />
      <MultiSelectField
        control={control}
        name="managerIds"
        label={t('eventForm.managers')}
        hint={t('eventForm.managersHint')}
        icon="users"
        isOptional
        options={options.managers.map(toOption)}
      />
      <EventTimeFields
        form={form}
        venues={venues.items}
        hasShifts={Boolean(event?.slotCount)}
      />
      {!event && <EventLinesField form={form} />}
      <Section title={t('eventForm.forStaff')}>
        <TextField
          control={control}
          name="dress"
          label={t('details.dress')}
          placeholder={t('eventForm.dressPlaceholder')}
          isOptional
        />
        <TextField
          control={control}
          name="notes"
          label={t('details.notes')}
          multiline
          isOptional
        />
      </Section>
    </FormScreen>
  );
}
