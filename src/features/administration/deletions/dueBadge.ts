import type { BadgeProps } from '@/components';
import { countDaysBetween, toIsoDate } from '@/formatting';
import { i18n } from '@/locales/i18n';

const URGENT_DAY_COUNT = 7;

export function getDueBadge(dueAt: string, nowMs: number): BadgeProps {
  if (Date.parse(dueAt) <= nowMs) {
    return {
      label: i18n.t('administration:deletions.overdue'),
      tone: 'danger',
    };
  }
  const count = countDaysBetween(toIsoDate(nowMs), toIsoDate(dueAt));
  return {
    label: i18n.t('administration:deletions.daysLeft', { count }),
    tone: count <= URGENT_DAY_COUNT ? 'warning' : 'neutral',
  };
}
