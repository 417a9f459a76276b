import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoiceRow,
  ConfirmationSheet,
  ListRow,
  QueryView,
  Stack,
  useIsOffline,
} from '@/components';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useUpdateUserMutation, type User } from '@/services/api/generated';

import { buildRoleOptions, useRolesQuery } from './useOptions';

export function RoleRow({ user }: { user: User }) {
  const { t } = useTranslation('administration');
  const isOffline = useIsOffline();
  const rolesQuery = useRolesQuery();
  const [updateUser] = useUpdateUserMutation();
  const [roleId, setRoleId] = useState(user.roleId);
  const changeRole = useConfirmedWrite(
    () => updateUser({ userId: user.id, userUpdate: { roleId } }).unwrap(),
    {
      successMessage: ({ roleName }) => t('user.role.saved', { roleName }),
    },
  );

  const openSheet = () => {
    setRoleId(user.roleId);
    changeRole.openSheet();
  };

  return (
    <>
      <ListRow
        icon="key"
        tone="violet"
        title={t('user.role.action')}
        subtitle={user.roleName}
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmationSheet
        {...changeRole.sheetProps}
        title={t('user.role.action')}
        message={t('user.role.message', { name: user.name })}
        confirmLabel={t('user.role.confirm')}
      >
        <QueryView query={rolesQuery} isCompact>
          {(roles) => (
            <Stack gap="none" role="radiogroup">
              {buildRoleOptions(roles.items).map(
                ({ value, label, description }) => (
                  <ChoiceRow
                    key={value}
                    role="radio"
                    title={label}
                    subtitle={description}
                    isSelected={value === roleId}
                    onPress={() => setRoleId(value)}
                  />
                ),
              )}
            </Stack>
          )}
        </QueryView>
      </ConfirmationSheet>
    </>
  );
}
