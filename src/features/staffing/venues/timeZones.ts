import type { SelectOption } from '@/components';
import { moment } from '@/formatting/zonedMoment';

const REGION_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** "New York" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Lists firstZone, then every zone that is named after a city. */
export function buildTimeZoneOptions(firstZone: string): SelectOption[] {
  const cityZones = moment.tz
    .names()
    .filter((name) => REGION_ZONE_PATTERN.test(name));
  return [...new Set([firstZone, ...cityZones])].map((value) => ({
    value,
    label: formatTimeZone(value),
    description: value,
  }));
}
