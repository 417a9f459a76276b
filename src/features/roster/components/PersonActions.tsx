import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, type SheetAction } from '@/components';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';

import { useNoShow } from '../hooks/useNoShow';
import {
  canMarkNoShow,
  canRecord,
  canReplace,
  type BookedItem,
  type ClockEventType,
} from '../rosterRules';
import type { RosterClock } from '../rosterText';
import { PersonSheet } from './PersonSheet';
import { RecordSheet } from './RecordSheet';

const RECORD_ICONS = { in: 'log-in', out: 'log-out' } as const;

interface FollowUp {
  kind: ClockEventType | 'noShow';
  person: BookedItem;
}

interface PersonActionsProps {
  eventId: string;
  /** The person whose sheet is open. */
  person: BookedItem | undefined;
  clock: RosterClock;
  onClose: () => void;
}

/** A person's sheet, and the sheets that its actions lead to. */
export function PersonActions({
  eventId,
  person,
  clock,
  onClose,
}: PersonActionsProps) {
  const { t } = useTranslation('roster');
  const canConfirm = useHasPermission('attendance.confirm');
  const canManageShifts = useHasPermission('shifts.manage');
  const [followUp, setFollowUp] = useState<FollowUp>();
  const closeFollowUp = () => setFollowUp(undefined);
  const noShow = useNoShow(closeFollowUp);

  const buildRecordAction = (item: BookedItem, type: ClockEventType) =>
    canConfirm &&
    canRecord(item, type, clock.nowMs) && {
      label: t(`record.${type}.action`),
      icon: RECORD_ICONS[type],
      onPress: () => setFollowUp({ kind: type, person: item }),
    };

  const buildActions = (item: BookedItem): (SheetAction | false)[] => [
    buildRecordAction(item, 'in'),
    buildRecordAction(item, 'out'),
    canConfirm &&
      item.state === 'no_show' && {
        label: t('noShow.undo'),
        icon: 'rotate-ccw',
        requiresConnection: true,
        onPress: () => noShow.clear.run(item),
      },
    canManageShifts &&
      canReplace(item, clock.nowMs) && {
        label: t('person.replace'),
        icon: 'repeat',
        tone: 'violet',
        requiresConnection: true,
        onPress: () =>
          openScreen('PersonPicker', {
            eventId,
            mode: 'replace',
            shiftId: item.shiftId,
          }),
      },
    canConfirm &&
      canMarkNoShow(item, clock.nowMs) && {
        label: t('noShow.mark'),
        icon: 'user-x',
        isDestructive: true,
        requiresConnection: true,
        onPress: () => setFollowUp({ kind: 'noShow', person: item }),
      },
  ];

  return (
    <>
      {person && (
        <PersonSheet
          person={person}
          clock={clock}
          actions={buildActions(person)}
          onClose={onClose}
        />
      )}
      {followUp?.kind === 'noShow' && (
        <ConfirmationSheet
          isOpen
          isDestructive
          requiresConnection
          title={t('noShow.title', { name: followUp.person.name })}
          message={t('noShow.message')}
          confirmLabel={t('noShow.mark')}
          isLoading={noShow.mark.isPending}
          onConfirm={() => noShow.mark.run(followUp.person)}
          onClose={closeFollowUp}
        />
      )}
      {followUp && followUp.kind !== 'noShow' && (
        <RecordSheet
          type={followUp.kind}
          people={[followUp.person]}
          timeZone={clock.timeZone}
          onRecorded={closeFollowUp}
          onClose={closeFollowUp}
        />
      )}
    </>
  );
}
