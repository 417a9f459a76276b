import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { List, useNoMatchesState, type QueryState } from '@/components';
import { ContactIconButtons } from '@/features/contacts/ContactIconButtons';
import { formatNumber } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';

import { MemberRow } from './MemberRow';
import { countMembers, type TeamMember } from './team';
import { useMemberSearch } from './useMemberSearch';

function ContactActions({
  member: { userId, name, phone },
}: {
  member: TeamMember;
}) {
  const user = useCurrentUser();

  // A client's user has no way to contact staff.
  if (userId === user.id || user.orgType === 'client') {
    return null;
  }
  return <ContactIconButtons userId={userId} name={name} phone={phone} />;
}

interface TeamListProps {
  query: QueryState<unknown>;
  members: TeamMember[] | undefined;
  nowMs: number;
  skeleton?: ReactNode;
}

export function TeamList({ query, members, nowMs, skeleton }: TeamListProps) {
  const { t } = useTranslation('tracking');
  const { matches, searchField } = useMemberSearch(members ?? []);
  const noMatches = useNoMatchesState();

  return (
    <List
      query={query}
      skeleton={skeleton}
      items={members && matches}
      header={searchField}
      getKey={({ shiftId }) => shiftId}
      getSection={({ status }) => ({
        title: t(`liveMap.states.${status}`),
        detail: formatNumber(countMembers(matches, status)),
      })}
      renderItem={(member) => (
        <MemberRow
          member={member}
          nowMs={nowMs}
          isCompact
          action={<ContactActions member={member} />}
        />
      )}
      empty={
        members?.length
          ? noMatches
          : {
              icon: 'navigation',
              title: t('liveMap.emptyTitle'),
              message: t('liveMap.emptyMessage'),
            }
      }
    />
  );
}
