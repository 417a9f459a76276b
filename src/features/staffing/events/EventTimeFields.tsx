import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FieldRow,
  IconText,
  Section,
  SwitchField,
  TimeField,
} from '@/components';
import { getLocaleSettings } from '@/formatting';
import type { Venue } from '@/services/api/generated';

import { formatTimeZone } from '../venues/timeZones';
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
      {timeZone !== undefined && timeZone !== getLocaleSettings().timeZone && (
        <IconText icon="globe" variant="detail" color="secondary">
          {t('eventForm.venueTime', { zone: formatTimeZone(timeZone) })}
        </IconText>
      )}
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
