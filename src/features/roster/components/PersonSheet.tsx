import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Badge,
  Banner,
  Button,
  ButtonRow,
  QueryView,
  Row,
  SkeletonList,
  Timeline,
  type SheetAction,
} from '@/components';
import { useDirectChat } from '@/features/messaging/hooks/useDirectChat';
import { formatTimeRange, joinDetails } from '@/formatting';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { useListShiftClockEventsQuery } from '@/services/api/generated';

import { buildTimelineEntry } from '../clockEventText';
import type { BookedItem } from '../rosterRules';
import { getStatusBadge, type RosterClock } from '../rosterText';

interface PersonSheetProps {
  person: BookedItem;
  clock: RosterClock;
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** A person's contact buttons, clock events and actions. It is open while mounted. */
export function PersonSheet({
  person,
  clock,
  actions,
  onClose,
}: PersonSheetProps) {
  const { t } = useTranslation('roster');
  const { shiftId, userId, phone } = person;
  const user = useCurrentUser();
  const isSelf = userId === user.id;
  // A client's user messages only the event's managers.
  const canMessage =
    useHasPermission('messages.send') && user.orgType === 'agency' && !isSelf;
  const canCall = phone !== null && !isSelf;
  const callPhone = usePhoneCall();
  const directChat = useDirectChat((threadId) => {
    onClose();
    openScreen('Chat', { threadId });
  });
  const hasHistory =
    (person.clockInAt !== null && !person.isSavedOnPhone) ||
    person.rejectedAttemptCount > 0;
  const historyQuery = useListShiftClockEventsQuery(
    { shiftId },
    { skip: !hasHistory },
  );

  return (
    <ActionSheet
      isOpen
      title={person.name}
      message={joinDetails(
        person.role,
        formatTimeRange(person.start, person.end, clock.timeZone),
      )}
      actions={actions}
      onClose={onClose}
    >
      <Row>
        <Badge {...getStatusBadge(person, clock.nowMs)} />
      </Row>
      {(canCall || canMessage) && (
        <ButtonRow>
          {canCall && (
            <Button
              variant="secondary"
              size="small"
              icon="phone"
              label={t('person.call')}
              onPress={() => callPhone(phone)}
            />
          )}
          {canMessage && (
            <Button
              variant="secondary"
              size="small"
              icon="message-square"
              label={t('person.message')}
              isLoading={directChat.isPending}
              requiresConnection
              onPress={() => directChat.run(userId)}
            />
          )}
        </ButtonRow>
      )}
      {person.isSavedOnPhone && (
        <Banner
          tone="violet"
          icon="smartphone"
          message={t('person.savedOnPhone')}
        />
      )}
      {person.isTrackingUnavailable && person.clockOutAt === null && (
        <Banner
          tone="warning"
          icon="slash"
          title={t('row.trackingUnavailable')}
          message={t('person.trackingUnavailable')}
        />
      )}
      {hasHistory && (
        <QueryView
          query={historyQuery}
          skeleton={<SkeletonList count={1} />}
          isCompact
        >
          {({ items }) => (
            <Timeline
              entries={items
                .filter((clockEvent) => clockEvent.userId === userId)
                .map(buildTimelineEntry)}
            />
          )}
        </QueryView>
      )}
    </ActionSheet>
  );
}
