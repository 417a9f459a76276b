import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components';
import { getFirstName } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';
import type { Timesheet } from '@/services/api/generated';

import { useSubmitForOwner } from '../hooks/useSubmitForOwner';

/** A reviewer's actions on someone's draft or rejected timesheet. */
export function UnsubmittedActions({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  const submit = useSubmitForOwner();
  const { id: timesheetId, version, userName } = timesheet;
  return (
    <ButtonRow>
      <Button
        label={t('review.adjust')}
        variant="secondary"
        size="small"
        requiresConnection
        onPress={() => openScreen('AdjustTimesheet', { timesheetId })}
      />
      <Button
        label={t('review.submitFor', { name: getFirstName(userName) })}
        size="small"
        requiresConnection
        isLoading={submit.isPending}
        onPress={() => submit.run(timesheetId, version)}
      />
    </ButtonRow>
  );
}
