import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  List,
  SearchField,
  useNoMatchesState,
  type EmptyStateProps,
} from '@/components';
import { getEventPhase } from '@/features/staffing/eventRules';
import { toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useSearchText } from '@/hooks/useSearchText';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { ClockEvent, Event } from '@/services/api/generated';

import { useLeavingRows } from '../hooks/useLeavingRows';
import type { RosterResult } from '../hooks/useRoster';
import { useRosterSections } from '../hooks/useRosterSections';
import {
  buildRosterEntries,
  filterEntries,
  type RosterEntry,
} from '../rosterEntries';
import { isBooked, type RosterState } from '../rosterRules';
import { LeavingRow } from './LeavingRow';
import { PendingClockEventCard } from './PendingClockEventCard';
import { PersonActions } from './PersonActions';
import { buildRowContent, RosterRow } from './RosterRow';
import { RosterSkeleton } from './RosterSkeleton';
import { getActiveFilter, StateFilters } from './StateFilters';

export function RosterList({
  event,
  query,
  roster: latestRoster,
}: RosterResult & { event: Event }) {
  const { t } = useTranslation('roster');
  const eventId = event.id;
  const nowMs = useNow();
  const clock = { nowMs, timeZone: event.venue.timeZone };
  const phase = getEventPhase(event, nowMs);
  const canFill = useHasPermission('shifts.manage') && phase !== 'past';
  const noMatchesState = useNoMatchesState();
  const { q, fieldProps } = useSearchText();
  const [chosenState, setChosenState] = useState<RosterState>();
  const [openShiftId, setOpenShiftId] = useState<string>();
  const { shownData: roster, isLeaving } = useLeavingRows(
    latestRoster,
    (data) => data?.pendingClockEvents ?? [],
  );
  const getSection = useRosterSections(eventId, roster, nowMs);
  const entries = roster ? buildRosterEntries(roster) : [];
  const state = getActiveFilter(chosenState, phase);

  const openSender = useCallback(
    ({ shiftId }: ClockEvent) => setOpenShiftId(shiftId),
    [setOpenShiftId],
  );
  const fillSlot = useCallback(
    (shiftId: string) =>
      openScreen('PersonPicker', { eventId, mode: 'fill', shiftId }),
    [eventId],
  );

  function renderEntry(entry: RosterEntry) {
    if (entry.kind === 'shift') {
      const onPressSlot = canFill ? fillSlot : undefined;
      return (
        <RosterRow
          {...buildRowContent(entry.item, clock)}
          onPress={isBooked(entry.item) ? setOpenShiftId : onPressSlot}
        />
      );
    }
    // The sender of a conflicting event may no longer be on the roster.
    const { clockEvent } = entry;
    return (
      <LeavingRow key={entry.id} isLeaving={isLeaving(entry.id)}>
        <PendingClockEventCard
          clockEvent={clockEvent}
          today={toIsoDate(nowMs, clock.timeZone)}
          onPressPerson={clockEvent.conflict ? undefined : openSender}
        />
      </LeavingRow>
    );
  }

  function getEmptyState(): EmptyStateProps {
    if (entries.length > 0 && q) return noMatchesState;
    if (entries.length > 0) {
      const onPress = () => setChosenState(undefined);
      const action = { label: t('list.showEveryone'), onPress };
      return { icon: 'users', title: t('list.filterEmptyTitle'), action };
    }
    const reason = phase === 'cancelled' ? 'cancelled' : 'empty';
    return {
      icon: phase === 'cancelled' ? 'x-circle' : 'users',
      title: t(`list.${reason}Title`),
      message: t(`list.${reason}Message`),
      action: {
        label: t('list.openDetails'),
        onPress: () => openScreen('Event', { eventId, tab: 'details' }),
      },
    };
  }

  const header = entries.length > 0 && (
    <>
      <StateFilters
        entries={entries}
        phase={phase}
        value={state}
        onChange={setChosenState}
      />
      <SearchField placeholder={t('list.search')} {...fieldProps} />
    </>
  );

  return (
    <>
      <List
        skeleton={<RosterSkeleton />}
        query={query}
        items={roster && filterEntries(entries, { state, q })}
        getKey={({ id }) => id}
        getSection={getSection}
        variant={({ kind }) => (kind === 'pending' ? 'cards' : 'grouped')}
        renderItem={renderEntry}
        header={header}
        empty={getEmptyState()}
      />
      <PersonActions
        eventId={eventId}
        person={roster?.items
          .filter(isBooked)
          .find(({ shiftId }) => shiftId === openShiftId)}
        clock={clock}
        onClose={() => setOpenShiftId(undefined)}
      />
    </>
  );
}
