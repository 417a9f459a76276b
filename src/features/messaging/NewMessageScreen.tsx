import { useTranslation } from 'react-i18next';

import {
  Avatar,
  List,
  ListRow,
  Screen,
  SearchField,
  StackHeader,
  useNoMatchesState,
} from '@/components';
import { joinDetails } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useSearchText } from '@/hooks/useSearchText';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api/generated';

import { useDirectChat } from './hooks/useDirectChat';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>) {
  const { t } = useTranslation('messaging');
  const { orgName } = useCurrentUser();
  const { q, fieldProps } = useSearchText();
  const contacts = usePagedList(api.endpoints.listContacts, { q });
  const directChat = useDirectChat((threadId) =>
    navigation.replace('Chat', { threadId }),
  );
  const noMatches = useNoMatchesState();

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader title={t('new.title')} subtitle={t('new.subtitle')} />
      }
      toolbar={<SearchField placeholder={t('new.search')} {...fieldProps} />}
    >
      <List
        query={contacts}
        items={contacts.items}
        getKey={(contact) => contact.id}
        renderItem={(contact) => (
          <ListRow
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={joinDetails(
              contact.roleName,
              contact.orgName !== orgName && contact.orgName,
            )}
            isDisabled={directChat.isOffline}
            onPress={() => directChat.run(contact.id)}
          />
        )}
        empty={
          q
            ? noMatches
            : {
                icon: 'users',
                title: t('new.emptyTitle'),
                message: t('new.emptyMessage'),
              }
        }
      />
    </Screen>
  );
}
