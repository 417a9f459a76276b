import { useTranslation } from 'react-i18next';

import { IconButton, List, Row, type QueryState } from '@/components';
import { formatNumber } from '@/formatting';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useCurrentUser } from '@/hooks/useSession';

import { MemberRow } from './MemberRow';
import { countMembers, type TeamMember } from './team';

function ContactActions({
  member: { userId, name, phone },
}: {
  member: TeamMember;
}) {
  const { t } = useTranslation('tracking');
  const user = useCurrentUser();
  const callPhone = usePhoneCall();
  const contactActions = useFeatureEntries('contactActions');

  // A client's user has no way to contact staff.
  if (userId === user.id || user.orgType === 'client') {
    return null;
  }
  return (
    <Row gap="sm">
      {phone !== null && (
        <IconButton
          icon="phone"
          variant="tinted"
          label={t('liveMap.callLabel', { name })}
          onPress={() => callPhone(phone)}
        />
      )}
      {contactActions.map(({ id, component: ContactAction }) => (
        <ContactAction key={id} userId={userId} name={name} />
      ))}
    </Row>
  );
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
