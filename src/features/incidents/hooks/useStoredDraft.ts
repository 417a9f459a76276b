import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useCurrentUser } from '@/hooks/useSession';

import { loadDraft, type IncidentDraft } from '../draft';

/** The user's draft when the screen last gained focus: undefined while loading, null without one. */
export function useStoredDraft(): IncidentDraft | null | undefined {
  const userId = useCurrentUser().id;
  const [draft, setDraft] = useState<IncidentDraft | null>();
  useFocusEffect(
    useCallback(() => {
      loadDraft(userId).then(setDraft, () => setDraft(null));
    }, [userId]),
  );
  return draft;
}
