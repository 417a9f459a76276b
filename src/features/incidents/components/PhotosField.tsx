import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Icon, IconButton, Text, Touchable } from '@/components';
import type { PickedFile } from '@/device';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';
import { PrivateImage } from '@/features/files/components/PrivateImage';
import { createStyles, radius, spacing } from '@/theme';

import { MAX_PHOTO_COUNT } from '../schema';
import { PhotoGrid } from './PhotoGrid';

interface PhotosFieldProps {
  photos: PickedFile[];
  onChange: (photos: PickedFile[]) => void;
  isDisabled: boolean;
}

export function PhotosField({
  photos,
  onChange,
  isDisabled,
}: PhotosFieldProps) {
  const { t } = useTranslation('incidents');
  const styles = useStyles();
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const canAdd = photos.length < MAX_PHOTO_COUNT;

  return (
    <Field
      label={t('form.photos')}
      isOptional
      hint={canAdd ? undefined : t('form.photoLimit', { max: MAX_PHOTO_COUNT })}
    >
      <PhotoGrid columnCount={3}>
        {photos.map((photo, index) => (
          <View key={photo.uri} style={styles.photo}>
            <PrivateImage
              source={{ uri: photo.uri }}
              label={t('photo', { position: index + 1 })}
            />
            <IconButton
              icon="trash-2"
              variant="floating"
              label={t('form.removePhoto', { position: index + 1 })}
              isDisabled={isDisabled}
              onPress={() => onChange(photos.filter((each) => each !== photo))}
            />
          </View>
        ))}
        {canAdd && (
          <Touchable
            disabled={isDisabled}
            onPress={() => setIsSourceOpen(true)}
            style={styles.addButton}
          >
            <Icon name="camera" size={24} color="primary" />
            <Text
              variant="label"
              color="primary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {t('form.addPhoto')}
            </Text>
          </Touchable>
        )}
      </PhotoGrid>
      <FileSourceSheet
        isOpen={isSourceOpen}
        onClose={() => setIsSourceOpen(false)}
        title={t('form.addPhoto')}
        isPhotoOnly
        onPick={(photo) => onChange([...photos, photo])}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { flex: 1, alignItems: 'flex-end', padding: spacing.xs },
  addButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.tones.primary.text,
    borderRadius: radius.md,
    backgroundColor: colors.tones.primary.tint,
  },
}));
