import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { useCurrentUser } from '@/hooks/useSession';

import { useDirectChat } from '../hooks/useDirectChat';

export function MessageButton({
  userId,
  name,
}: {
  userId: string;
  name: string;
}) {
  const { t } = useTranslation();
  const directChat = useDirectChat();
  if (userId === useCurrentUser().id) return null;
  return (
    <IconButton
      icon="message-square"
      variant="tinted"
      label={t('contact.messagePerson', { name })}
      onPress={() => directChat.run(userId)}
      requiresConnection
    />
  );
}
