import { useTranslation } from 'react-i18next';

import type { ListSection } from '@/components';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';

import { buildReviewSection } from '../reviewSection';
import type { LocalRoster, RosterEntry } from '../rosterEntries';
import {
  canRecord,
  type ClockEventType,
  type RosterState,
} from '../rosterRules';

/** What "Select" beside a state's heading records. */
const RECORD_TYPES: Partial<Record<RosterState, ClockEventType>> = {
  not_arrived: 'in',
  clocked_in: 'out',
};

/** Returns a function that gives an entry's heading. */
export function useRosterSections(
  eventId: string,
  roster: LocalRoster | undefined,
  nowMs: number,
): (entry: RosterEntry) => ListSection {
  const { t } = useTranslation('roster');
  const canConfirm = useHasPermission('attendance.confirm');
  const { items = [], pendingClockEvents = [] } = roster ?? {};

  function buildStateSection(state: RosterState): ListSection {
    const title = t(`states.${state}`);
    const type = RECORD_TYPES[state];
    const stateItems = items.filter((item) => item.state === state);
    const isSelectable =
      canConfirm &&
      type !== undefined &&
      stateItems.some((item) => canRecord(item, type, nowMs));
    if (!isSelectable) return { title };
    const onPress = () => openScreen('RecordClockEvents', { eventId, type });
    return { title, action: { label: t('selection.start'), onPress } };
  }

  const reviewSection = buildReviewSection(pendingClockEvents, eventId);
  const states = new Set(items.map(({ state }) => state));
  const sectionsByState = new Map(
    [...states].map((state) => [state, buildStateSection(state)]),
  );
  return (entry) =>
    (entry.kind === 'shift' && sectionsByState.get(entry.state)) ||
    reviewSection;
}
