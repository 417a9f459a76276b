import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  getVisibleData,
  IconButton,
  QueryView,
  Screen,
  StackHeader,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import {
  useGetThreadQuery,
  useListThreadsQuery,
} from '@/services/api/generated';
import { spacing } from '@/theme';

import { ChatSkeleton } from './components/ChatSkeleton';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { useConversation } from './hooks/useConversation';
import { getThreadTitle } from './threadTitle';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  const { threadId, draft } = route.params;
  const { t } = useTranslation('messaging');
  const threadQuery = useGetThreadQuery({ threadId });
  // The cached list names a thread at once, also offline.
  const listedThread = useListThreadsQuery({}).data?.items.find(
    ({ id }) => id === threadId,
  );
  const thread = getVisibleData({
    ...threadQuery,
    currentData: threadQuery.currentData ?? listedThread,
  });
  const { query, rows, isLoadingOlder, loadOlder, sendMessage } =
    useConversation(threadId);
  const isTeam = thread?.type === 'event';
  const title = thread ? getThreadTitle(thread) : t('title');

  return (
    <Screen
      layout="fill"
      contentStyle={rows.length === 0 && { paddingHorizontal: spacing.gutter }}
      header={
        <StackHeader
          title={title}
          subtitle={
            isTeam ? t('memberCount', { count: thread.memberCount }) : undefined
          }
          actions={
            isTeam && (
              <IconButton
                icon="users"
                label={t('members.title')}
                onPress={() =>
                  navigation.navigate('ThreadMembers', { threadId })
                }
              />
            )
          }
        />
      }
      footer={
        thread && (
          <Composer
            key={threadId}
            initialText={draft}
            onSend={(text) => sendMessage(text, title)}
          />
        )
      }
    >
      {rows.length > 0 ? (
        <MessageList
          key={threadId}
          rows={rows}
          isTeam={isTeam}
          isLoadingOlder={isLoadingOlder}
          onLoadOlder={loadOlder}
        />
      ) : (
        <QueryView query={query} skeleton={<ChatSkeleton />}>
          {() => (
            <EmptyState
              icon="message-square"
              title={t('empty.title')}
              message={t(isTeam ? 'empty.team' : 'empty.direct')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
