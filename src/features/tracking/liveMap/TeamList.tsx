import { useTranslation } from 'react-i18next';

import { List, type QueryState } from '@/components';
import { ContactIconButtons } from '@/features/contacts/ContactIconButtons';
import { formatNumber } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';

import { MemberRow } from './MemberRow';
import { countMembers, type TeamMember } from './team';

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
}

export function TeamList({ query, members, nowMs }: TeamListProps) {
  const { t } = useTranslation('tracking');

  return (
    <List
      query={query}
      items={members}
      getKey={({ shiftId }) => shiftId}
      getSection={({ status }) => ({
        title: t(`liveMap.states.${status}`),
        detail: formatNumber(countMembers(members ?? [], status)),
      })}
      renderItem={(member) => (
        <MemberRow
          member={member}
          nowMs={nowMs}
          isCompact
          action={<ContactActions member={member} />}
        />
      )}
      empty={{
        icon: 'navigation',
        title: t('liveMap.emptyTitle'),
        message: t('liveMap.emptyMessage'),
      }}
    />
  );
}
