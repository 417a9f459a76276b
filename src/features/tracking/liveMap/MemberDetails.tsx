import { Stack } from '@/components';
import { ContactButtonRow } from '@/features/contacts/ContactButtonRow';

import { MemberRow } from './MemberRow';
import type { TeamMember } from './team';

export function MemberDetails({
  member,
  nowMs,
}: {
  member: TeamMember;
  nowMs: number;
}) {
  const { userId, name, phone } = member;
  return (
    <Stack gap="xs">
      <MemberRow member={member} nowMs={nowMs} />
      <ContactButtonRow userId={userId} name={name} phone={phone} />
    </Stack>
  );
}
