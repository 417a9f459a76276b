import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useCurrentUser } from '@/hooks/useSession';
import type { TimesheetDetail } from '@/services/api/generated';

import { describeWorkedTime } from '../descriptions';

/** A live update replaces the version that a review sends, so the server cannot report this change. */
export function ChangedBanner({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation('timesheets');
  const [openedTimesheet] = useState(timesheet);
  const user = useCurrentUser();
  const { timeZone, history } = timesheet;
  const previous = describeWorkedTime(openedTimesheet, timeZone);
  const current = describeWorkedTime(timesheet, timeZone);
  if (previous === current || history.at(-1)?.actorId === user.id) return null;
  return (
    <Banner
      tone="warning"
      title={t('changed.title')}
      message={t('changed.times', { previous, current })}
    />
  );
}
