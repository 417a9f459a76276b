import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Sheet, Text, useNoMatchesState } from '@/components';

import { MemberRow } from './MemberRow';
import type { TeamMember } from './team';
import { useMemberSearch } from './useMemberSearch';

/** A sheet is not virtualized. */
const MAX_VISIBLE_MEMBER_COUNT = 50;

interface ClusterSheetProps {
  members: TeamMember[];
  nowMs: number;
  onSelect: (shiftId: string) => void;
  onClose: () => void;
}

/** The people of a cluster that zooming cannot separate. It is open while mounted. */
export function ClusterSheet({
  members,
  nowMs,
  onSelect,
  onClose,
}: ClusterSheetProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const { matches, searchField } = useMemberSearch(members);
  const noMatches = useNoMatchesState();
  const hiddenCount = matches.length - MAX_VISIBLE_MEMBER_COUNT;
  return (
    <Sheet
      isOpen
      isTall={searchField !== null}
      onClose={onClose}
      title={t('liveMap.clusterLabel', { count: members.length })}
    >
      <View>
        {searchField}
        {matches.slice(0, MAX_VISIBLE_MEMBER_COUNT).map((member) => (
          <MemberRow
            key={member.shiftId}
            member={member}
            nowMs={nowMs}
            onPress={() => onSelect(member.shiftId)}
          />
        ))}
        {hiddenCount > 0 && (
          <Text color="secondary" align="center">
            {t('common:form.moreOptions', { count: hiddenCount })}
          </Text>
        )}
        {matches.length === 0 && <EmptyState {...noMatches} />}
      </View>
    </Sheet>
  );
}
