import type { ListSection } from '@/components';
import { i18n } from '@/locales/i18n';
import { openScreen } from '@/navigation/navigationRef';
import type { ClockEvent } from '@/services/api/generated';

/** Confirming a conflicting event records no time, so each one needs its own decision. */
export function listBatchReviewable(clockEvents: readonly ClockEvent[]) {
  return clockEvents.filter(({ conflict }) => conflict === null);
}

/** The heading above the cards of pending clock events. */
export function buildReviewSection(
  clockEvents: readonly ClockEvent[],
  eventId: string | undefined,
): ListSection {
  const action = {
    label: i18n.t('roster:review.together'),
    onPress: () => openScreen('ReviewClockEvents', { eventId }),
  };
  return {
    title: i18n.t('roster:review.heading'),
    action: listBatchReviewable(clockEvents).length > 1 ? action : undefined,
  };
}
