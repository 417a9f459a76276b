import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import type { GpsFixResult } from '@/device';
import { evaluateFix } from '@/features/scheduling/geofence';
import { formatDistance } from '@/formatting';
import type { Shift } from '@/services/api/generated';

interface LocationBadgeProps {
  fixResult: GpsFixResult | null;
  venue: Shift['venue'];
}

export function LocationBadge({ fixResult, venue }: LocationBadgeProps) {
  const { t } = useTranslation('attendance');
  if (fixResult === null)
    return <Badge icon="crosshair" label={t('location.searching')} />;
  if (fixResult.status !== 'located') {
    return (
      <Badge
        icon="alert-triangle"
        tone="warning"
        label={t('location.unavailable')}
      />
    );
  }

  const { status, distanceM } = evaluateFix(fixResult.fix, venue);
  const accuracy = formatDistance(fixResult.fix.accuracyM);
  if (status === 'rejected') {
    const label = t('location.distance', {
      distance: formatDistance(distanceM),
      venue: venue.name,
    });
    return <Badge icon="map-pin" tone="danger" label={label} />;
  }
  const tone = status === 'accepted' ? 'success' : 'warning';
  return (
    <Badge
      icon="map-pin"
      tone={tone}
      label={t('location.found', { accuracy })}
    />
  );
}
