import { useTranslation } from 'react-i18next';

import { PermissionDeniedState } from '@/components';
import { useDevice } from '@/device';

import { ClockScreen } from './ClockScreen';

export function LocationDenied({ eventName }: { eventName: string }) {
  const { t } = useTranslation('attendance');
  const { system } = useDevice();
  return (
    <ClockScreen type="in" eventName={eventName}>
      <PermissionDeniedState
        icon="map-pin"
        title={t('locationDenied.title')}
        message={t('locationDenied.message')}
        onOpenSettings={system.openSettings}
      />
    </ClockScreen>
  );
}
