import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components';
import { useDirectChat } from '@/features/messaging/hooks/useDirectChat';
import { formatDate } from '@/formatting';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { useGetShiftQuery, type Timesheet } from '@/services/api/generated';

/** The manager who reviewed the timesheet, or else another manager of its event. */
function useManagerId(
  timesheet: Timesheet,
  { skip }: { skip: boolean },
): string | undefined {
  const { shiftId, userId, reviewerId } = timesheet;
  const { currentData: shift } = useGetShiftQuery({ shiftId }, { skip });
  const managerIds = shift?.managers.map(({ id }) => id) ?? [];
  const candidateIds =
    reviewerId && managerIds.includes(reviewerId)
      ? [reviewerId, ...managerIds]
      : managerIds;
  return candidateIds.find((id) => id !== userId);
}

/** Returns the button that opens a chat between the owner and a manager, or null if there is nobody to message. */
export function useTimesheetChat(timesheet: Timesheet): ButtonProps | null {
  const { t } = useTranslation('timesheets');
  const user = useCurrentUser();
  const isOwner = timesheet.userId === user.id;
  // A client's user may not message staff.
  const canMessage =
    useHasPermission('messages.send') && user.orgType === 'agency';
  const managerId = useManagerId(timesheet, { skip: !isOwner || !canMessage });
  const draft = t(isOwner ? 'chat.ownerDraft' : 'chat.reviewerDraft', {
    eventName: timesheet.eventName,
    date: formatDate(timesheet.workDate),
  });
  const chat = useDirectChat((threadId) =>
    openScreen('Chat', { threadId, draft }),
  );

  const recipientId = isOwner ? managerId : timesheet.userId;
  if (!canMessage || !recipientId) return null;
  return {
    label: t('chat.ask'),
    icon: 'message-square',
    variant: 'secondary',
    requiresConnection: true,
    isLoading: chat.isPending,
    onPress: () => chat.run(recipientId),
  };
}
