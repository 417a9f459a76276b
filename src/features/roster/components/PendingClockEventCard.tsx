import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  ButtonRow,
  Card,
  ListRow,
  Row,
  Text,
} from '@/components';
import { joinDetails, type IsoDate } from '@/formatting';
import { useWrite } from '@/hooks/useWrite';
import {
  useConfirmClockEventMutation,
  useRejectClockEventMutation,
  type ClockEvent,
} from '@/services/api/generated';
import { spacing } from '@/theme';

import {
  describeFix,
  describeFlags,
  describeReason,
  describeTime,
} from '../clockEventText';
import { useRefreshAttendance } from '../hooks/useRefreshAttendance';
import { ConflictNotice } from './ConflictNotice';
import { RejectionSheet } from './RejectionSheet';

interface PendingClockEventCardProps {
  clockEvent: ClockEvent;
  /** The date at the venue. A clock event of another day shows its date. */
  today: IsoDate;
  hasEventName?: boolean;
  onPressPerson?: (clockEvent: ClockEvent) => void;
}

export const PendingClockEventCard = memo(function PendingClockEventCard({
  clockEvent,
  today,
  hasEventName = false,
  onPressPerson,
}: PendingClockEventCardProps) {
  const { t } = useTranslation('roster');
  const { userName, type } = clockEvent;
  const reason = describeReason(clockEvent);
  const flagLabels = describeFlags(clockEvent);

  return (
    <Card accent="warning">
      <View style={styles.person}>
        <ListRow
          leading={<Avatar name={userName} tone="warning" />}
          title={userName}
          subtitle={joinDetails(
            hasEventName ? clockEvent.eventName : clockEvent.role,
            t(`clockEvent.time.${type}`, {
              time: describeTime(clockEvent, today),
            }),
          )}
          onPress={onPressPerson && (() => onPressPerson(clockEvent))}
        />
      </View>
      <Row gap="sm" canWrap>
        {flagLabels.map((label) => (
          <Badge key={label} label={label} tone="warning" />
        ))}
        <Text variant="detail" color="secondary">
          {describeFix(clockEvent)}
        </Text>
      </Row>
      {reason ? <Text>{reason}</Text> : null}
      <ConflictNotice clockEvent={clockEvent} />
      <ReviewButtons clockEvent={clockEvent} />
    </Card>
  );
});

function ReviewButtons({ clockEvent }: { clockEvent: ClockEvent }) {
  const { t } = useTranslation('roster');
  const { id: clockEventId, userName: name, conflict } = clockEvent;
  const [isRejecting, setIsRejecting] = useState(false);
  const [confirmClockEvent] = useConfirmClockEventMutation();
  const [rejectClockEvent] = useRejectClockEventMutation();
  const refreshAttendance = useRefreshAttendance();
  const decision = conflict ? 'acknowledge' : 'confirm';

  const confirm = useWrite(() => confirmClockEvent({ clockEventId }).unwrap(), {
    successMessage: t(`review.${decision}.done`, { name }),
    onSuccess: refreshAttendance,
  });
  const reject = useWrite(
    (reason: string) =>
      rejectClockEvent({
        clockEventId,
        clockEventRejection: { reason },
      }).unwrap(),
    {
      successMessage: t('review.rejected', { name }),
      onSuccess: () => {
        setIsRejecting(false);
        refreshAttendance();
      },
    },
  );

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label={t('review.reject')}
          accessibilityLabel={t('review.rejectPerson', { name })}
          isDisabled={reject.isOffline}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          size="small"
          label={t(`review.${decision}.label`)}
          accessibilityLabel={t(`review.${decision}.personLabel`, { name })}
          isLoading={confirm.isPending}
          requiresConnection
          onPress={confirm.run}
        />
      </ButtonRow>
      <RejectionSheet
        title={t('review.rejectTitle', { name })}
        isOpen={isRejecting}
        isLoading={reject.isPending}
        onSubmit={reject.run}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The card's padding and gap replace the row's own.
  person: { marginVertical: -spacing.md },
});
