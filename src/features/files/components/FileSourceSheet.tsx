import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  PermissionDeniedState,
  Sheet,
  showToast,
  type SheetProps,
} from '@/components';
import { useDevice, type FileSource, type PickedFile } from '@/device';

import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB } from '../fileRules';

interface FileSourceSheetProps extends SheetProps {
  onPick: (file: PickedFile) => void;
  isPhotoOnly?: boolean;
}

/** Offers the camera, the gallery and the file picker. It must stay mounted after it closes. */
export function FileSourceSheet({
  onPick,
  isPhotoOnly = false,
  ...sheet
}: FileSourceSheetProps) {
  const { t } = useTranslation('files');
  const { filePicker, system } = useDevice();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function acceptFile(file: PickedFile): void {
    if (file.sizeBytes <= MAX_FILE_SIZE_BYTES) {
      onPick(file);
      return;
    }
    showToast({
      tone: 'danger',
      title: t('tooLarge.title'),
      message: t('tooLarge.message', { sizeMb: MAX_FILE_SIZE_MB }),
    });
  }

  async function pickFile(source: FileSource): Promise<void> {
    setIsCameraDenied(false);
    try {
      const result = await filePicker.pickFile(source);
      if (result.status === 'picked') acceptFile(result.file);
      if (result.status === 'permissionDenied') setIsCameraDenied(true);
    } catch {
      showToast({
        tone: 'danger',
        title: t('unreadable.title'),
        message: t('unreadable.message'),
      });
    }
  }

  function openSettings(): void {
    setIsCameraDenied(false);
    void system.openSettings();
  }

  return (
    <>
      <ActionSheet
        {...sheet}
        actions={[
          {
            label: t('source.camera'),
            icon: 'camera',
            onPress: () => pickFile('camera'),
          },
          {
            label: t('source.gallery'),
            icon: 'image',
            tone: 'violet',
            onPress: () => pickFile('gallery'),
          },
          !isPhotoOnly && {
            label: t('source.document'),
            description: t('source.documentHint', { sizeMb: MAX_FILE_SIZE_MB }),
            icon: 'folder',
            tone: 'warning',
            onPress: () => pickFile('document'),
          },
        ]}
      />
      <Sheet
        isOpen={isCameraDenied}
        onClose={() => setIsCameraDenied(false)}
        title={t('source.camera')}
      >
        <PermissionDeniedState
          isCompact
          icon="camera-off"
          title={t('cameraDenied.title')}
          message={t('cameraDenied.message')}
          onOpenSettings={openSettings}
        />
        <Button
          label={t('source.gallery')}
          variant="secondary"
          onPress={() => pickFile('gallery')}
        />
      </Sheet>
    </>
  );
}
