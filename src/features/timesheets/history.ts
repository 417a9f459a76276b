import type { TimelineEntry } from '@/components';
import {
  formatDate,
  formatDuration,
  formatTime,
  getFirstName,
  toIsoDate,
} from '@/formatting';
import { i18n } from '@/locales/i18n';
import type {
  TimesheetDetail,
  TimesheetHistoryEntry,
} from '@/services/api/generated';

import {
  describeWorkedTime,
  formatSignedHours,
  quoteText,
} from './descriptions';
import { getDisplayStatus } from './status';

type Action = TimesheetHistoryEntry['action'];

const APPEARANCES: Record<Action, Pick<TimelineEntry, 'icon' | 'tone'>> = {
  clocked_in: { icon: 'log-in', tone: 'primary' },
  clocked_out: { icon: 'log-out', tone: 'primary' },
  auto_closed: { icon: 'alert-triangle', tone: 'warning' },
  clock_out_synced: { icon: 'upload-cloud', tone: 'primary' },
  clock_in_confirmed: { icon: 'map-pin', tone: 'success' },
  clock_in_rejected: { icon: 'map-pin', tone: 'danger' },
  added_by_manager: { icon: 'plus', tone: 'primary' },
  edited: { icon: 'edit-2', tone: 'primary' },
  corrected: { icon: 'edit-2', tone: 'warning' },
  submitted: { icon: 'check', tone: 'success' },
  rejected: { icon: 'x', tone: 'danger' },
  adjusted: { icon: 'edit-2', tone: 'warning' },
  approved: { icon: 'check', tone: 'success' },
  marked_no_show: { icon: 'user-x', tone: 'danger' },
  no_show_cleared: { icon: 'rotate-ccw', tone: 'neutral' },
  pay_adjusted: { icon: 'sliders', tone: 'warning' },
  paid: { icon: 'credit-card', tone: 'violet' },
};

const ACTIONS_THAT_SET_TIMES: Action[] = [
  'clock_out_synced',
  'added_by_manager',
  'corrected',
  'adjusted',
];

function getEditKind(breakMin: number, previousBreakMin: number | undefined) {
  if (breakMin === previousBreakMin) return 'notes';
  if (breakMin === 0) return 'breakRemoved';
  return previousBreakMin === 0 ? 'breakAdded' : 'breakChanged';
}

function describeAction(
  entry: TimesheetHistoryEntry,
  previousEntry: TimesheetHistoryEntry | undefined,
  { ownerId, viewerId }: { ownerId: string; viewerId: string },
): string {
  const { action, actorId, actorName, breakMin } = entry;
  const isViewer = actorId === viewerId;
  const firstName = actorName
    ? getFirstName(actorName)
    : i18n.t('timesheets:history.unknownActor');

  if (action === 'edited') {
    const kind = getEditKind(breakMin, previousEntry?.breakMin);
    return i18n.t(`timesheets:history.edits.${kind}`, {
      name: isViewer ? i18n.t('timesheets:history.viewerAsSubject') : firstName,
      duration: formatDuration(breakMin),
    });
  }
  const name = isViewer
    ? i18n.t('timesheets:history.viewerAsObject')
    : firstName;
  if (action === 'submitted' && actorId !== ownerId) {
    return i18n.t('timesheets:history.submittedByReviewer', { name });
  }
  return i18n.t(`timesheets:history.actions.${action}`, {
    name,
    hours: formatSignedHours(entry.adjustmentHours ?? 0),
  });
}

function buildNextSteps(timesheet: TimesheetDetail): TimelineEntry[] {
  const status = getDisplayStatus(timesheet);
  // Without amountCents the viewer is a client's user, from whom payment is hidden.
  const isPaymentHidden =
    status === 'approved' && timesheet.amountCents === null;
  if (status === 'paid' || status === 'noShow' || isPaymentHidden) return [];
  const step = timesheet.payPeriodId ? 'inPayRun' : status;
  const title = i18n.t(`timesheets:history.next.${step}`);
  return [{ id: 'next', icon: 'clock', tone: 'neutral', title }];
}

/** Returns what has happened to the timesheet, followed by the step that it is waiting for. */
export function buildHistoryEntries(
  timesheet: TimesheetDetail,
  viewerId: string,
): TimelineEntry[] {
  const { history, timeZone, userId: ownerId } = timesheet;
  const entries = history.map((entry, index) => ({
    id: String(entry.sequence),
    ...APPEARANCES[entry.action],
    title: describeAction(entry, history[index - 1], { ownerId, viewerId }),
    detail: [
      ACTIONS_THAT_SET_TIMES.includes(entry.action) &&
        describeWorkedTime(entry, timeZone),
      entry.reason && quoteText(entry.reason),
    ]
      .filter(Boolean)
      .join('\n'),
    time: i18n.t('format.dateTime', {
      date: formatDate(toIsoDate(entry.at, timeZone), 'short'),
      time: formatTime(entry.at, timeZone),
    }),
  }));
  return [...entries, ...buildNextSteps(timesheet)];
}
