import { useState } from 'react';

import { useDevice } from '@/device';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import type { ScreenProps } from '@/navigation/routes';
import type { Shift } from '@/services/api/generated';

import { ClockInProgress } from './components/ClockInProgress';
import { ClockInSteps } from './components/ClockInSteps';
import { LocationDenied } from './components/LocationDenied';
import { ShiftGate } from './components/ShiftGate';

/** Asks for location before the camera, since the system shows one prompt at a time. */
function ClockInFlow({ shift }: { shift: Shift }) {
  const permission = useDevicePermission(useDevice().location);
  const [attemptIndex, setAttemptIndex] = useState(0);

  if (permission === 'pending')
    return <ClockInProgress eventName={shift.event.name} isLocating />;
  if (permission === 'denied')
    return <LocationDenied eventName={shift.event.name} />;
  return (
    <ClockInSteps
      key={attemptIndex}
      shift={shift}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}

export function ClockInScreen({ route }: ScreenProps<'ClockIn'>) {
  return (
    <ShiftGate type="in" shiftId={route.params.shiftId}>
      {(shift) => <ClockInFlow shift={shift} />}
    </ShiftGate>
  );
}
