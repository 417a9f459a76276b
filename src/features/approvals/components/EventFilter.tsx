import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet } from '@/components';
import { formatDate, joinDetails, toIsoDate } from '@/formatting';
import type { TimesheetQueueEvent } from '@/services/api/generated';

const ALL_EVENTS = 'all';

interface EventFilterProps {
  events: readonly TimesheetQueueEvent[];
  eventId: string | undefined;
  onChange: (eventId: string | undefined) => void;
}

export function EventFilter({ events, eventId, onChange }: EventFilterProps) {
  const { t } = useTranslation('approvals');
  const [isOpen, setIsOpen] = useState(false);

  const eventOptions = events.map((event) => ({
    value: event.id,
    label: event.name,
    description: joinDetails(
      formatDate(toIsoDate(event.start, event.timeZone)),
      event.needsCheckCount > 0 &&
        t('counts.needsCheck', { count: event.needsCheckCount }),
      event.asScheduledCount > 0 &&
        t('counts.asScheduled', { count: event.asScheduledCount }),
      event.missingCount > 0 &&
        t('counts.missing', { count: event.missingCount }),
    ),
  }));

  function selectOption(value: string): void {
    setIsOpen(false);
    onChange(value === ALL_EVENTS ? undefined : value);
  }

  return (
    <>
      <IconButton
        icon="filter"
        variant={eventId ? 'tinted' : 'plain'}
        label={t('filter.title')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('filter.title')}
        options={[
          { value: ALL_EVENTS, label: t('filter.all') },
          ...eventOptions,
        ]}
        selectedValues={[eventId ?? ALL_EVENTS]}
        onSelect={selectOption}
      />
    </>
  );
}
