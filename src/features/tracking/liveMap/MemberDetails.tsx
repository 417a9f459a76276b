import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Stack } from '@/components';
import { useDirectChat } from '@/features/messaging/hooks/useDirectChat';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';

import { MemberRow } from './MemberRow';
import type { TeamMember } from './team';

export function MemberDetails({
  member,
  nowMs,
}: {
  member: TeamMember;
  nowMs: number;
}) {
  const { t } = useTranslation('tracking');
  const { userId, name, phone } = member;
  const user = useCurrentUser();
  const callPhone = usePhoneCall();
  const directChat = useDirectChat();
  const isOtherUser = userId !== user.id;
  // A client's user may message only the event's managers.
  const canMessage =
    useHasPermission('messages.send') && user.orgType === 'agency';

  return (
    <Stack gap="xs">
      <MemberRow member={member} nowMs={nowMs} />
      {isOtherUser && (
        <ButtonRow>
          {phone !== null && (
            <Button
              variant="secondary"
              size="small"
              icon="phone"
              label={t('liveMap.call')}
              accessibilityLabel={t('liveMap.callLabel', { name })}
              onPress={() => callPhone(phone)}
            />
          )}
          {canMessage && (
            <Button
              variant="secondary"
              size="small"
              icon="message-square"
              label={t('liveMap.message')}
              accessibilityLabel={t('liveMap.messageLabel', { name })}
              isLoading={directChat.isPending}
              requiresConnection
              onPress={() => directChat.run(userId)}
            />
          )}
        </ButtonRow>
      )}
    </Stack>
  );
}
