import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Stack, Text } from '@/components';
import { ClientNameSheet } from '@/features/administration/clients/ClientNameSheet';
import { openScreen } from '@/navigation/navigationRef';
import {
  useListOrganizationsQuery,
  useListPositionsQuery,
  useListVenuesQuery,
} from '@/services/api/generated';

/** The steps from an empty agency to its first event. */
export function FirstEventChecklist() {
  const { t } = useTranslation('dashboard');
  const [isAddingClient, setIsAddingClient] = useState(false);
  const clients = useListOrganizationsQuery({ type: 'client', limit: 1 });
  const venues = useListVenuesQuery({ limit: 1 });
  const positions = useListPositionsQuery({ limit: 1 });

  const steps = [
    {
      id: 'client',
      icon: 'briefcase',
      isDone: Boolean(clients.currentData?.items.length),
      onPress: () => setIsAddingClient(true),
    },
    {
      id: 'venue',
      icon: 'map-pin',
      isDone: Boolean(venues.currentData?.items.length),
      onPress: () => openScreen('VenueForm'),
    },
    {
      id: 'position',
      icon: 'tag',
      isDone: Boolean(positions.currentData?.items.length),
      onPress: () => openScreen('PositionForm'),
    },
    {
      id: 'event',
      icon: 'calendar',
      isDone: false,
      onPress: () => openScreen('EventForm'),
    },
  ] as const;

  return (
    <Stack gap="sm">
      <Text color="secondary">{t('setup.introduction')}</Text>
      <ListGroup>
        {steps.map(({ id, icon, isDone, onPress }) => (
          <ListRow
            key={id}
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'success' : 'primary'}
            title={t(`setup.steps.${id}.title`)}
            subtitle={isDone ? null : t(`setup.steps.${id}.subtitle`)}
            badge={
              isDone ? { label: t('setup.done'), tone: 'success' } : undefined
            }
            onPress={onPress}
          />
        ))}
      </ListGroup>
      {isAddingClient && (
        <ClientNameSheet onClose={() => setIsAddingClient(false)} />
      )}
    </Stack>
  );
}
