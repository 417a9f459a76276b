import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  Section,
  SelectField,
  SkeletonForm,
  TextField,
} from '@/components';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCreateVenueMutation,
  useDeleteVenueMutation,
  useGetVenueQuery,
  useUpdateVenueMutation,
  type Venue,
} from '@/services/api/generated';

import { DestructiveButton } from '../components/DestructiveButton';
import { PendingScreen } from '../components/PendingScreen';
import { GeofenceFields } from './GeofenceFields';
import { buildTimeZoneOptions } from './timeZones';
import {
  toVenueBody,
  toVenueValues,
  venueSchema,
  type VenueValues,
} from './venueValues';

export function VenueFormScreen(props: ScreenProps<'VenueForm'>) {
  const { t } = useTranslation('staffing');
  const venueId = props.route.params?.venueId;
  const query = useGetVenueQuery(venueId ? { venueId } : skipToken);
  const title = t(venueId ? 'venues.edit' : 'venues.new');
  if (venueId && !query.currentData)
    return (
      <PendingScreen
        skeleton={<SkeletonForm />}
        title={title}
        queries={[query]}
      />
    );
  return <VenueEditor {...props} title={title} venue={query.currentData} />;
}

interface VenueEditorProps extends ScreenProps<'VenueForm'> {
  title: string;
  venue?: Venue;
}

function VenueEditor({ route, navigation, title, venue }: VenueEditorProps) {
  const { t } = useTranslation('staffing');
  const [createVenue] = useCreateVenueMutation();
  const [updateVenue] = useUpdateVenueMutation();
  const [deleteVenue] = useDeleteVenueMutation();
  const storedValues = toVenueValues(venue, useCurrentUser().timeZone);
  // The cached venue can be older than the one that the refetch returns.
  const form = useForm({
    resolver: yupResolver(venueSchema),
    values: storedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const timeZoneOptions = useMemo(
    () => buildTimeZoneOptions(storedValues.timeZone),
    [storedValues.timeZone],
  );

  const save = useWrite(
    (values: VenueValues) =>
      venue
        ? updateVenue({
            venueId: venue.id,
            venueUpdate: toVenueBody(values),
          }).unwrap()
        : createVenue({ venueCreate: toVenueBody(values) }).unwrap(),
    {
      form,
      successMessage: t('venues.saved'),
    },
  );

  const deletion = useConfirmedWrite(
    async () => venue && deleteVenue({ venueId: venue.id }).unwrap(),
    { successMessage: t('venues.deleted') },
  );

  const closeForm = () =>
    route.params?.isForEvent
      ? navigation.popTo(
          'EventForm',
          { venueId: save.result?.id },
          { merge: true },
        )
      : navigation.goBack();

  return (
    <FormScreen
      title={title}
      submitLabel={t('venues.save')}
      form={form}
      save={save}
      isDeleted={deletion.isSuccess}
      onSaved={closeForm}
    >
      <TextField
        control={control}
        name="name"
        label={t('venues.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address"
        label={t('venues.address')}
        autoCapitalize="words"
        isOptional
      />
      <GeofenceFields form={form} />
      <Section title={t('details.about')}>
        <TextField
          control={control}
          name="entryInstructions"
          label={t('venues.entryInstructions')}
          placeholder={t('venues.entryPlaceholder')}
          multiline
          isOptional
        />
        <SelectField
          control={control}
          name="timeZone"
          label={t('venues.timeZone')}
          icon="globe"
          options={timeZoneOptions}
        />
      </Section>
      {venue && (
        <DestructiveButton
          label={t('venues.delete')}
          title={t('deleteTitle', { name: venue.name })}
          message={t('venues.deleteMessage')}
          confirmation={deletion}
        />
      )}
    </FormScreen>
  );
}
