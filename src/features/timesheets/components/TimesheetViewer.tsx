import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, KeyValueRow, Stack, Text } from '@/components';
import { formatDuration, formatRate } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import type { TimesheetDetail } from '@/services/api/generated';

import { describeFlags, formatSignedHours } from '../descriptions';
import { useTimesheetChat } from '../hooks/useTimesheetChat';
import { sumAdjustmentHours } from '../workedTime';
import { ChangedBanner } from './ChangedBanner';
import { FiguresCard } from './FiguresCard';
import { FlagBadges } from './FlagBadges';
import { PayslipRow } from './PayslipRow';
import { ReviewActions } from './ReviewActions';
import { TimeRows } from './TimeRows';
import { TimesheetLayout } from './TimesheetLayout';
import { UnsubmittedActions } from './UnsubmittedActions';

function DetailsCard({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation('timesheets');
  const { currency } = useCurrentUser();
  const { breakMin, rateCents, notes } = timesheet;
  const adjustmentHours = sumAdjustmentHours(timesheet);
  return (
    <Card>
      <TimeRows timesheet={timesheet} />
      <KeyValueRow label={t('break')} value={formatDuration(breakMin)} />
      {rateCents !== null && (
        <KeyValueRow
          label={t('rate')}
          value={formatRate(rateCents, currency)}
        />
      )}
      {adjustmentHours !== 0 && (
        <KeyValueRow
          label={t('payAdjustment.total')}
          value={formatSignedHours(adjustmentHours)}
          color="warning"
        />
      )}
      {notes ? (
        <>
          <Divider />
          <Stack gap="xs">
            <Text color="secondary">{t('notes')}</Text>
            <Text>{notes}</Text>
          </Stack>
        </>
      ) : null}
    </Card>
  );
}

function ReviewerFooter({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  if (timesheet.status === 'submitted') {
    return (
      <ReviewActions timesheet={timesheet} onReviewed={navigation.goBack} />
    );
  }
  if (timesheet.status === 'approved') {
    return (
      <Button
        label={t('payAdjustment.title')}
        icon="sliders"
        variant="secondary"
        requiresConnection
        onPress={() =>
          navigation.navigate('PayAdjustment', { timesheetId: timesheet.id })
        }
      />
    );
  }
  return <UnsubmittedActions timesheet={timesheet} />;
}

/** A timesheet that the user cannot edit in place: a submitted one of their own, or anyone else's. */
export function TimesheetViewer({ timesheet }: { timesheet: TimesheetDetail }) {
  const isOwner = timesheet.userId === useCurrentUser().id;
  const chatButtonProps = useTimesheetChat(timesheet);
  const chatButton = chatButtonProps && <Button {...chatButtonProps} />;
  const { canReview, isNoShow } = timesheet;
  const hasReviewActions = canReview && !isNoShow;

  return (
    <TimesheetLayout
      timesheet={timesheet}
      footer={
        hasReviewActions ? <ReviewerFooter timesheet={timesheet} /> : chatButton
      }
      secondaryAction={hasReviewActions && chatButton}
    >
      {hasReviewActions && <ChangedBanner timesheet={timesheet} />}
      {(canReview || !isOwner) && (
        <FlagBadges labels={describeFlags(timesheet)} />
      )}
      <FiguresCard
        hours={timesheet.hours}
        rateCents={isNoShow ? null : timesheet.rateCents}
        amountCents={timesheet.amountCents}
      />
      <DetailsCard timesheet={timesheet} />
      {isOwner && <PayslipRow timesheet={timesheet} />}
    </TimesheetLayout>
  );
}
