import { useTranslation } from 'react-i18next';

import {
  getVisibleData,
  QueryView,
  Screen,
  SkeletonAttachment,
  StackHeader,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGetIncidentQuery } from '@/services/api/generated';

import { IncidentDetails } from './components/IncidentDetails';
import { ReopenButton, ResolveButton } from './components/StatusActions';

export function IncidentScreen({ route }: ScreenProps<'Incident'>) {
  const { incidentId } = route.params;
  const { t } = useTranslation('incidents');
  const query = useGetIncidentQuery({ incidentId });
  const incident = getVisibleData(query);
  const StatusButton =
    incident?.status === 'open' ? ResolveButton : ReopenButton;

  return (
    <Screen
      header={
        <StackHeader title={t('detail.title')} subtitle={incident?.eventName} />
      }
      footer={incident?.canResolve && <StatusButton incidentId={incidentId} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonAttachment />}>
        {(data) => <IncidentDetails incident={data} />}
      </QueryView>
    </Screen>
  );
}
