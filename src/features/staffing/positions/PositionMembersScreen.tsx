import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  ChoiceRow,
  List,
  Screen,
  SearchField,
  SegmentedControl,
  showToast,
  StackHeader,
  useIsOffline,
  useNoMatchesState,
} from '@/components';
import { joinDetails } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useSearchText } from '@/hooks/useSearchText';
import type { ScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/services/api/apiError';
import {
  api,
  useAddPositionMemberMutation,
  useGetPositionQuery,
  useRemovePositionMemberMutation,
} from '@/services/api/generated';

const FILTERS = ['all', 'members'] as const;

/** Each tick is saved at once. It is shown before the response, and undone if saving fails. */
function useMembership(positionId: string) {
  const [addMember] = useAddPositionMemberMutation();
  const [removeMember] = useRemovePositionMemberMutation();
  const [changes, setChanges] = useState<Partial<Record<string, boolean>>>({});

  const setIsMember = (userId: string, isMember: boolean) => {
    setChanges((current) => ({ ...current, [userId]: isMember }));
    const saveMembership = isMember ? addMember : removeMember;
    saveMembership({ positionId, userId })
      .unwrap()
      .catch((error: unknown) => {
        setChanges((current) => ({ ...current, [userId]: undefined }));
        showToast({ tone: 'danger', title: getErrorMessage(error) });
      });
  };
  return { changes, setIsMember };
}

export function PositionMembersScreen({
  route,
  navigation,
}: ScreenProps<'PositionMembers'>) {
  const { t } = useTranslation(['staffing', 'common']);
  const { positionId } = route.params;
  const position = useGetPositionQuery({ positionId }).currentData;
  const isOffline = useIsOffline();
  const search = useSearchText();
  const noMatches = useNoMatchesState();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { changes, setIsMember } = useMembership(positionId);
  const membersOnly = filter === 'members';
  const workers = usePagedList(api.endpoints.listPositionWorkers, {
    positionId,
    q: search.q,
    membersOnly,
  });
  const emptyText = membersOnly
    ? {
        title: t('positions.memberCount', { count: 0 }),
        message: t('positions.noMembersMessage'),
      }
    : { title: t('picker.emptyTitle'), message: t('picker.emptyMessage') };

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('positions.members')}
          subtitle={
            position &&
            joinDetails(
              position.name,
              t('positions.memberCount', { count: position.memberCount }),
            )
          }
        />
      }
      toolbar={
        <>
          <SegmentedControl
            value={filter}
            onChange={setFilter}
            options={FILTERS.map((value) => ({
              value,
              label: t(`positions.filters.${value}`),
            }))}
          />
          <SearchField
            placeholder={t('picker.search')}
            {...search.fieldProps}
          />
        </>
      }
      footer={
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      }
    >
      <List
        query={workers}
        items={workers.items}
        getKey={({ id }) => id}
        renderItem={(worker) => {
          const isMember = changes[worker.id] ?? worker.isMember;
          return (
            <ChoiceRow
              leading={<Avatar name={worker.name} />}
              title={worker.name}
              isSelected={isMember}
              isDisabled={isOffline}
              onPress={() => setIsMember(worker.id, !isMember)}
            />
          );
        }}
        empty={search.q ? noMatches : { icon: 'users', ...emptyText }}
      />
    </Screen>
  );
}
