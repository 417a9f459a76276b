import { Avatar, ListRow } from '@/components';
import { joinDetails } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';
import type { User } from '@/services/api/generated';

import { getUserBadge } from './userBadge';

export function UserRow({ user }: { user: User }) {
  return (
    <ListRow
      leading={
        <Avatar
          name={user.name}
          tone={user.status === 'deactivated' ? 'neutral' : undefined}
        />
      }
      title={user.name}
      subtitle={joinDetails(
        user.roleName,
        user.orgType === 'client' && user.orgName,
      )}
      badge={getUserBadge(user)}
      numberOfLines={2}
      onPress={() => openScreen('User', { userId: user.id })}
    />
  );
}
