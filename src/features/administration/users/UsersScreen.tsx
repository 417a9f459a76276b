import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FilterChips,
  IconButton,
  List,
  Screen,
  SearchField,
  TabHeader,
  useNoMatchesState,
  type EmptyStateProps,
} from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useSearchText } from '@/hooks/useSearchText';
import { openScreen } from '@/navigation/navigationRef';
import { api } from '@/services/api/generated';

import { InvitationsCard } from './InvitationsCard';
import { UserRow } from './UserRow';
import { useUserFilters } from './useUserFilters';

export function UsersScreen() {
  const { t } = useTranslation('administration');
  const { q, fieldProps } = useSearchText();
  const { counts, queryArgs, isFiltered, clearFilter, chipProps } =
    useUserFilters();
  const users = usePagedList(api.endpoints.listUsers, { ...queryArgs, q });
  // The chips' counts are separate queries.
  const refreshAll = useRefreshAll();
  const noMatches = useNoMatchesState();

  const noTeam: EmptyStateProps = {
    icon: 'users',
    title: t('users.firstTitle'),
    message: t('users.firstMessage'),
    action: {
      label: t('users.addPeople'),
      requiresConnection: true,
      onPress: () => openScreen('UserForm'),
    },
  };
  const noneInFilter: EmptyStateProps = {
    icon: 'filter',
    title: t('users.noneInFilter'),
    action: {
      label: t('users.showEveryone'),
      variant: 'secondary',
      onPress: clearFilter,
    },
  };
  const unfilteredEmptyState = q ? noMatches : noTeam;
  const notInvitedCount = counts?.notInvitedCount ?? 0;
  const isOnlyUser = counts?.totalCount === 1 && users.items.length === 1;

  return (
    <Screen
      layout="fill"
      header={
        <TabHeader
          title={t('users.title')}
          actions={
            <>
              <IconButton
                icon="upload"
                label={t('import.title')}
                requiresConnection
                onPress={() => openScreen('UserImport')}
              />
              <IconButton
                icon="plus"
                variant="filled"
                label={t('userForm.addTitle')}
                requiresConnection
                onPress={() => openScreen('UserForm')}
              />
            </>
          }
        />
      }
      toolbar={
        <>
          <SearchField placeholder={t('users.search')} {...fieldProps} />
          <FilterChips {...chipProps} />
        </>
      }
    >
      <List
        // Another search or filter starts at the top.
        key={`${chipProps.value}:${q}`}
        query={{ ...users, refresh: refreshAll }}
        items={users.items}
        getKey={(user) => user.id}
        renderItem={(user) => <UserRow user={user} />}
        header={
          !q &&
          notInvitedCount > 0 && <InvitationsCard count={notInvitedCount} />
        }
        footer={isOnlyUser && <EmptyState {...noTeam} />}
        empty={isFiltered ? noneInFilter : unfilteredEmptyState}
      />
    </Screen>
  );
}
