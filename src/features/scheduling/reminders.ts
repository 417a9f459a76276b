import type {
  Dependencies,
  LocalNotification,
  LocalNotifications,
} from '@/device';
import { formatTimeRange, joinDetails, MINUTE_MS } from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { Shift } from '@/services/api/generated';

export const SHIFT_REMINDER_KIND = 'shift_reminder';

/** iOS keeps only 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 40;

const REMINDER_LEADS = [
  { name: 'dayBefore', leadMs: 24 * 60 * MINUTE_MS },
  { name: 'hourBefore', leadMs: 60 * MINUTE_MS },
] as const;

const SHIFT_REMOVAL_KINDS = ['shift_cancelled', 'shift_unassigned'];

function buildReminderId(shiftId: string, leadName: string): string {
  return `${SHIFT_REMINDER_KIND}:${shiftId}:${leadName}`;
}

/** shifts are sorted by start, so the limit drops the latest reminders. */
export function buildReminders(
  shifts: readonly Shift[],
  nowMs: number,
): LocalNotification[] {
  return shifts
    .filter((shift) => shift.status === 'assigned')
    .flatMap((shift) =>
      REMINDER_LEADS.map(({ name, leadMs }) => ({
        id: buildReminderId(shift.id, name),
        title: i18n.t(`scheduling:reminders.${name}`, {
          event: shift.event.name,
        }),
        body: joinDetails(
          formatTimeRange(shift.start, shift.end, shift.venue.timeZone),
          shift.venue.name,
        ),
        data: { kind: SHIFT_REMINDER_KIND, shiftId: shift.id },
        triggerAtMs: Date.parse(shift.start) - leadMs,
      })),
    )
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs)
    .slice(0, MAX_REMINDER_COUNT);
}

/**
 * Makes reminders the only shift reminders that are scheduled. Other notifications are untouched.
 * Returns false if the permission to schedule them is missing.
 */
export async function replaceReminders(
  notifications: LocalNotifications,
  reminders: readonly LocalNotification[],
): Promise<boolean> {
  const scheduledIds = await notifications.getScheduledIds();
  const staleIds = scheduledIds.filter(
    (id) =>
      id.startsWith(SHIFT_REMINDER_KIND) &&
      !reminders.some((reminder) => reminder.id === id),
  );
  await Promise.all(staleIds.map((id) => notifications.cancel(id)));

  if ((await notifications.getPermission()) !== 'granted') return false;
  await Promise.all(
    reminders.map((reminder) => notifications.schedule(reminder)),
  );
  return true;
}

/** Call at the top level of an entry point. Cancels a shift's reminders when a push says that the user is off it. */
export function defineReminderTask({
  pushGateway,
  localNotifications,
}: Dependencies): void {
  pushGateway.defineTask(async (data) => {
    const shiftId = data.shiftId ?? data.formerShiftId;
    if (!shiftId || !SHIFT_REMOVAL_KINDS.includes(data.kind ?? '')) return;
    await Promise.all(
      REMINDER_LEADS.map(({ name }) =>
        localNotifications.cancel(buildReminderId(shiftId, name)),
      ),
    );
  });
}
