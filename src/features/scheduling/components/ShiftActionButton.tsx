import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components';
import { useShiftTracking } from '@/features/tracking/hooks/useShiftTracking';
import { useWrite } from '@/hooks/useWrite';
import { openScreen } from '@/navigation/navigationRef';
import {
  useConfirmShiftMutation,
  useMarkOnTheWayMutation,
  type Shift,
} from '@/services/api/generated';

import { useReminderPermission } from '../hooks/useReminderPermission';
import type { ShiftAction } from '../shiftRules';
import { ClaimSheet } from './ClaimSheet';

interface ShiftActionButtonProps extends Pick<ButtonProps, 'variant' | 'tone'> {
  shift: Shift;
  action: ShiftAction;
}

export function ShiftActionButton({
  shift,
  action,
  ...appearance
}: ShiftActionButtonProps) {
  const { t } = useTranslation('scheduling');
  const [isClaimSheetOpen, setIsClaimSheetOpen] = useState(false);
  const [confirmShift] = useConfirmShiftMutation();
  const requestReminderPermission = useReminderPermission();
  const [markOnTheWay] = useMarkOnTheWayMutation();
  const { startTracking } = useShiftTracking();
  const shiftId = shift.id;
  const confirm = useWrite(() => confirmShift({ shiftId }).unwrap(), {
    successMessage: t('confirmed'),
    onSuccess: requestReminderPermission,
  });
  const onMyWay = useWrite(() => markOnTheWay({ shiftId }).unwrap(), {
    successMessage: t('onTheWay'),
    onSuccess: startTracking,
  });

  const buttons: Record<ShiftAction, Omit<ButtonProps, 'label'>> = {
    claim: {
      icon: 'plus-circle',
      requiresConnection: true,
      onPress: () => setIsClaimSheetOpen(true),
    },
    confirm: {
      icon: 'check',
      requiresConnection: true,
      isLoading: confirm.isPending,
      onPress: confirm.run,
    },
    onMyWay: {
      icon: 'navigation',
      requiresConnection: true,
      isLoading: onMyWay.isPending,
      onPress: onMyWay.run,
    },
    clockIn: {
      icon: 'log-in',
      onPress: () => openScreen('ClockIn', { shiftId }),
    },
    clockOut: {
      icon: 'log-out',
      onPress: () => openScreen('ClockOut', { shiftId }),
    },
  };

  return (
    <>
      <Button
        label={t(`actions.${action}`)}
        {...buttons[action]}
        {...appearance}
      />
      <ClaimSheet
        shift={shift}
        isOpen={isClaimSheetOpen}
        onClose={() => setIsClaimSheetOpen(false)}
      />
    </>
  );
}
