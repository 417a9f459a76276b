import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components';
import { useDirectChat } from '@/features/messaging/hooks/useDirectChat';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';

import type { Contact } from './contact';

/** Call and Message, for a member of an event's team. */
export function ContactButtonRow({
  userId,
  name,
  phone,
  onOpenChat,
}: Contact & { onOpenChat?: () => void }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const callPhone = usePhoneCall();
  const directChat = useDirectChat((threadId) => {
    onOpenChat?.();
    openScreen('Chat', { threadId });
  });
  // A client's user may message only the event's managers.
  const canMessage =
    useHasPermission('messages.send') && user.orgType === 'agency';
  if (userId === user.id || (phone === null && !canMessage)) return null;

  return (
    <ButtonRow>
      {phone !== null && (
        <Button
          variant="secondary"
          size="small"
          icon="phone"
          label={t('contact.call')}
          accessibilityLabel={t('contact.callPerson', { name })}
          onPress={() => callPhone(phone)}
        />
      )}
      {canMessage && (
        <Button
          variant="secondary"
          size="small"
          icon="message-square"
          label={t('contact.message')}
          accessibilityLabel={t('contact.messagePerson', { name })}
          isLoading={directChat.isPending}
          requiresConnection
          onPress={() => directChat.run(userId)}
        />
      )}
    </ButtonRow>
  );
}
