import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  List,
  Screen,
  SegmentedControl,
  StackHeader,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import type { Incident } from '@/services/api/generated';

import { IncidentCard } from './components/IncidentCard';
import { useIncidents } from './hooks/useIncidents';
import { useStoredDraft } from './hooks/useStoredDraft';

const STATUSES = ['open', 'resolved'] as const;

export function IncidentsScreen({ navigation }: ScreenProps<'Incidents'>) {
  const { t } = useTranslation('incidents');
  const [status, setStatus] = useState<Incident['status']>('open');
  const incidents = useIncidents(status);
  const draft = useStoredDraft();

  return (
    <Screen
      layout="fill"
      header={<StackHeader title={t('title')} />}
      toolbar={
        <SegmentedControl
          options={STATUSES.map((value) => ({
            value,
            label: t(`status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      footer={
        <Button
          label={t(draft ? 'continueReport' : 'report')}
          icon={draft ? 'edit-3' : 'plus'}
          onPress={() => navigation.navigate('IncidentForm')}
        />
      }
    >
      <List
        key={status}
        variant="cards"
        query={incidents}
        items={incidents.items}
        getKey={({ id }) => id}
        renderItem={(incident) => <IncidentCard incident={incident} />}
        empty={{
          icon: 'shield',
          tone: 'success',
          title: t(`empty.${status}.title`),
          message: t(`empty.${status}.message`),
        }}
      />
    </Screen>
  );
}
