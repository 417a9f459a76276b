import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Divider,
  IconText,
  Row,
  Stack,
  Text,
  useIsCompactLayout,
} from '@/components';
import {
  formatDate,
  formatMoney,
  formatNumber,
  formatTime,
  joinDetails,
} from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { Timesheet } from '@/services/api/generated';

import { getStatusBadge } from '../status';

function Column({
  label,
  value,
  isLast,
}: {
  label: string;
  value: string;
  isLast?: boolean;
}) {
  const isCompact = useIsCompactLayout();
  return (
    <Stack
      gap="none"
      align={isLast && !isCompact ? 'flex-end' : 'flex-start'}
      style={isCompact && styles.gridCell}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="label" isTabular>
        {value}
      </Text>
    </Stack>
  );
}

export function TimesheetCard({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  const { currency } = useCurrentUser();
  const { timeZone, amountCents, rejectReason, isNoShow } = timesheet;
  const badge = getStatusBadge(timesheet);
  const isCompact = useIsCompactLayout();
  return (
    <Card
      accent={badge.tone}
      onPress={() => openScreen('Timesheet', { timesheetId: timesheet.id })}
    >
      {isCompact && (
        <Row>
          <Badge {...badge} />
        </Row>
      )}
      <Row align="flex-start">
        <Stack gap="none" isFlexible>
          <Text variant="cardTitle">{timesheet.eventName}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails(formatDate(timesheet.workDate), timesheet.role)}
          </Text>
        </Stack>
        {!isCompact && <Badge {...badge} />}
      </Row>
      {rejectReason ? (
        <IconText icon="message-circle" variant="detail" color="danger">
          {rejectReason}
        </IconText>
      ) : null}
      <Divider />
      <Row justify="space-between" canWrap>
        <Column
          label={t('columns.clockIn')}
          value={formatTime(timesheet.clockIn, timeZone)}
        />
        <Column
          label={t('columns.clockOut')}
          value={formatTime(timesheet.clockOut, timeZone)}
        />
        <Column label={t('hours')} value={formatNumber(timesheet.hours, 2)} />
        {amountCents !== null && (
          <Column
            isLast
            label={t('grossPay')}
            value={formatMoney(isNoShow ? 0 : amountCents, currency)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two cells fit on a line, with the gap between them.
  gridCell: { width: '47%' },
});
