import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  IconTile,
  Row,
  Sheet,
  Stack,
  Text,
} from '@/components';
import { useDevice } from '@/device';

import { useTracker } from '../hooks/useTracker';

const FACTS = [
  { key: 'who', icon: 'users' },
  { key: 'when', icon: 'clock' },
  { key: 'retention', icon: 'trash-2' },
] as const;

interface PermissionSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Explains background location before the system asks for it. */
export function PermissionSheet({ isOpen, onClose }: PermissionSheetProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const { location, localNotifications, system } = useDevice();
  const tracker = useTracker();
  const [isDenied, setIsDenied] = useState(false);

  function closeSheet() {
    setIsDenied(false);
    onClose();
  }

  async function requestPermission() {
    const isGranted =
      (await location.requestPermission()) === 'granted' &&
      (await location.requestBackgroundPermission()) === 'granted';
    if (!isGranted) {
      setIsDenied(true);
      return;
    }
    closeSheet();
    // Without this permission the system hides the tracking notification.
    await localNotifications.requestPermission();
    await tracker.resume();
  }

  function openSettings() {
    closeSheet();
    void system.openSettings();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('permission.title')}
      message={t('permission.message')}
    >
      <Stack gap="lg">
        {isDenied ? (
          <Banner
            tone="warning"
            icon="alert-triangle"
            title={t('permission.deniedTitle')}
            message={t('permission.deniedMessage')}
          />
        ) : (
          FACTS.map(({ key, icon }) => (
            <Row key={key}>
              <IconTile icon={icon} tone="primary" />
              <Stack isFlexible>
                <Text>{t(`permission.facts.${key}`)}</Text>
              </Stack>
            </Row>
          ))
        )}
        <Stack gap="xs">
          {isDenied ? (
            <Button
              label={t('common:actions.openSettings')}
              onPress={openSettings}
            />
          ) : (
            <Button
              label={t('common:actions.continue')}
              onPress={requestPermission}
            />
          )}
          <Button
            variant="text"
            label={t('permission.notNow')}
            onPress={closeSheet}
          />
        </Stack>
      </Stack>
    </Sheet>
  );
}
