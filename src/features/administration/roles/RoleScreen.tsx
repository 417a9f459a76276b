import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ConfirmationSheet,
  FormScreen,
  IconButton,
  QueryView,
  SkeletonForm,
  TextField,
} from '@/components';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCreateRoleMutation,
  useDeleteRoleMutation,
  useGetRoleQuery,
  useUpdateRoleMutation,
  type Role,
  type RoleCreate,
} from '@/services/api/generated';

import { roleSchema } from '../schemas';
import { PermissionChecklist } from './PermissionChecklist';

export function RoleScreen({ route }: ScreenProps<'Role'>) {
  const { t } = useTranslation('administration');
  const roleId = route.params?.roleId;
  const query = useGetRoleQuery(roleId ? { roleId } : skipToken);
  const [createRole] = useCreateRoleMutation();
  const [updateRole] = useUpdateRoleMutation();
  const [deleteRole] = useDeleteRoleMutation();

  const role = query.currentData;
  const isEditable = !roleId || Boolean(role?.isEditable);
  const form = useForm({
    resolver: yupResolver(roleSchema),
    values: { name: role?.name ?? '', permissions: role?.permissions ?? [] },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: permissions } = useController({
    control: form.control,
    name: 'permissions',
  });
  const save = useWrite(
    (values: RoleCreate) =>
      roleId
        ? updateRole({ roleId, roleUpdate: values }).unwrap()
        : createRole({ roleCreate: values }).unwrap(),
    { form, successMessage: t('roles.saved') },
  );
  const remove = useConfirmedWrite(
    async () => roleId && deleteRole({ roleId }).unwrap(),
    { successMessage: t('roles.deleted') },
  );

  const fields = (
    <>
      {role && <RoleNotice role={role} />}
      <TextField
        control={form.control}
        name="name"
        label={t('roles.name')}
        placeholder={t('roles.namePlaceholder')}
        autoCapitalize="words"
        isDisabled={!isEditable}
      />
      <PermissionChecklist
        value={permissions.value}
        onChange={permissions.onChange}
        isReadOnly={!isEditable}
      />
    </>
  );

  return (
    <FormScreen
      title={role?.name ?? t(roleId ? 'roles.role' : 'roles.add')}
      subtitle={role && t('peopleCount', { count: role.userCount })}
      actions={
        role?.isEditable &&
        role.userCount === 0 && (
          <IconButton
            icon="trash-2"
            label={t('roles.delete')}
            requiresConnection
            onPress={remove.openSheet}
          />
        )
      }
      submitLabel={t('roles.save')}
      form={form}
      save={save}
      canSubmit={isEditable}
      isDeleted={remove.isSuccess}
    >
      {roleId ? (
        <QueryView query={query} skeleton={<SkeletonForm />}>
          {() => fields}
        </QueryView>
      ) : (
        fields
      )}
      <ConfirmationSheet
        {...remove.sheetProps}
        title={t('roles.deleteTitle')}
        message={t('roles.deleteMessage')}
        confirmLabel={t('roles.delete')}
        isDestructive
      />
    </FormScreen>
  );
}

function RoleNotice({ role }: { role: Role }) {
  const { t } = useTranslation('administration');
  const isOwnRole = useCurrentUser().roleId === role.id;
  if (!role.isEditable)
    return (
      <Banner tone="neutral" icon="lock" message={t('roles.readOnlyNotice')} />
    );
  return isOwnRole ? (
    <Banner tone="warning" message={t('roles.ownNotice')} />
  ) : null;
}
