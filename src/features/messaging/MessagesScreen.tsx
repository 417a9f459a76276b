import { useTranslation } from 'react-i18next';

import {
  IconButton,
  List,
  Screen,
  SearchField,
  TabHeader,
  useNoMatchesState,
} from '@/components';
import { toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import { useSearchText } from '@/hooks/useSearchText';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { api } from '@/services/api/generated';

import { ThreadRow } from './components/ThreadRow';

export function MessagesScreen() {
  const { t } = useTranslation('messaging');
  const { q, fieldProps } = useSearchText();
  const threads = usePagedList(api.endpoints.listThreads, { q });
  const today = toIsoDate(useNow());
  const isClientUser = useCurrentUser().orgType === 'client';
  const noMatches = useNoMatchesState();
  const newMessage = {
    label: t('new.title'),
    onPress: () => openScreen('NewMessage'),
    requiresConnection: true,
  };

  return (
    <Screen
      layout="fill"
      header={
        <TabHeader
          title={t('title')}
          actions={<IconButton icon="edit" variant="filled" {...newMessage} />}
        />
      }
      toolbar={<SearchField placeholder={t('search')} {...fieldProps} />}
    >
      <List
        query={threads}
        items={threads.items}
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} today={today} />}
        empty={
          q
            ? noMatches
            : {
                icon: 'message-square',
                title: t('empty.title'),
                message: t(
                  isClientUser ? 'empty.clientThreads' : 'empty.threads',
                ),
                action: newMessage,
              }
        }
      />
    </Screen>
  );
}
