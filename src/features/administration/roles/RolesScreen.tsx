import { useTranslation } from 'react-i18next';

import {
  getNameTone,
  IconButton,
  List,
  ListRow,
  Screen,
  StackHeader,
  Text,
} from '@/components';
import { joinDetails } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api/generated';

import { describePermissions } from './permissionGroups';

export function RolesScreen({ navigation }: ScreenProps<'Roles'>) {
  const { t } = useTranslation('administration');
  const { roleId } = useCurrentUser();
  const roles = usePagedList(api.endpoints.listRoles, {});
  const addRole = {
    label: t('roles.add'),
    requiresConnection: true,
    onPress: () => navigation.navigate('Role'),
  };

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('roles.title')}
          actions={<IconButton icon="plus" variant="filled" {...addRole} />}
        />
      }
    >
      <List
        query={roles}
        items={roles.items}
        getKey={(role) => role.id}
        header={<Text color="secondary">{t('roles.introduction')}</Text>}
        renderItem={(role) => (
          <ListRow
            icon={role.isEditable ? 'key' : 'lock'}
            tone={role.isEditable ? getNameTone(role.name) : 'neutral'}
            title={role.name}
            subtitle={joinDetails(
              t('peopleCount', { count: role.userCount }),
              describePermissions(role.permissions),
            )}
            badge={
              role.id === roleId
                ? { label: t('roles.own'), tone: 'primary' }
                : undefined
            }
            onPress={() => navigation.navigate('Role', { roleId: role.id })}
          />
        )}
        empty={{ icon: 'key', title: t('roles.emptyTitle'), action: addRole }}
      />
    </Screen>
  );
}
