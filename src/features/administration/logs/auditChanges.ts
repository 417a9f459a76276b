import {
  formatDateTime,
  formatDuration,
  formatHours,
  formatRate,
  formatTime,
  toIsoDate,
} from '@/formatting';
import { en } from '@/locales/en';
import { i18n } from '@/locales/i18n';
import type { AuditChange, Me } from '@/services/api/generated';

import { getPermissionTitle, isPermission } from '../roles/permissionGroups';

const { fields: FIELD_TEXTS, values: VALUE_TEXTS } = en.administration.audit;

type AgencyFormats = Pick<Me, 'currency' | 'timeZone'>;

function isKeyOf<Texts extends object>(
  texts: Texts,
  key: string,
): key is keyof Texts & string {
  return key in texts;
}

/** The server stores every value as text. */
function formatValue(
  field: string,
  value: string,
  { currency, timeZone }: AgencyFormats,
): string {
  switch (field) {
    case 'rateCents':
    case 'defaultRateCents':
      return formatRate(Number(value), currency);
    case 'clockIn':
    case 'clockOut':
      return formatDateTime(value, timeZone);
    case 'breakMin':
      return formatDuration(Number(value));
    case 'hours':
      return formatHours(Number(value));
    case 'status':
    case 'isFaceExempt':
      return isKeyOf(VALUE_TEXTS, value)
        ? i18n.t(`administration:audit.values.${value}`)
        : value;
    default:
      return value;
  }
}

/** A clock time that moved within its day does not repeat the date. */
function formatNewValue(
  { field, old, new: value }: AuditChange,
  formats: AgencyFormats,
): string {
  if (value === null) return i18n.t('administration:audit.removed');
  const { timeZone } = formats;
  const isClockTime = field === 'clockIn' || field === 'clockOut';
  return isClockTime &&
    old !== null &&
    toIsoDate(old, timeZone) === toIsoDate(value, timeZone)
    ? formatTime(value, timeZone)
    : formatValue(field, value, formats);
}

/** The titles of the permissions that are in `list` and not in `otherList`. Both are comma-separated. */
function describeDifference(
  list: string | null,
  otherList: string | null,
): string {
  const otherPermissions = otherList?.split(', ') ?? [];
  return (list?.split(', ') ?? [])
    .filter(isPermission)
    .filter((permission) => !otherPermissions.includes(permission))
    .map(getPermissionTitle)
    .join(', ');
}

/** Returns lines such as "Role: Staff → Manager". */
export function describeChange(
  change: AuditChange,
  formats: AgencyFormats,
): string[] {
  const { field } = change;
  if (field === 'permissions') {
    const granted = describeDifference(change.new, change.old);
    const revoked = describeDifference(change.old, change.new);
    return [
      granted && i18n.t('administration:audit.granted', { granted }),
      revoked && i18n.t('administration:audit.revoked', { revoked }),
    ].filter(Boolean);
  }

  const label = isKeyOf(FIELD_TEXTS, field)
    ? i18n.t(`administration:audit.fields.${field}`)
    : field;
  const newValue = formatNewValue(change, formats);
  if (change.old === null) {
    return [i18n.t('administration:audit.valueSet', { label, newValue })];
  }
  const oldValue = formatValue(field, change.old, formats);
  return [
    i18n.t('administration:audit.valueChanged', { label, oldValue, newValue }),
  ];
}
