import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getNameTone,
  IconButton,
  List,
  ListRow,
  Screen,
  SearchField,
  StackHeader,
  useNoMatchesState,
} from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { useSearchText } from '@/hooks/useSearchText';
import type { ScreenProps } from '@/navigation/routes';
import { api, type Organization } from '@/services/api/generated';

import { ClientNameSheet } from './ClientNameSheet';

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>) {
  const { t } = useTranslation('administration');
  const { q, fieldProps } = useSearchText();
  const clients = usePagedList(api.endpoints.listOrganizations, {
    type: 'client',
    q,
  });
  const noMatches = useNoMatchesState();
  const [isAdding, setIsAdding] = useState(false);

  const addClient = {
    label: t('clients.add'),
    requiresConnection: true,
    onPress: () => setIsAdding(true),
  };
  const openClient = ({ id }: Organization) =>
    navigation.navigate('Client', { orgId: id });

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('clients.title')}
          actions={<IconButton icon="plus" variant="filled" {...addClient} />}
        />
      }
      toolbar={
        <SearchField placeholder={t('clients.search')} {...fieldProps} />
      }
    >
      <List
        query={clients}
        items={clients.items}
        getKey={(client) => client.id}
        renderItem={(client) => (
          <ListRow
            icon="briefcase"
            tone={getNameTone(client.name)}
            title={client.name}
            subtitle={t('clients.userCount', { count: client.userCount })}
            onPress={() => openClient(client)}
          />
        )}
        empty={
          q
            ? noMatches
            : {
                icon: 'briefcase',
                title: t('clients.emptyTitle'),
                message: t('clients.emptyMessage'),
                action: addClient,
              }
        }
      />
      {isAdding && (
        <ClientNameSheet
          onClose={() => setIsAdding(false)}
          onSaved={openClient}
        />
      )}
    </Screen>
  );
}
