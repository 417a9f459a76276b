import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { DraftPhotoCleanup } from './components/DraftPhotoCleanup';
import { IncidentsRow } from './components/IncidentsRow';
import { useIncidentTodoItems } from './hooks/useIncidentTodoItems';
import { IncidentFormScreen } from './IncidentFormScreen';
import { IncidentScreen } from './IncidentScreen';
import { IncidentsScreen } from './IncidentsScreen';

const permission = 'incidents.report';

export const incidentsFeature: FeatureDefinition = {
  screens: [
    { name: 'Incidents', component: IncidentsScreen, permission },
    { name: 'Incident', component: IncidentScreen, permission },
    { name: 'IncidentForm', component: IncidentFormScreen, permission },
  ],
  moreRows: [
    {
      id: 'incidents',
      group: 'management',
      order: 40,
      component: IncidentsRow,
      permission,
    },
  ],
  todoSources: [
    {
      id: 'incidents',
      order: 40,
      useTodoItems: useIncidentTodoItems,
      permission,
    },
  ],
  quickActions: [
    {
      id: 'reportIncident',
      order: 70,
      icon: 'alert-triangle',
      tone: 'danger',
      getLabel: (t) => t('incidents:quickAction'),
      onPress: () => openScreen('IncidentForm'),
      permission,
    },
  ],
  eventActions: [
    {
      id: 'reportIncident',
      order: 50,
      icon: 'alert-triangle',
      getLabel: (t) => t('incidents:report'),
      onPress: (eventId) => openScreen('IncidentForm', { eventId }),
      permission,
    },
  ],
  notificationTargets: [
    {
      kinds: ['incident_reported', 'incident_resolved'],
      open: ({ incidentId }) =>
        incidentId
          ? openScreen('Incident', { incidentId })
          : openScreen('Incidents'),
      permission,
    },
  ],
  backgroundComponents: [
    { id: 'draftPhotoCleanup', component: DraftPhotoCleanup, permission },
  ],
};
