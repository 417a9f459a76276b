import { useMemo, useState } from 'react';

import type { MappedVenue } from '@/geo/venueOverlays';

import { ClusterSheet } from './ClusterSheet';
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
  const [selectedShiftId, setSelectedShiftId] = useState<string | null>(null);
  const [groupShiftIds, setGroupShiftIds] = useState<Set<string> | null>(null);
  const locatedMembers = useMemo(() => members.filter(isLocated), [members]);

  function selectFromGroup(shiftId: string) {
    setGroupShiftIds(null);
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
        onOpenGroup={(group) =>
          setGroupShiftIds(new Set(group.map(({ shiftId }) => shiftId)))
        }
      />
      <TeamPanel
        members={members}
        selectedMember={members.find(
          ({ shiftId }) => shiftId === selectedShiftId,
        )}
        nowMs={nowMs}
      />
      {groupShiftIds && (
        <ClusterSheet
          members={members.filter(({ shiftId }) => groupShiftIds.has(shiftId))}
          nowMs={nowMs}
          onSelect={selectFromGroup}
          onClose={() => setGroupShiftIds(null)}
        />
      )}
    </>
  );
}
