import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  List,
  Screen,
  StackHeader,
  Text,
} from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/routes';
import { api, useGetOrganizationQuery } from '@/services/api/generated';

import { UserRow } from '../users/UserRow';
import { ClientNameSheet } from './ClientNameSheet';

export function ClientScreen({ navigation, route }: ScreenProps<'Client'>) {
  const { t } = useTranslation('administration');
  const { orgId } = route.params;
  const client = useGetOrganizationQuery({ orgId }).currentData;
  const users = usePagedList(api.endpoints.listUsers, { orgId });
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={client?.name ?? t('clients.client')}
          actions={
            client && (
              <IconButton
                icon="edit-2"
                label={t('clients.rename')}
                requiresConnection
                onPress={() => setIsRenaming(true)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('userForm.addTitle')}
          icon="user-plus"
          requiresConnection
          onPress={() => navigation.navigate('UserForm', { orgId })}
        />
      }
    >
      <List
        query={users}
        items={users.items}
        getKey={(user) => user.id}
        renderItem={(user) => <UserRow user={user} />}
        header={
          users.items.length > 0 && (
            <Text color="secondary">{t('clients.access')}</Text>
          )
        }
        empty={{
          icon: 'users',
          title: t('clients.noUsersTitle'),
          message: t('clients.access'),
        }}
      />
      {isRenaming && (
        <ClientNameSheet client={client} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}
