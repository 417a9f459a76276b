import { i18n } from '@/locales/i18n';

import { getLocaleSettings } from './localeSettings';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const BYTES_PER_KILOBYTE = 1024;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Hermes builds each format in native code, which is too slow to repeat for every row of a list. */
function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const { languageTag } = getLocaleSettings();
  const key = JSON.stringify([languageTag, options]);
  const format =
    numberFormats.get(key) ?? new Intl.NumberFormat(languageTag, options);
  numberFormats.set(key, format);
  return format;
}

export function formatNumber(value: number, fractionDigits = 0): string {
  return getNumberFormat({
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(value);
}

/** currency is an ISO 4217 code. */
export function formatMoney(cents: number, currency: string): string {
  return getNumberFormat({ style: 'currency', currency }).format(cents / 100);
}

/** Derived from a formatted amount, because Hermes on iOS has no formatToParts. */
export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\d\s.,]/g, '');
}

/** "£15.50/h". */
export function formatRate(rateCents: number, currency: string): string {
  return i18n.t('format.hourlyRate', {
    amount: formatMoney(rateCents, currency),
  });
}

/** Converts "15.5" or "15,50" to 1550. Returns null unless text is an amount with at most two decimals. */
export function parseCents(text: string): number | null {
  const match = /^(\d{1,9})(?:[.,](\d{0,2}))?$/.exec(text.trim());
  if (!match) return null;
  const [, units, decimals = ''] = match;
  return Number(units) * 100 + Number(decimals.padEnd(2, '0'));
}

/** Payable hours: "7.50 h". */
export function formatHours(hours: number): string {
  return i18n.t('format.hours', { value: formatNumber(hours, 2) });
}

/** "30 min", "8 h" or "3 h 24 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = Math.floor(durationMin % 60);
  if (hours === 0) return i18n.t('format.minutes', { value: minutes });
  if (minutes === 0) return i18n.t('format.hours', { value: hours });
  return i18n.t('format.hoursMinutes', { hours, minutes });
}

/** "40 m" or "2.0 km"; feet and miles where the phone uses US units. */
export function formatDistance(distanceM: number): string {
  if (getLocaleSettings().usesImperialUnits) {
    const feet = Math.round(distanceM / METRES_PER_FOOT);
    return feet < 1000
      ? i18n.t('format.feet', { value: feet })
      : i18n.t('format.miles', {
          value: formatNumber(distanceM / METRES_PER_MILE, 1),
        });
  }
  const metres = Math.round(distanceM);
  return metres < 1000
    ? i18n.t('format.metres', { value: metres })
    : i18n.t('format.kilometres', { value: formatNumber(distanceM / 1000, 1) });
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? i18n.t('format.kilobytes', { value: kilobytes })
    : i18n.t('format.megabytes', {
        value: formatNumber(kilobytes / BYTES_PER_KILOBYTE, 1),
      });
}
