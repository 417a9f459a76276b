import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Avatar, ListRow, type SheetAction } from '@/components';
import { NoShowSheet } from '@/features/timesheets/components/NoShowSheet';
import { describeSchedule } from '@/features/timesheets/descriptions';
import { useSubmitForOwner } from '@/features/timesheets/hooks/useSubmitForOwner';
import {
  formatDate,
  formatHours,
  getFirstName,
  joinDetails,
} from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { MissingTimesheet } from '@/services/api/generated';
import type { Tone } from '@/theme';

import { describeClockedTimes, isUnappliedWork } from '../unappliedWork';
import { DismissalSheet } from './DismissalSheet';

const STATE_TONES: Record<MissingTimesheet['state'], Tone> = {
  no_record: 'danger',
  clocked_in: 'primary',
  draft: 'warning',
  rejected: 'neutral',
  shift_cancelled: 'danger',
  shift_reassigned: 'danger',
};

/** The actions that lead to a submitted timesheet. */
function useResolvingActions(shift: MissingTimesheet): (SheetAction | false)[] {
  const { t } = useTranslation(['approvals', 'timesheets']);
  const canOpenRoster = useCanOpenScreen('Event');
  const submit = useSubmitForOwner();
  const { timesheetId, version, hours, eventId } = shift;

  if (shift.state === 'clocked_in') {
    return [
      canOpenRoster && {
        label: t('missing.openRoster'),
        description: t('missing.openRosterHint'),
        icon: 'users',
        onPress: () => openScreen('Event', { eventId, tab: 'roster' }),
      },
    ];
  }
  if (timesheetId === null || version === null || hours === null) {
    return [
      {
        label: t('timesheets:add.title'),
        description: t(
          isUnappliedWork(shift) ? 'unapplied.addHint' : 'missing.addHint',
        ),
        icon: 'plus',
        requiresConnection: true,
        onPress: () => openScreen('AddTimesheet', { shift }),
      },
    ];
  }
  return [
    {
      label: t('timesheets:review.submitFor', {
        name: getFirstName(shift.userName),
      }),
      description: t('missing.submitHint', { hours: formatHours(hours) }),
      icon: 'send',
      requiresConnection: true,
      onPress: () => submit.run(timesheetId, version),
    },
    {
      label: t('missing.openTimesheet'),
      description: t('missing.openTimesheetHint'),
      icon: 'clock',
      onPress: () => openScreen('Timesheet', { timesheetId }),
    },
  ];
}

/** A shift that may be owed pay and has no submitted timesheet. */
export function MissingTimesheetRow({ shift }: { shift: MissingTimesheet }) {
  const { t } = useTranslation(['approvals', 'timesheets']);
  const [openSheet, setOpenSheet] = useState<
    'actions' | 'noShow' | 'dismissal' | null
  >(null);
  const resolvingActions = useResolvingActions(shift);
  const { userName, state } = shift;
  // A no-show is marked on the shift, so it would apply to the current assignee.
  const canMarkNoShow =
    useHasPermission('attendance.confirm') &&
    shift.isAssignee &&
    !isUnappliedWork(shift) &&
    state !== 'clocked_in';
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={
          describeClockedTimes(shift) ??
          joinDetails(shift.role, describeSchedule(shift))
        }
        badge={{
          label: t(`missing.states.${state}`),
          tone: STATE_TONES[state],
        }}
        hasChevron={false}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={userName}
        message={joinDetails(
          shift.eventName,
          formatDate(shift.workDate),
          t(`missing.states.${state}`),
        )}
        actions={[
          ...resolvingActions,
          canMarkNoShow && {
            label: t('timesheets:noShow.mark'),
            icon: 'user-x',
            isDestructive: true,
            requiresConnection: true,
            onPress: () => setOpenSheet('noShow'),
          },
          isUnappliedWork(shift) && {
            label: t('unapplied.dismiss'),
            icon: 'x-circle',
            isDestructive: true,
            requiresConnection: true,
            onPress: () => setOpenSheet('dismissal'),
          },
        ]}
      />
      {openSheet === 'noShow' && (
        <NoShowSheet shift={shift} onClose={closeSheet} />
      )}
      {openSheet === 'dismissal' && (
        <DismissalSheet shift={shift} onClose={closeSheet} />
      )}
    </>
  );
}
