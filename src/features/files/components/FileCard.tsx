import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, showToast, Touchable } from '@/components';
import type { PickedFile } from '@/device';
import { formatFileSize, joinDetails } from '@/formatting';
import { useDownload } from '@/hooks/useDownload';
import { useWrite } from '@/hooks/useWrite';
import { createStyles, radius, spacing } from '@/theme';

import { getFilePath, isImageType, type AttachedFile } from '../fileRules';
import { PrivateImage, StoredImage } from './PrivateImage';

interface FileCardProps {
  name: string;
  sizeBytes: number;
  /** Absent for a PDF. */
  image: ReactNode;
  action: ReactNode;
}

function FileCard({ name, sizeBytes, image, action }: FileCardProps) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {image && <View style={styles.image}>{image}</View>}
      <View style={styles.row}>
        <ListRow
          icon={image ? 'image' : 'file-text'}
          tone={image ? 'primary' : 'danger'}
          title={name}
          subtitle={joinDetails(
            t(image ? 'type.photo' : 'type.pdf'),
            formatFileSize(sizeBytes),
          )}
          numberOfLines={1}
          action={action}
        />
      </View>
    </View>
  );
}

interface PickedFileCardProps {
  file: PickedFile;
  action: ReactNode;
}

/** A file on the phone that has not been uploaded yet. */
export function PickedFileCard({ file, action }: PickedFileCardProps) {
  return (
    <FileCard
      name={file.name}
      sizeBytes={file.sizeBytes}
      action={action}
      image={
        isImageType(file.mimeType) && (
          <PrivateImage
            key={file.uri}
            source={{ uri: file.uri }}
            label={file.name}
            contentFit="contain"
          />
        )
      }
    />
  );
}

interface AttachedFileCardProps {
  file: AttachedFile;
  title: string;
  /** Replaces the Open button. */
  action?: ReactNode;
}

/** A file on the server. A photo opens in the viewer, and a PDF in another app. */
export function AttachedFileCard({
  file: { fileRef, fileName, contentType, sizeBytes },
  title,
  action,
}: AttachedFileCardProps) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const navigation = useNavigation();
  const { openFile } = useDownload();
  const isImage = isImageType(contentType);

  const openImage = () =>
    navigation.navigate('ImageViewer', { title, fileIds: [fileRef] });
  const openPdf = useWrite(
    () =>
      openFile({ path: getFilePath(fileRef), fileName, mimeType: contentType }),
    {
      onError() {
        showToast({
          tone: 'danger',
          title: t('openFailed.title'),
          message: t('openFailed.message'),
        });
        return true;
      },
    },
  );

  return (
    <FileCard
      name={fileName}
      sizeBytes={sizeBytes}
      image={
        isImage && (
          <Touchable
            aria-label={t('image.enlarge')}
            onPress={openImage}
            style={styles.fill}
          >
            <StoredImage fileId={fileRef} label={title} />
          </Touchable>
        )
      }
      action={
        action ?? (
          <Button
            label={t('open')}
            accessibilityLabel={t('openFile', { fileName })}
            variant="tinted"
            size="small"
            isLoading={openPdf.isPending}
            isDisabled={!isImage && openPdf.isOffline}
            onPress={isImage ? openImage : openPdf.run}
          />
        )
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  image: { aspectRatio: 8 / 5, backgroundColor: colors.muted },
  fill: { flex: 1 },
  row: { paddingHorizontal: spacing.lg },
}));
