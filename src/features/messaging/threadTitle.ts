import { i18n } from '@/locales/i18n';
import type { Thread } from '@/services/api/generated';

export function getThreadTitle({ type, title }: Thread): string {
  return type === 'event'
    ? i18n.t('messaging:teamTitle', { event: title })
    : title;
}
