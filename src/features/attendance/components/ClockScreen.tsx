import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '@/components';

interface ClockScreenProps {
  type: 'in' | 'out';
  eventName?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every clock-in and clock-out step that has a header. */
export function ClockScreen({
  type,
  eventName,
  footer,
  children,
}: ClockScreenProps) {
  const { t } = useTranslation('attendance');
  return (
    <Screen
      header={<StackHeader title={t(`action.${type}`)} subtitle={eventName} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
