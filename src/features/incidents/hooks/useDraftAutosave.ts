import { useEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { PickedFile } from '@/device';
import { useCurrentUser } from '@/hooks/useSession';

import { saveDraft } from '../draft';
import type { IncidentValues } from '../schema';

/** Stores the form on the phone after every change. `hasFailed` is true while the last change is not stored. */
export function useDraftAutosave(
  id: string,
  control: Control<IncidentValues>,
  photos: PickedFile[],
) {
  const userId = useCurrentUser().id;
  const values = useWatch({ control });
  const [hasFailed, setHasFailed] = useState(false);
  // Serialized, so that a render without a change cannot store a sent draft again.
  const draftJson = JSON.stringify({ id, values, photos });

  useEffect(() => {
    saveDraft(userId, JSON.parse(draftJson)).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [draftJson, userId]);

  return { hasFailed };
}
