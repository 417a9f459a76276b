import { useTranslation } from 'react-i18next';

import { IconText } from '@/components';
import { getLocaleSettings } from '@/formatting';

import { formatTimeZone } from '../venues/timeZones';

/** Names the zone of the time fields above it, unless that is the phone's. */
export function VenueTimeNote({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation('staffing');
  if (timeZone === getLocaleSettings().timeZone) return null;
  return (
    <IconText icon="globe" variant="detail" color="secondary">
      {t('eventForm.venueTime', { zone: formatTimeZone(timeZone) })}
    </IconText>
  );
}
