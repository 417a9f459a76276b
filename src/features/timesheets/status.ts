import { i18n } from '@/locales/i18n';
import type { Timesheet } from '@/services/api/generated';
import type { Tone } from '@/theme';

type DisplayStatus = Timesheet['status'] | 'paid' | 'noShow';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  draft: 'warning',
  submitted: 'primary',
  rejected: 'danger',
  approved: 'success',
  paid: 'violet',
  noShow: 'neutral',
};

export function getDisplayStatus(timesheet: Timesheet): DisplayStatus {
  if (timesheet.isNoShow) return 'noShow';
  return timesheet.paidAt ? 'paid' : timesheet.status;
}

export function getStatusBadge(timesheet: Timesheet): {
  label: string;
  tone: Tone;
} {
  const status = getDisplayStatus(timesheet);
  return {
    label: i18n.t(`timesheets:status.${status}`),
    tone: STATUS_TONES[status],
  };
}

/** Only such a timesheet can be edited by its owner. */
export function isAwaitingSubmission(timesheet: Timesheet): boolean {
  return ['draft', 'rejected'].includes(getDisplayStatus(timesheet));
}
