import { useTranslation } from 'react-i18next';

import type { TodoItem } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { SEVERITY_STYLES } from '../severity';
import { useIncidents } from './useIncidents';
import { useStoredDraft } from './useStoredDraft';

/** The user's unsent report, and the open high-severity incidents that they can resolve. */
export function useIncidentTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('incidents');
  const draft = useStoredDraft();
  const { items, firstPage } = useIncidents('open');
  const urgentIncidents = items.filter(
    ({ severity, canResolve }) => severity === 'high' && canResolve,
  );
  const [newestIncident] = urgentIncidents;
  const todoItems: TodoItem[] = [];

  if (draft) {
    todoItems.push({
      id: 'incident-draft',
      icon: 'edit-3',
      tone: 'warning',
      title: t('todo.draft'),
      subtitle: t('todo.draftDetail'),
      onPress: () => openScreen('IncidentForm'),
    });
  }
  if (newestIncident) {
    todoItems.push({
      id: 'urgent-incidents',
      ...SEVERITY_STYLES.high,
      title: t('todo.resolve', { count: urgentIncidents.length }),
      subtitle: newestIncident.eventName,
      onPress: () =>
        urgentIncidents.length === 1
          ? openScreen('Incident', { incidentId: newestIncident.id })
          : openScreen('Incidents'),
    });
  }
  return firstPage || draft ? todoItems : undefined;
}
