import { useTranslation } from 'react-i18next';

import {
  Card,
  IconText,
  ProgressBar,
  Stack,
  SwitchRow,
  Text,
} from '@/components';
import { formatDateTimeRange } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import {
  useUpdateShiftsMutation,
  type Event,
  type ShiftLine,
} from '@/services/api/generated';

import { countBookedShifts, formatLineTerms } from '../shiftLines';

export function LineSummary({
  event,
  line,
}: {
  event: Event;
  line: ShiftLine;
}) {
  const { t } = useTranslation('staffing');
  const { currency } = useCurrentUser();
  const [updateShifts] = useUpdateShiftsMutation();
  const bookedCount = countBookedShifts(line);
  const figure = t('lines.filled', {
    filled: bookedCount,
    total: line.shiftCount,
  });

  // Booked shifts are included, so that one which reopens can be claimed too.
  const setClaimable = useWrite(
    async (claimable: boolean) => {
      const shiftBatchUpdate = { shiftIds: line.shiftIds, claimable };
      await updateShifts({ eventId: event.id, shiftBatchUpdate }).unwrap();
      return claimable;
    },
    {
      successMessage: (claimable) =>
        t(claimable ? 'line.opened' : 'line.closed'),
    },
  );

  return (
    <Card>
      <Text variant="section" isTabular>
        {figure}
      </Text>
      <ProgressBar
        label={figure}
        total={line.shiftCount}
        segments={[{ value: bookedCount, tone: 'success' }]}
      />
      <Stack gap="xs">
        <IconText icon="clock" color="secondary">
          {formatDateTimeRange(line.start, line.end, event.venue.timeZone)}
        </IconText>
        <IconText icon="coffee" color="secondary">
          {formatLineTerms(line, currency)}
        </IconText>
      </Stack>
      {line.openShiftIds.length > 0 && (
        <SwitchRow
          title={t('lines.claimable')}
          subtitle={t('lineForm.claimableHint')}
          value={line.claimableCount > 0}
          isDisabled={setClaimable.isPending || setClaimable.isOffline}
          onChange={setClaimable.run}
        />
      )}
    </Card>
  );
}
