import { formatDuration } from '@/formatting';
import { i18n } from '@/locales/i18n';

/** "7 h 30 min that week". */
export function formatWeekHours(weekHours: number): string {
  return weekHours === 0
    ? i18n.t('staffing:picker.noHours')
    : i18n.t('staffing:picker.weekHours', {
        duration: formatDuration(Math.round(weekHours * 60)),
      });
}
