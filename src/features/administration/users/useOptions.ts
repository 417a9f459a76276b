import { useTranslation } from 'react-i18next';

import type { SelectOption } from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { useCurrentUser } from '@/hooks/useSession';
import { MAX_PAGE_SIZE, useWholeList } from '@/hooks/useWholeList';
import { api, useListRolesQuery, type Role } from '@/services/api/generated';

import { describePermissions } from '../roles/permissionGroups';

export function useRolesQuery() {
  return useListRolesQuery({ limit: MAX_PAGE_SIZE });
}

/** The roles that the current user may assign. */
export function buildRoleOptions(roles: Role[]): SelectOption[] {
  return roles
    .filter((role) => role.isEditable)
    .map((role) => ({
      value: role.id,
      label: role.name,
      description: describePermissions(role.permissions),
    }));
}

/** The agency, then every client. */
export function useOrganizationOptions(): SelectOption[] {
  const { t } = useTranslation('administration');
  // Only the agency's own users can hold users.manage.
  const { orgId, orgName } = useCurrentUser();
  const clients = useWholeList(
    usePagedList(api.endpoints.listOrganizations, {
      type: 'client',
      limit: MAX_PAGE_SIZE,
    }),
  );

  return [
    { value: orgId, label: orgName, description: t('userForm.agency') },
    ...clients.items.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
