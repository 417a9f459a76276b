import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic, showToast } from '@/components';
import { useDevice, type PickedFile } from '@/device';
import { useUpload } from '@/hooks/useUpload';
import { useWrite } from '@/hooks/useWrite';
import type { UserImport } from '@/services/api/generated';
import { invalidateTags } from '@/store/cacheUpdates';
import { useAppDispatch } from '@/store/hooks';

type ImportState =
  | { step: 'choose'; refusalMessage?: string }
  | { step: 'preview' | 'imported'; file: PickedFile; result: UserImport };

/** The file is sent twice: as a dry run for the preview, then to import it. */
export function useUserImport() {
  const { t } = useTranslation('administration');
  const dispatch = useAppDispatch();
  const { filePicker } = useDevice();
  const { upload, progress } = useUpload<UserImport>();
  const [state, setState] = useState<ImportState>({ step: 'choose' });
  const [fileName, setFileName] = useState('');

  async function sendFile(file: PickedFile, dryRun: boolean): Promise<void> {
    setFileName(file.name);
    const result = await upload({
      url: '/user-imports',
      file,
      params: { dryRun },
    });
    // An import can find errors that its preview did not, and then stores nothing.
    const isImported = !dryRun && result.errors.length === 0;
    setState({ step: isImported ? 'imported' : 'preview', file, result });
    if (isImported) {
      playHaptic('success');
      dispatch(invalidateTags(['Users', 'Roles', 'Organizations']));
    }
  }

  const send = useWrite(sendFile, {
    onError: ({ kind, message }) => {
      if (kind !== 'refused') return false;
      setState({ step: 'choose', refusalMessage: message });
      return true;
    },
  });

  async function chooseFile(): Promise<void> {
    try {
      const picked = await filePicker.pickFile('spreadsheet');
      if (picked.status === 'picked') await send.run(picked.file, true);
    } catch {
      showToast({ tone: 'danger', title: t('import.unreadable') });
    }
  }

  return {
    state,
    fileName,
    progress,
    chooseFile,
    importFile: (file: PickedFile) => send.run(file, false),
  };
}
