import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, getVisibleData, QueryView } from '@/components';
import { useShift } from '@/features/scheduling/hooks/useShifts';
import type { Shift } from '@/services/api/generated';

import { ClockScreen } from './ClockScreen';

const REQUIRED_STATUSES = { in: 'assigned', out: 'in_progress' } as const;

interface ShiftGateProps {
  type: 'in' | 'out';
  shiftId: string;
  children(shift: Shift): ReactNode;
}

/** Renders `children` once the shift is loaded and its status allows the clock event. */
export function ShiftGate({ type, shiftId, children }: ShiftGateProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const navigation = useNavigation();
  const query = useShift(shiftId);
  const shift = getVisibleData(query);

  // The clock event itself changes the status, and its result must stay on screen.
  const [admittedShift, setAdmittedShift] = useState<Shift | null>(null);
  if (admittedShift) return children(shift ?? admittedShift);
  if (shift?.status === REQUIRED_STATUSES[type]) setAdmittedShift(shift);

  return (
    <ClockScreen type={type} eventName={shift?.event.name}>
      <QueryView query={query}>
        {({ status }) => (
          <EmptyState
            icon="info"
            title={t(`shiftStatus.${status}`)}
            message={t(`shiftStatusAdvice.${status}`)}
            action={{
              label: t('common:actions.close'),
              onPress: navigation.goBack,
            }}
          />
        )}
      </QueryView>
    </ClockScreen>
  );
}
