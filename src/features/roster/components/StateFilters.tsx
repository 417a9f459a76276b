import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '@/components';
import type { EventPhase } from '@/features/staffing/eventRules';

import { countEntries, type RosterEntry } from '../rosterEntries';
import type { RosterState } from '../rosterRules';
import { STATE_TONES } from '../rosterText';

const STATES_BY_PHASE: Record<EventPhase, readonly RosterState[]> = {
  upcoming: ['unfilled', 'expected', 'travelling', 'clocked_in'],
  live: ['not_arrived', 'to_confirm', 'travelling', 'clocked_in'],
  past: ['not_arrived', 'no_show', 'clocked_in', 'finished'],
  cancelled: ['to_confirm', 'finished'],
};

/** A filter ends when the event moves to a phase without its tile. */
export function getActiveFilter(
  state: RosterState | undefined,
  phase: EventPhase,
): RosterState | undefined {
  return STATES_BY_PHASE[phase].find((candidate) => candidate === state);
}

interface StateFiltersProps {
  entries: readonly RosterEntry[];
  phase: EventPhase;
  value: RosterState | undefined;
  onChange: (state: RosterState | undefined) => void;
}

export function StateFilters({
  entries,
  phase,
  value,
  onChange,
}: StateFiltersProps) {
  const { t } = useTranslation('roster');
  return (
    <Row gap="sm">
      {STATES_BY_PHASE[phase].map((state) => {
        const count = countEntries(entries, state);
        return (
          <StatTile
            key={state}
            value={count}
            label={t(`states.${state}`)}
            tone={count > 0 ? STATE_TONES[state] : 'neutral'}
            isSelected={state === value}
            onPress={() => onChange(state === value ? undefined : state)}
          />
        );
      })}
    </Row>
  );
}
