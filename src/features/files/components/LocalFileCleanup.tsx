import { Image } from 'expo-image';

import { useDevice } from '@/device';
import { useSessionEnd } from '@/hooks/useSession';

/** Removes the picked files and the decoded images when the session ends. */
export function LocalFileCleanup() {
  const { filePicker } = useDevice();
  useSessionEnd(() => {
    // A failed deletion must not stop the sign-out, and the next one deletes the same directories.
    void Promise.allSettled([
      filePicker.deletePickedFiles(),
      Image.clearMemoryCache(),
    ]);
  });
  return null;
}
