import type { IconName } from '@/components';
import { compareNames } from '@/formatting';
import type {
  LiveLocation,
  LiveMap,
  TrackedPerson,
} from '@/services/api/generated';
import type { Tone } from '@/theme';

import { isPointStale } from '../trackingRules';

/** In the order of the list: problems first. */
export const MEMBER_STATUSES = [
  'off_site',
  'stale',
  'unlocated',
  'travelling',
  'on_site',
] as const;

export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const STATUS_STYLES: Record<
  MemberStatus,
  { tone: Tone; icon: IconName }
> = {
  on_site: { tone: 'success', icon: 'map-pin' },
  travelling: { tone: 'primary', icon: 'navigation' },
  off_site: { tone: 'warning', icon: 'alert-triangle' },
  stale: { tone: 'neutral', icon: 'clock' },
  unlocated: { tone: 'neutral', icon: 'slash' },
};

export interface TeamMember extends TrackedPerson {
  status: MemberStatus;
  location: LiveLocation | null;
}

export interface LocatedMember extends TeamMember {
  location: LiveLocation;
}

export function isLocated(member: TeamMember): member is LocatedMember {
  return member.location !== null;
}

/** Sorted by status, and then by name. */
export function buildTeam(
  { items, unlocated }: LiveMap,
  nowMs: number,
): TeamMember[] {
  const members: TeamMember[] = [
    ...items.map((location) => ({
      ...location,
      location,
      // The point also ages while the app cannot reach the server.
      status:
        location.isStale || isPointStale(location.at, nowMs)
          ? ('stale' as const)
          : location.state,
    })),
    ...unlocated.map((person) => ({
      ...person,
      location: null,
      status: 'unlocated' as const,
    })),
  ].sort((first, second) => compareNames(first.name, second.name));
  return MEMBER_STATUSES.flatMap((status) =>
    members.filter((member) => member.status === status),
  );
}

export function countMembers(
  members: TeamMember[],
  status: MemberStatus,
): number {
  return members.filter((member) => member.status === status).length;
}
