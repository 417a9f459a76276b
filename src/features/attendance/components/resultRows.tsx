import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import type { GpsFix } from '@/device';
import { evaluateFix } from '@/features/scheduling/geofence';
import { useSharingStatus } from '@/features/tracking/hooks/useSharingStatus';
import { formatDistance } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import type { Shift } from '@/services/api/generated';

const GEOFENCE_TONES = {
  accepted: 'success',
  pending_confirmation: 'warning',
  rejected: 'danger',
} as const;

export function FaceRow({ faceMatch }: { faceMatch: boolean | null }) {
  const { t } = useTranslation('attendance');
  const isFaceExempt = useCurrentUser().faceState === 'exempt';
  const uncheckedKey = isFaceExempt ? 'exempt' : 'unconfirmed';
  const key = faceMatch ? 'matched' : uncheckedKey;
  return (
    <ListRow
      icon={faceMatch ? 'user-check' : 'user'}
      tone={faceMatch ? 'success' : 'warning'}
      title={t(`face.${key}.title`)}
      subtitle={t(`face.${key}.detail`)}
    />
  );
}

export function LocationRow({
  fix,
  venue,
}: {
  fix: GpsFix | null;
  venue: Shift['venue'];
}) {
  const { t } = useTranslation('attendance');
  if (fix === null) {
    return (
      <ListRow
        icon="map-pin"
        tone="warning"
        title={t('location.none')}
        subtitle={t('location.noneDetail')}
      />
    );
  }

  const { status, distanceM } = evaluateFix(fix, venue);
  const accuracyKey =
    status === 'pending_confirmation' ? 'uncertain' : 'accuracy';
  return (
    <ListRow
      icon="map-pin"
      tone={GEOFENCE_TONES[status]}
      title={t('location.distance', {
        distance: formatDistance(distanceM),
        venue: venue.name,
      })}
      subtitle={t(`location.${accuracyKey}`, {
        accuracy: formatDistance(fix.accuracyM),
      })}
    />
  );
}

export function SharingRow({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation('attendance');
  const isActive = useSharingStatus(shiftId) === 'active';
  const key = isActive ? 'on' : 'off';
  return (
    <ListRow
      icon={isActive ? 'navigation' : 'slash'}
      tone={isActive ? 'primary' : 'neutral'}
      title={t(`sharing.${key}.title`)}
      subtitle={t(`sharing.${key}.detail`)}
    />
  );
}
