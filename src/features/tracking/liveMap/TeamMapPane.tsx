import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components';
import type { MappedVenue } from '@/geo/venueOverlays';

import { MemberRow } from './MemberRow';
import { isLocated, type TeamMember } from './team';
import { TeamMap } from './TeamMap';
import { TeamPanel } from './TeamPanel';

interface TeamMapPaneProps {
  venues: MappedVenue[];
  members: TeamMember[];
  nowMs: number;
  topInset: number;
}

/** Several events can share a venue. */
function removeDuplicateVenues(venues: MappedVenue[]): MappedVenue[] {
  return [
    ...new Map(
      venues.map((venue) => [`${venue.lat},${venue.lng}`, venue]),
    ).values(),
  ];
}

export function TeamMapPane({
  venues,
  members,
  nowMs,
  topInset,
}: TeamMapPaneProps) {
  const { t } = useTranslation('tracking');
  const [selectedShiftId, setSelectedShiftId] = useState<string | null>(null);
  const [group, setGroup] = useState<TeamMember[]>([]);
  const locatedMembers = useMemo(() => members.filter(isLocated), [members]);

  function selectFromGroup(shiftId: string) {
    setGroup([]);
    setSelectedShiftId(shiftId);
  }

  return (
    <>
      <TeamMap
        venues={removeDuplicateVenues(venues)}
        members={locatedMembers}
        selectedShiftId={selectedShiftId}
        topInset={topInset}
        onSelect={setSelectedShiftId}
        onOpenGroup={setGroup}
      />
      <TeamPanel
        members={members}
        selectedMember={members.find(
          ({ shiftId }) => shiftId === selectedShiftId,
        )}
        nowMs={nowMs}
      />
      <Sheet
        isOpen={group.length > 0}
        onClose={() => setGroup([])}
        title={t('liveMap.clusterLabel', { count: group.length })}
      >
        <View>
          {group.map((member) => (
            <MemberRow
              key={member.shiftId}
              member={member}
              nowMs={nowMs}
              onPress={() => selectFromGroup(member.shiftId)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
