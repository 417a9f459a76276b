import { useCurrentUser, useSessionEnd } from '@/hooks/useSession';

import { removeDraftPhotos } from '../draft';

/** Picked files are deleted when a session ends, so the draft keeps only its text. */
export function DraftPhotoCleanup() {
  const user = useCurrentUser();
  useSessionEnd(() => void removeDraftPhotos(user.id));
  return null;
}
