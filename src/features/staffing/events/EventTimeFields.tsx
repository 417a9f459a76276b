import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FieldRow,
  Section,
  SwitchField,
  TimeField,
} from '@/components';
import type { Venue } from '@/services/api/generated';

import { VenueTimeNote } from '../components/VenueTimeNote';
import type { EventForm } from './useLinkedTimes';

interface EventTimeFieldsProps {
  form: EventForm;
  venues: Venue[];
  hasShifts: boolean;
}

export function EventTimeFields({
  form: { control },
  venues,
  hasShifts,
}: EventTimeFieldsProps) {
  const { t } = useTranslation('staffing');
  const venueId = useWatch({ control, name: 'venueId' });
  const { dirtyFields } = useFormState({ control });
  const timeZone = venues.find(({ id }) => id === venueId)?.timeZone;
  const hasStartMoved = Boolean(dirtyFields.startDate || dirtyFields.start);

  return (
    <Section title={t('details.when')}>
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t('eventForm.startDate')}
        />
        <TimeField
          control={control}
          name="start"
          label={t('eventForm.startTime')}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          control={control}
          name="endDate"
          label={t('eventForm.endDate')}
        />
        <TimeField
          control={control}
          name="end"
          label={t('eventForm.endTime')}
        />
      </FieldRow>
      {timeZone !== undefined && <VenueTimeNote timeZone={timeZone} />}
      {hasShifts && hasStartMoved && (
        <SwitchField
          control={control}
          name="moveShifts"
          label={t('eventForm.moveShifts')}
          hint={t('eventForm.moveShiftsHint')}
        />
      )}
    </Section>
  );
}
