import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Card,
  Icon,
  IconText,
  KeyValueRow,
  ListGroup,
  ListRow,
  Stack,
} from '@/components';
import { ClockInBlockBanner } from '@/features/timesheets/components/ClockInBlockBanner';
import { FlagBadges } from '@/features/timesheets/components/FlagBadges';
import { ReviewActions } from '@/features/timesheets/components/ReviewActions';
import {
  describeFlags,
  describeSchedule,
  describeWorkedTime,
  quoteText,
} from '@/features/timesheets/descriptions';
import { formatDate, formatHours, joinDetails } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { Timesheet } from '@/services/api/generated';
import { spacing } from '@/theme';

interface FlaggedTimesheetCardProps {
  timesheet: Timesheet;
  isExpanded: boolean;
  onExpand: () => void;
}

export function FlaggedTimesheetCard({
  timesheet,
  isExpanded,
  onExpand,
}: FlaggedTimesheetCardProps) {
  const { t } = useTranslation(['approvals', 'timesheets']);
  const isOwner = timesheet.userId === useCurrentUser().id;
  const { userName, correctionReason, notes } = timesheet;
  const flagLabels = [
    ...describeFlags(timesheet),
    ...(isOwner ? [t('ownTimesheet')] : []),
  ];
  const rowProps = {
    leading: <Avatar name={userName} tone="warning" />,
    title: userName,
    value: formatHours(timesheet.hours),
  };

  if (!isExpanded) {
    return (
      <ListGroup>
        <ListRow
          {...rowProps}
          subtitle={joinDetails(...flagLabels)}
          trailing={<Icon name="chevron-down" color="secondary" />}
          hasChevron={false}
          onPress={onExpand}
        />
      </ListGroup>
    );
  }
  return (
    <Card accent="warning" style={styles.card}>
      <Stack gap="xs">
        <ListRow
          {...rowProps}
          subtitle={joinDetails(timesheet.role, formatDate(timesheet.workDate))}
          onPress={() => openScreen('Timesheet', { timesheetId: timesheet.id })}
        />
        <KeyValueRow
          label={t('timesheets:scheduled')}
          value={describeSchedule(timesheet)}
        />
        <KeyValueRow
          label={t('recorded')}
          value={describeWorkedTime(timesheet, timesheet.timeZone)}
        />
      </Stack>
      <FlagBadges labels={flagLabels} />
      {correctionReason ? (
        <IconText icon="edit-2" variant="detail" color="secondary">
          {quoteText(correctionReason)}
        </IconText>
      ) : null}
      {notes ? (
        <IconText icon="message-circle" variant="detail" color="secondary">
          {quoteText(notes)}
        </IconText>
      ) : null}
      <ClockInBlockBanner timesheet={timesheet} />
      <ReviewActions timesheet={timesheet} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
