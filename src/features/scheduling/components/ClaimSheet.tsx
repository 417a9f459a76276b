import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmationSheet, KeyValueRow } from '@/components';
import { formatDateTimeRange, formatMoney, formatRate } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import { useClaimShiftMutation, type Shift } from '@/services/api/generated';

import { useReminderPermission } from '../hooks/useReminderPermission';
import { estimatePayCents, getShiftDurationMin } from '../shiftRules';

interface ClaimSheetProps {
  shift: Shift;
  isOpen: boolean;
  onClose: () => void;
}

export function ClaimSheet({ shift, isOpen, onClose }: ClaimSheetProps) {
  const { t } = useTranslation('scheduling');
  const navigation = useNavigation<ScreenProps<'ShiftDetail'>['navigation']>();
  const { currency } = useCurrentUser();
  const [claimShift] = useClaimShiftMutation();
  const requestReminderPermission = useReminderPermission();
  const claim = useWrite(
    () =>
      claimShift({ shiftId: shift.id, shiftClaim: { anySlot: true } }).unwrap(),
    {
      successMessage: t('claim.done'),
      onSuccess: (claimedShift) => {
        onClose();
        // The server gives an identical open shift when someone else has just taken this one.
        navigation.setParams({ shiftId: claimedShift.id });
        void requestReminderPermission();
      },
      onError: onClose,
    },
  );
  const payCents = estimatePayCents(
    getShiftDurationMin(shift) - shift.breakMin,
    shift.rateCents,
  );

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('claim.title')}
      message={t('claim.message')}
      confirmLabel={t('claim.confirm')}
      onConfirm={claim.run}
      isLoading={claim.isPending}
      requiresConnection
    >
      <Card>
        <KeyValueRow
          label={t('claim.when')}
          value={formatDateTimeRange(
            shift.start,
            shift.end,
            shift.venue.timeZone,
          )}
        />
        <KeyValueRow label={t('claim.where')} value={shift.venue.name} />
        <KeyValueRow
          label={t('claim.pay')}
          value={t('claim.payValue', {
            rate: formatRate(shift.rateCents, currency),
            total: formatMoney(payCents, currency),
          })}
        />
      </Card>
    </ConfirmationSheet>
  );
}
