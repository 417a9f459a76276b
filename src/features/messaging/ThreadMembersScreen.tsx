import { useTranslation } from 'react-i18next';

import { Avatar, List, ListRow, Screen, StackHeader } from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/routes';
import { api, useGetThreadQuery } from '@/services/api/generated';

import { MessageButton } from './components/MessageButton';
import { getThreadTitle } from './threadTitle';

export function ThreadMembersScreen({ route }: ScreenProps<'ThreadMembers'>) {
  const { t } = useTranslation('messaging');
  const { currentData: thread } = useGetThreadQuery(route.params);
  const members = usePagedList(api.endpoints.listThreadMembers, route.params);

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('members.title')}
          subtitle={thread && getThreadTitle(thread)}
        />
      }
    >
      <List
        query={members}
        items={members.items}
        getKey={(member) => member.id}
        getSection={(member) => ({
          title: t(member.isManager ? 'members.managers' : 'members.staff'),
        })}
        renderItem={(member) => (
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={member.roleName}
            action={<MessageButton userId={member.id} name={member.name} />}
          />
        )}
        empty={{
          icon: 'users',
          title: t('members.emptyTitle'),
          message: t('members.emptyMessage'),
        }}
      />
    </Screen>
  );
}
