import type { IconName } from '@/components';
import type { BookedShift, PayRunPreview } from '@/services/api/generated';
import type { Tone } from '@/theme';

export type BookedShiftState = BookedShift['state'];

interface StateAppearance {
  icon: IconName;
  tone: Tone;
}

export const STATE_APPEARANCES: Record<BookedShiftState, StateAppearance> = {
  to_be_paid: { icon: 'check-circle', tone: 'success' },
  awaiting_approval: { icon: 'clock', tone: 'warning' },
  not_submitted: { icon: 'edit-3', tone: 'violet' },
  no_record: { icon: 'help-circle', tone: 'danger' },
  no_show: { icon: 'user-x', tone: 'neutral' },
  cancelled: { icon: 'slash', tone: 'neutral' },
  in_pay_run: { icon: 'archive', tone: 'primary' },
};

/** The states of a shift that may be owed pay, but that a run leaves out. */
const UNRESOLVED_STATES: readonly BookedShiftState[] = [
  'awaiting_approval',
  'not_submitted',
  'no_record',
];

export function countUnresolvedShifts({ states }: PayRunPreview): number {
  return states
    .filter(({ state }) => UNRESOLVED_STATES.includes(state))
    .reduce((total, { count }) => total + count, 0);
}
