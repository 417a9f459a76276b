import { useTranslation } from 'react-i18next';

import { Avatar, ListGroup, ListRow, Section } from '@/components';
import { ContactIconButtons } from '@/features/contacts/ContactIconButtons';
import { formatDateTimeRange } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import type { Event } from '@/services/api/generated';

export function EventFacts({ event }: { event: Event }) {
  const { t } = useTranslation('staffing');
  const userId = useCurrentUser().id;
  const { venue } = event;
  const optionalFacts = [
    {
      icon: 'log-in',
      title: t('details.entry'),
      subtitle: venue.entryInstructions,
    },
    { icon: 'briefcase', title: t('details.client'), subtitle: event.orgName },
    { icon: 'tag', title: t('details.dress'), subtitle: event.dress },
    { icon: 'file-text', title: t('details.notes'), subtitle: event.notes },
  ] as const;

  return (
    <Section title={t('details.about')}>
      <ListGroup>
        <ListRow
          icon="calendar"
          title={t('details.when')}
          subtitle={formatDateTimeRange(event.start, event.end, venue.timeZone)}
        />
        <ListRow icon="map-pin" title={venue.name} subtitle={venue.address} />
        {optionalFacts
          .filter(({ subtitle }) => subtitle !== '')
          .map((fact) => (
            <ListRow key={fact.icon} {...fact} />
          ))}
        {event.managers.map(({ id, name, phone }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t('details.manager')}
            action={
              id !== userId ? (
                <ContactIconButtons userId={id} name={name} phone={phone} />
              ) : undefined
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
