import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, type ListRowProps } from '@/components';
import { formatDistance, formatRelativeTime, joinDetails } from '@/formatting';

import { STATUS_STYLES, type TeamMember } from './team';

function describeLocation(
  { location, isTrackingUnavailable }: TeamMember,
  nowMs: number,
  t: TFunction<'tracking'>,
): string {
  if (location === null) {
    return t(
      isTrackingUnavailable
        ? 'liveMap.trackingUnavailable'
        : 'liveMap.waitingForLocation',
    );
  }
  // A point that is newer than the last clock tick is not in the future.
  const atMs = Math.min(Date.parse(location.at), nowMs);
  return joinDetails(
    t('liveMap.distance', { distance: formatDistance(location.distanceM) }),
    isTrackingUnavailable
      ? t('liveMap.trackingUnavailable')
      : t('liveMap.updated', { time: formatRelativeTime(atMs, nowMs) }),
  );
}

interface MemberRowProps extends Pick<ListRowProps, 'onPress' | 'action'> {
  member: TeamMember;
  nowMs: number;
  hasBadge?: boolean;
}

export function MemberRow({
  member,
  nowMs,
  hasBadge = true,
  ...rowProps
}: MemberRowProps) {
  const { t } = useTranslation('tracking');
  const { tone } = STATUS_STYLES[member.status];

  return (
    <ListRow
      leading={<Avatar name={member.name} tone={tone} />}
      title={member.name}
      subtitle={describeLocation(member, nowMs, t)}
      badge={
        hasBadge
          ? { label: t(`liveMap.states.${member.status}`), tone }
          : undefined
      }
      hasChevron={false}
      {...rowProps}
    />
  );
}
