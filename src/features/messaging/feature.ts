import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';
import { useGetUnreadMessageCountQuery } from '@/services/api/generated';

import { ChatScreen } from './ChatScreen';
import { MessageButton } from './components/MessageButton';
import { MessageUpdates } from './components/MessageUpdates';
import { TeamChatRow } from './components/TeamChatRow';
import { MessagesScreen } from './MessagesScreen';
import { NewMessageScreen } from './NewMessageScreen';
import { ThreadMembersScreen } from './ThreadMembersScreen';

const permission = 'messages.send';

function useBadgeCount(): number {
  return useGetUnreadMessageCountQuery().data?.unreadCount ?? 0;
}

export const messagingFeature: FeatureDefinition = {
  tabs: [
    {
      name: 'Messages',
      component: MessagesScreen,
      icon: 'message-square',
      getLabel: (t) => t('messaging:title'),
      useBadgeCount,
      permission,
    },
  ],
  screens: [
    { name: 'Chat', component: ChatScreen, permission },
    { name: 'NewMessage', component: NewMessageScreen, permission },
    { name: 'ThreadMembers', component: ThreadMembersScreen, permission },
  ],
  shiftSections: [
    { id: 'teamChat', order: 10, component: TeamChatRow, permission },
  ],
  contactActions: [
    { id: 'message', order: 10, component: MessageButton, permission },
  ],
  notificationTargets: [
    {
      kinds: ['message'],
      open: ({ threadId }) =>
        threadId ? openScreen('Chat', { threadId }) : openScreen('Messages'),
      permission,
    },
  ],
  backgroundComponents: [
    { id: 'messageUpdates', component: MessageUpdates, permission },
  ],
};
