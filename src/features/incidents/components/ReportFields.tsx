import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, SelectField, TextField } from '@/components';

import { useReportOptions } from '../hooks/useReportOptions';
import { MAX_DESCRIPTION_LENGTH, type IncidentValues } from '../schema';
import { SeverityField } from './SeverityField';

export function ReportFields({
  form: { control, setValue },
}: {
  form: UseFormReturn<IncidentValues>;
}) {
  const { t } = useTranslation(['incidents', 'common']);
  const eventId = useWatch({ control, name: 'eventId' });
  const options = useReportOptions(eventId);
  const previousEventIdRef = useRef(eventId);

  // The person must be on the event, so another event clears the choice.
  useEffect(() => {
    if (previousEventIdRef.current !== eventId) setValue('subjectUserId', null);
    previousEventIdRef.current = eventId;
  }, [eventId, setValue]);

  return (
    <>
      {options.hasFailed && (
        <Banner
          tone="warning"
          message={t('form.optionsFailed')}
          action={{ label: t('common:actions.retry'), onPress: options.retry }}
        />
      )}
      <SelectField
        control={control}
        name="eventId"
        label={t('form.event')}
        icon="calendar"
        options={options.eventOptions}
      />
      <SelectField
        control={control}
        name="subjectUserId"
        label={t('form.subject')}
        hint={t('form.subjectHint')}
        placeholder={t(eventId ? 'form.noSubject' : 'form.eventFirst')}
        icon="user"
        isOptional
        isDisabled={!eventId}
        options={options.personOptions}
      />
      <SeverityField control={control} />
      <TextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        hint={t('form.descriptionHint')}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}
