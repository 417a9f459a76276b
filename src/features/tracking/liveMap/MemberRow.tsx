import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, type ListRowProps } from '@/components';
import { formatDistance, formatRelativeTime, joinDetails } from '@/formatting';

import { STATUS_STYLES, type TeamMember } from './team';

interface MemberRowProps extends Pick<ListRowProps, 'onPress' | 'action'> {
  member: TeamMember;
  nowMs: number;
  /** Omits the badge and shortens the text, to leave room for `action`. */
  isCompact?: boolean;
}

export function MemberRow({
  member,
  nowMs,
  isCompact = false,
  ...rowProps
}: MemberRowProps) {
  const { t } = useTranslation('tracking');
  const { tone } = STATUS_STYLES[member.status];

  function describeLocation({
    location,
    isTrackingUnavailable,
  }: TeamMember): string {
    if (isTrackingUnavailable) {
      return t('liveMap.trackingUnavailable');
    }
    if (location === null) {
      return t('liveMap.waitingForLocation');
    }
    // A point can be newer than the last tick of nowMs.
    const time = formatRelativeTime(
      Math.min(Date.parse(location.at), nowMs),
      nowMs,
    );
    return joinDetails(
      t('liveMap.distance', { distance: formatDistance(location.distanceM) }),
      isCompact ? time : t('liveMap.updated', { time }),
    );
  }

  return (
    <ListRow
      leading={<Avatar name={member.name} tone={tone} />}
      title={member.name}
      subtitle={describeLocation(member)}
      badge={
        isCompact
          ? undefined
          : { label: t(`liveMap.states.${member.status}`), tone }
      }
      hasChevron={false}
      {...rowProps}
    />
  );
}
