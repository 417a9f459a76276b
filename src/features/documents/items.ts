import type { IconName } from '@/components';
import { formatDate, joinDetails } from '@/formatting';
import { i18n } from '@/locales/i18n';
import { openScreen } from '@/navigation/navigationRef';
import type { Certification, Document } from '@/services/api/generated';
import type { Tone } from '@/theme';

export type Item = Certification | Document;

/** The states of an item. When several apply, the earliest one here is shown. */
const STATE_TONES = {
  rejected: 'danger',
  expired: 'danger',
  expiring: 'warning',
  pending: 'primary',
  verified: 'success',
  valid: 'success',
} as const satisfies Record<string, Tone>;

type ItemState = keyof typeof STATE_TONES;

const STATES_BY_URGENCY = Object.keys(STATE_TONES) as ItemState[];
const PROBLEM_STATES: ItemState[] = ['rejected', 'expired', 'expiring'];

export function isCertification(item: Item): item is Certification {
  return 'reviewStatus' in item;
}

export function getItemTitle(item: Item): string {
  return isCertification(item) ? item.name : item.type;
}

export function getItemIcon(item: Item): IconName {
  return isCertification(item) ? 'award' : 'file-text';
}

export function openItem(item: Item): void {
  if (isCertification(item)) {
    openScreen('Certification', { certificationId: item.id });
  } else {
    openScreen('Document', { documentId: item.id });
  }
}

/** Undefined for a document that does not expire. */
export function getItemState(item: Item): ItemState | undefined {
  const reviewStatus = isCertification(item) ? item.reviewStatus : null;
  return STATES_BY_URGENCY.find(
    (state) => state === item.status || state === reviewStatus,
  );
}

export function getStateBadge(state: ItemState) {
  return {
    label: i18n.t(`documents:state.${state}`),
    tone: STATE_TONES[state],
  };
}

export function getItemBadge(item: Item) {
  const state = getItemState(item);
  return state && getStateBadge(state);
}

export function describeExpiry({ expiresAt, status, daysLeft }: Item): string {
  if (expiresAt === null || daysLeft === null) {
    return i18n.t('documents:expiry.none');
  }
  const date = formatDate(expiresAt, 'year');
  if (status === 'expired') return i18n.t('documents:expiry.past', { date });
  if (status === 'valid') return i18n.t('documents:expiry.date', { date });
  if (daysLeft === 0) return i18n.t('documents:expiry.today');
  return i18n.t('documents:expiry.soon', { count: daysLeft });
}

/** The expiry, and the pending review when the badge shows something more urgent. */
export function describeItem(item: Item): string {
  const hasHiddenReview =
    isCertification(item) &&
    item.reviewStatus === 'pending' &&
    getItemState(item) !== 'pending';
  return joinDetails(
    describeExpiry(item),
    hasHiddenReview && i18n.t('documents:state.pending'),
  );
}

/** A rejected item is also superseded by a new upload with the same expiry, such as a sharper photo of it. */
function isRenewalOf(candidate: Item, item: Item): boolean {
  const isSameTitle =
    getItemTitle(candidate).toLowerCase() === getItemTitle(item).toLowerCase();
  if (!isSameTitle || getItemState(candidate) === 'rejected') return false;
  return candidate.expiresAt === item.expiresAt
    ? getItemState(item) === 'rejected'
    : (candidate.expiresAt ?? '') > (item.expiresAt ?? '');
}

/** The items that their owner must act on, most urgent first. One that has been renewed is left out. */
export function listProblemItems(items: readonly Item[]): Item[] {
  return PROBLEM_STATES.flatMap((state) =>
    items.filter((item) => getItemState(item) === state),
  ).filter((item) => !items.some((other) => isRenewalOf(other, item)));
}

export function sortProblemsFirst(items: readonly Item[]): Item[] {
  return [...new Set([...listProblemItems(items), ...items])];
}
