import type { BadgeProps } from '@/components';
import { i18n } from '@/locales/i18n';
import type { User } from '@/services/api/generated';

/** An active user who has signed in has no badge. */
export function getUserBadge(user: User): BadgeProps | undefined {
  if (user.deletedAt !== null) {
    return { label: i18n.t('administration:status.deleted'), tone: 'neutral' };
  }
  if (user.status !== 'active') {
    return {
      label: i18n.t(`administration:status.${user.status}`),
      tone: user.status === 'deactivated' ? 'neutral' : 'danger',
    };
  }
  if (user.onboardingState !== 'signed_in') {
    return {
      label: i18n.t(`administration:status.${user.onboardingState}`),
      tone: user.onboardingState === 'invited' ? 'primary' : 'warning',
    };
  }
  return undefined;
}
