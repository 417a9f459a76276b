import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  FormScreen,
  ListGroup,
  ListRow,
  QueryView,
  SkeletonForm,
} from '@/components';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCreateUserMutation,
  useGetUserQuery,
  useUpdateUserMutation,
} from '@/services/api/generated';

import { userSchema } from '../schemas';
import { useRolesQuery } from './useOptions';
import { UserFields, type UserValues } from './UserFields';

export function UserFormScreen({ navigation, route }: ScreenProps<'UserForm'>) {
  const { t } = useTranslation('administration');
  const agencyId = useCurrentUser().orgId;
  const { userId, orgId = agencyId } = route.params ?? {};
  const userQuery = useGetUserQuery(userId ? { userId } : skipToken);
  const rolesQuery = useRolesQuery();
  const [createUser] = useCreateUserMutation();
  const [updateUser] = useUpdateUserMutation();

  const user = userQuery.currentData;
  const form = useForm({
    resolver: yupResolver(userSchema),
    values: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      phone: user?.formattedPhone ?? '',
      payrollId: user?.payrollId ?? '',
      roleId: user?.roleId ?? '',
      orgId: user?.orgId ?? orgId,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const save = useWrite(
    (values: UserValues) =>
      userId
        ? updateUser({ userId, userUpdate: values }).unwrap()
        : createUser({ userCreate: values }).unwrap(),
    {
      form,
      successMessage: ({ email }) =>
        userId ? t('userForm.saved') : t('user.invitation.done', { email }),
    },
  );

  const fields = (
    <QueryView query={rolesQuery} skeleton={<SkeletonForm />}>
      {(roles) => (
        <UserFields form={form} roles={roles.items} isNewUser={!userId} />
      )}
    </QueryView>
  );

  return (
    <FormScreen
      title={t(userId ? 'userForm.editTitle' : 'userForm.addTitle')}
      subtitle={user?.name}
      submitLabel={userId ? undefined : t('userForm.add')}
      form={form}
      save={save}
      canSubmit={Boolean(rolesQuery.currentData && (user || !userId))}
    >
      {!userId && (
        <ListGroup>
          <ListRow
            icon="upload"
            tone="success"
            title={t('userForm.importTitle')}
            subtitle={t('userForm.importSubtitle')}
            onPress={() => navigation.replace('UserImport')}
          />
        </ListGroup>
      )}
      {userId ? (
        <QueryView query={userQuery} skeleton={<SkeletonForm />}>
          {() => fields}
        </QueryView>
      ) : (
        fields
      )}
      {user && dirtyFields.orgId && (
        <Banner tone="warning" message={t('userForm.organizationWarning')} />
      )}
    </FormScreen>
  );
}
