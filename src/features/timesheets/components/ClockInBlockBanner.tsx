import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { Timesheet } from '@/services/api/generated';

import { NoShowSheet } from './NoShowSheet';

/** Tells a reviewer why Approve is disabled, and offers the action that resolves it. */
export function ClockInBlockBanner({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  const canConfirm = useHasPermission('attendance.confirm');
  const [isNoShowOpen, setIsNoShowOpen] = useState(false);
  const { clockInBlock } = timesheet;
  if (!clockInBlock) return null;

  const resolveBlock = () =>
    clockInBlock === 'pending'
      ? openScreen('Approvals', { segment: 'clockIns' })
      : setIsNoShowOpen(true);

  return (
    <>
      <Banner
        tone="warning"
        icon="map-pin"
        message={t(`clockInBlock.${clockInBlock}.reviewerMessage`)}
        action={
          canConfirm
            ? {
                label: t(`clockInBlock.${clockInBlock}.action`),
                onPress: resolveBlock,
              }
            : undefined
        }
      />
      {isNoShowOpen && (
        <NoShowSheet shift={timesheet} onClose={() => setIsNoShowOpen(false)} />
      )}
    </>
  );
}
