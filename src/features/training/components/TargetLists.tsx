import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ChoiceRow,
  IconTile,
  List,
  Text,
  useNoMatchesState,
} from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { api } from '@/services/api/generated';

interface SelectionProps {
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
}

export function PositionList({ selectedIds, onToggle }: SelectionProps) {
  const { t } = useTranslation('training');
  const positions = usePagedList(api.endpoints.listPositions, {});
  return (
    <List
      query={positions}
      items={positions.items}
      getKey={(position) => position.id}
      renderItem={({ id, name, isOpenToAll, memberCount }) => (
        <ChoiceRow
          leading={<IconTile icon="briefcase" tone="violet" />}
          title={name}
          subtitle={
            isOpenToAll
              ? t('assign.allStaff')
              : t('assign.people', { count: memberCount })
          }
          isSelected={selectedIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      )}
      footer={
        positions.items.length > 0 && (
          <Text variant="detail" color="secondary">
            {t('assign.positionsNote')}
          </Text>
        )
      }
      empty={{
        icon: 'briefcase',
        title: t('assign.noPositionsTitle'),
        message: t('assign.noPositionsMessage'),
      }}
    />
  );
}

export function CandidateList({
  moduleId,
  q,
  selectedIds,
  onToggle,
}: SelectionProps & { moduleId: string; q: string | undefined }) {
  const { t } = useTranslation('training');
  const noMatches = useNoMatchesState();
  const candidates = usePagedList(api.endpoints.listTrainingCandidates, {
    moduleId,
    q,
  });
  return (
    <List
      query={candidates}
      items={candidates.items}
      getKey={(candidate) => candidate.id}
      renderItem={({ id, name, roleName }) => (
        <ChoiceRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={roleName}
          isSelected={selectedIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      )}
      empty={
        q
          ? { ...noMatches, message: t('assign.noMatchesMessage') }
          : {
              icon: 'users',
              title: t('assign.noPeopleTitle'),
              message: t('assign.noPeopleMessage'),
            }
      }
    />
  );
}
