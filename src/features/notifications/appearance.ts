import type { IconName } from '@/components';
import type {
  Notification,
  NotificationSetting,
} from '@/services/api/generated';
import type { Tone } from '@/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const KIND_APPEARANCES: Record<Notification['kind'], Appearance> = {
  message: { icon: 'message-square', tone: 'primary' },
  shift_assigned: { icon: 'calendar', tone: 'primary' },
  shift_changed: { icon: 'calendar', tone: 'warning' },
  shift_cancelled: { icon: 'x-circle', tone: 'danger' },
  shift_unassigned: { icon: 'user-minus', tone: 'danger' },
  shift_confirmation_reminder: { icon: 'calendar', tone: 'warning' },
  event_changed: { icon: 'edit-2', tone: 'warning' },
  shift_opened: { icon: 'plus-circle', tone: 'violet' },
  clock_in_confirmed: { icon: 'check-circle', tone: 'success' },
  clock_in_rejected: { icon: 'x-circle', tone: 'danger' },
  clock_event_recorded: { icon: 'clock', tone: 'primary' },
  clock_out_reminder: { icon: 'log-out', tone: 'warning' },
  shift_auto_closed: { icon: 'clock', tone: 'warning' },
  no_show_marked: { icon: 'user-x', tone: 'danger' },
  timesheet_reminder: { icon: 'clock', tone: 'warning' },
  timesheet_approved: { icon: 'check-circle', tone: 'success' },
  timesheet_rejected: { icon: 'x-circle', tone: 'danger' },
  timesheet_adjusted: { icon: 'edit-2', tone: 'warning' },
  pay_adjusted: { icon: 'credit-card', tone: 'warning' },
  pay_paid: { icon: 'credit-card', tone: 'success' },
  training_assigned: { icon: 'book-open', tone: 'violet' },
  training_due: { icon: 'book-open', tone: 'warning' },
  certification_expiring: { icon: 'award', tone: 'warning' },
  certification_verified: { icon: 'award', tone: 'success' },
  certification_rejected: { icon: 'award', tone: 'danger' },
  clock_in_pending: { icon: 'map-pin', tone: 'warning' },
  staff_not_arrived: { icon: 'user-x', tone: 'danger' },
  shift_released: { icon: 'user-minus', tone: 'warning' },
  shift_claimed: { icon: 'user-check', tone: 'success' },
  event_assigned: { icon: 'calendar', tone: 'primary' },
  timesheet_submitted: { icon: 'check-square', tone: 'primary' },
  certification_submitted: { icon: 'award', tone: 'primary' },
  requirement_lapsed: { icon: 'alert-triangle', tone: 'warning' },
  incident_reported: { icon: 'alert-triangle', tone: 'danger' },
  incident_resolved: { icon: 'check-circle', tone: 'success' },
  deletion_requested: { icon: 'trash-2', tone: 'warning' },
  deletion_due: { icon: 'trash-2', tone: 'danger' },
};

/** A newer server may send a kind that this version of the app lacks. */
export function getKindAppearance(kind: string | undefined): Appearance {
  const appearances: Partial<Record<string, Appearance>> = KIND_APPEARANCES;
  return appearances[kind ?? ''] ?? { icon: 'bell', tone: 'primary' };
}

export const GROUP_APPEARANCES: Record<
  NotificationSetting['group'],
  Appearance
> = {
  messages: { icon: 'message-square', tone: 'primary' },
  shifts: { icon: 'calendar', tone: 'primary' },
  open_shifts: { icon: 'plus-circle', tone: 'violet' },
  attendance: { icon: 'map-pin', tone: 'success' },
  pay: { icon: 'credit-card', tone: 'warning' },
  training: { icon: 'book-open', tone: 'violet' },
  team: { icon: 'users', tone: 'success' },
  administration: { icon: 'shield', tone: 'neutral' },
};
