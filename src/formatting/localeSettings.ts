import { getCalendars, getLocales } from 'expo-localization';

export interface LocaleSettings {
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
  isMonthFirst: boolean;
  /** 0 is Sunday, as in Date.getDay. */
  firstWeekday: number;
  usesImperialUnits: boolean;
}

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];
const MONDAY = 1;

function readLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? true,
    isMonthFirst: MONTH_FIRST_REGIONS.includes(locale.regionCode ?? ''),
    // expo-localization numbers weekdays from 1 for Sunday.
    firstWeekday: calendar.firstWeekday ? calendar.firstWeekday - 1 : MONDAY,
    usesImperialUnits: locale.measurementSystem === 'us',
  };
}

let cachedSettings: LocaleSettings | null = null;

/**
 * Reading is two native calls, and a list formats hundreds of values. The result is
 * kept only until the current task ends, since the settings can change while the app runs.
 */
export function getLocaleSettings(): LocaleSettings {
  if (cachedSettings === null) {
    cachedSettings = readLocaleSettings();
    void Promise.resolve().then(() => {
      cachedSettings = null;
    });
  }
  return cachedSettings;
}
