import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmationSheet, type SheetAction } from '@/components';
import { useHasPermission } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import {
  useCancelEventMutation,
  useGetEventQuery,
  type Event,
} from '@/services/api/generated';

import { DuplicateSheet } from './DuplicateSheet';

interface EventActionsSheetProps {
  eventId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Listed before Edit, Duplicate and Cancel. */
  extraActions?: readonly (SheetAction | false)[];
}

/** It must stay mounted while closed, because its actions open further sheets. */
export function EventActionsSheet({
  eventId,
  extraActions = [],
  ...sheet
}: EventActionsSheetProps) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const event = useGetEventQuery({ eventId }).currentData;
  const canManage = useHasPermission('events.manage') && event !== undefined;
  const canChange = canManage && event.cancelledAt === null;
  const [openSheet, setOpenSheet] = useState<'duplicate' | 'cancel' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ActionSheet
        {...sheet}
        title={event?.name ?? t('actions.title')}
        actions={[
          ...extraActions,
          canChange && {
            label: t('actions.edit'),
            icon: 'edit-2',
            requiresConnection: true,
            onPress: () => navigation.navigate('EventForm', { eventId }),
          },
          canManage && {
            label: t('actions.duplicate'),
            description: t('actions.duplicateDescription'),
            icon: 'copy',
            requiresConnection: true,
            onPress: () => setOpenSheet('duplicate'),
          },
          canChange && {
            label: t('actions.cancel'),
            icon: 'x-circle',
            isDestructive: true,
            requiresConnection: true,
            onPress: () => setOpenSheet('cancel'),
          },
        ]}
      />
      {event && openSheet === 'duplicate' && (
        <DuplicateSheet event={event} onClose={closeSheet} />
      )}
      {event && openSheet === 'cancel' && (
        <CancelSheet event={event} onClose={closeSheet} />
      )}
    </>
  );
}

function CancelSheet({
  event,
  onClose,
}: {
  event: Event;
  onClose: () => void;
}) {
  const { t } = useTranslation('staffing');
  const [cancelEvent] = useCancelEventMutation();
  const cancel = useWrite(() => cancelEvent({ eventId: event.id }).unwrap(), {
    successMessage: t('cancel.done'),
    onSuccess: onClose,
  });
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={t('cancel.title', { name: event.name })}
      message={t('cancel.message', {
        count: event.filledCount - event.attendanceCounts.finished,
      })}
      confirmLabel={t('actions.cancel')}
      cancelLabel={t('cancel.keep')}
      isDestructive
      requiresConnection
      isLoading={cancel.isPending}
      onConfirm={cancel.run}
    />
  );
}
