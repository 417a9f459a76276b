import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmationSheet } from '@/components';
import { useDirectChat } from '@/features/messaging/hooks/useDirectChat';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import {
  useInviteUserMutation,
  useUpdateShiftMutation,
} from '@/services/api/generated';

export interface Assignee {
  shiftId: string;
  userId: string;
  name: string;
  phone: string | null;
  /** Shown under the name. */
  detail: string;
  hasNeverSignedIn?: boolean;
}

interface AssigneeSheetProps {
  eventId: string;
  /** Null closes the sheet. */
  assignee: Assignee | null;
  onClose: () => void;
}

/** What a manager can do about a booked person who has not clocked in. */
export function AssigneeSheet({
  eventId,
  assignee,
  onClose,
}: AssigneeSheetProps) {
  const { t } = useTranslation(['staffing', 'common']);
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const directChat = useDirectChat();
  const currentUserId = useCurrentUser().id;
  const canMessage = useHasPermission('messages.send');
  const canInvite = useHasPermission('users.manage');
  const [inviteUser] = useInviteUserMutation();
  const [updateShift] = useUpdateShiftMutation();
  const [removedAssignee, setRemovedAssignee] = useState<Assignee | null>(null);
  const closeConfirmation = () => setRemovedAssignee(null);

  const invite = useWrite((userId: string) => inviteUser({ userId }).unwrap(), {
    successMessage: t('assignee.invited'),
  });
  const unassign = useWrite(
    (shiftId: string) =>
      updateShift({ shiftId, shiftUpdate: { userId: null } }).unwrap(),
    {
      successMessage: t('assignee.unassigned', { name: removedAssignee?.name }),
      onSuccess: closeConfirmation,
    },
  );

  if (removedAssignee) {
    return (
      <ConfirmationSheet
        isOpen
        onClose={closeConfirmation}
        title={t('assignee.unassignTitle', { name: removedAssignee.name })}
        message={t('assignee.unassignMessage')}
        confirmLabel={t('assignee.unassign')}
        isDestructive
        requiresConnection
        isLoading={unassign.isPending}
        onConfirm={() => void unassign.run(removedAssignee.shiftId)}
      />
    );
  }
  if (!assignee) return null;

  const { shiftId, userId, phone, hasNeverSignedIn = false } = assignee;
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={assignee.name}
      message={assignee.detail}
      actions={[
        canInvite &&
          hasNeverSignedIn && {
            label: t('assignee.invite'),
            icon: 'mail',
            requiresConnection: true,
            onPress: () => void invite.run(userId),
          },
        phone !== null && {
          label: t('common:contact.call'),
          icon: 'phone',
          onPress: () => callPhone(phone),
        },
        canMessage &&
          userId !== currentUserId && {
            label: t('common:contact.message'),
            icon: 'message-square',
            requiresConnection: true,
            onPress: () => void directChat.run(userId),
          },
        {
          label: t('assignee.replace'),
          icon: 'repeat',
          requiresConnection: true,
          onPress: () =>
            navigation.navigate('PersonPicker', {
              eventId,
              mode: 'replace',
              shiftId,
            }),
        },
        {
          label: t('assignee.unassign'),
          icon: 'user-minus',
          isDestructive: true,
          requiresConnection: true,
          onPress: () => setRemovedAssignee(assignee),
        },
      ]}
    />
  );
}
