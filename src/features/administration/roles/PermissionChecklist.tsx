import { useTranslation } from 'react-i18next';

import { ChoiceRow, ListGroup, Section } from '@/components';
import { useCurrentUser } from '@/hooks/useSession';
import type { Permission } from '@/services/session/permissions';

import {
  getPermissionTitle,
  listGroupPermissions,
  PERMISSION_GROUPS,
} from './permissionGroups';

interface PermissionChecklistProps {
  value: Permission[];
  /** Receives a sorted list, as the server returns it, so that undoing a change leaves the form clean. */
  onChange(permissions: Permission[]): void;
  isReadOnly: boolean;
}

export function PermissionChecklist({
  value,
  onChange,
  isReadOnly,
}: PermissionChecklistProps) {
  const { t } = useTranslation('administration');
  const heldPermissions = useCurrentUser().permissions;

  const togglePermission = (permission: Permission) =>
    onChange(
      value.includes(permission)
        ? value.filter((other) => other !== permission)
        : [...value, permission].sort(),
    );

  return PERMISSION_GROUPS.map((group) => {
    const permissions = listGroupPermissions(group);
    const grantedCount = permissions.filter((permission) =>
      value.includes(permission),
    ).length;
    return (
      <Section
        key={group}
        title={t(`roles.groups.${group}`)}
        variant="overline"
        detail={t('roles.groupCount', {
          grantedCount,
          totalCount: permissions.length,
        })}
      >
        <ListGroup>
          {permissions.map((permission) => {
            const isHeld = heldPermissions.includes(permission);
            return (
              <ChoiceRow
                key={permission}
                title={getPermissionTitle(permission)}
                subtitle={
                  isHeld || isReadOnly
                    ? t(`permissions.${permission}.description`)
                    : t('roles.notHeld')
                }
                isSelected={value.includes(permission)}
                isDisabled={isReadOnly || !isHeld}
                onPress={() => togglePermission(permission)}
              />
            );
          })}
        </ListGroup>
      </Section>
    );
  });
}
