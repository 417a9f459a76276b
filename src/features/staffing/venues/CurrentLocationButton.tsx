import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components';
import { useDevice, type Coordinates, type GpsFixResult } from '@/device';
import { formatDistance } from '@/formatting';

const MAX_PRECISE_ACCURACY_M = 50;

export function CurrentLocationButton({
  onLocate,
}: {
  onLocate: (position: Coordinates) => void;
}) {
  const { t } = useTranslation(['staffing', 'common']);
  const { location, system } = useDevice();
  const [result, setResult] = useState<
    GpsFixResult | { status: 'locating' } | null
  >(null);

  const locateDevice = async () => {
    setResult({ status: 'locating' });
    await location.requestPermission();
    const nextResult = await location.getCurrentFix();
    setResult(nextResult);
    if (nextResult.status === 'located') onLocate(nextResult.fix);
  };

  return (
    <>
      <Button
        variant="tinted"
        icon="crosshair"
        label={t('venues.useLocation')}
        isLoading={result?.status === 'locating'}
        onPress={locateDevice}
      />
      {result?.status === 'permissionDenied' && (
        <Banner
          tone="warning"
          message={t('venues.locationDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: system.openSettings,
          }}
        />
      )}
      {result?.status === 'unavailable' && (
        <Banner tone="warning" message={t('venues.locationUnavailable')} />
      )}
      {result?.status === 'located' &&
        result.fix.accuracyM > MAX_PRECISE_ACCURACY_M && (
          <Banner
            tone="warning"
            message={t('venues.locationInaccurate', {
              distance: formatDistance(result.fix.accuracyM),
            })}
          />
        )}
    </>
  );
}
