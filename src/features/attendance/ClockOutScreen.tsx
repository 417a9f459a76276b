import { useTranslation } from 'react-i18next';

import { Banner, Button, ListGroup, ListRow } from '@/components';
import { evaluateFix } from '@/features/scheduling/geofence';
import {
  countMinutesBetween,
  formatDuration,
  formatTimeRange,
} from '@/formatting';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import type { Shift } from '@/services/api/generated';

import { ClockOutResult } from './components/ClockOutResult';
import { ClockScreen } from './components/ClockScreen';
import { ResultMap } from './components/ResultMap';
import { LocationRow } from './components/resultRows';
import { ShiftGate } from './components/ShiftGate';
import { WorkedTimeTiles } from './components/WorkedTimeTiles';
import { useClockOut } from './hooks/useClockOut';

const CLOCK_INTERVAL_MS = 5_000;
const EARLY_NOTICE_MIN = 15;

function ClockOutFlow({ shift }: { shift: Shift }) {
  const { t } = useTranslation('attendance');
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { outcome, fixResult, clockOut, isSubmitting } = useClockOut(shift);
  if (outcome && outcome.kind !== 'refused') {
    return <ClockOutResult shift={shift} outcome={outcome} />;
  }

  const { venue } = shift;
  const fix = fixResult?.status === 'located' ? fixResult.fix : null;
  const isOffSite =
    fix !== null && evaluateFix(fix, venue).status === 'rejected';
  const remainingMin = countMinutesBetween(nowMs, shift.end);

  return (
    <ClockScreen
      type="out"
      eventName={shift.event.name}
      footer={
        <Button
          label={t('clockOut.confirm')}
          icon="log-out"
          isLoading={isSubmitting}
          onPress={clockOut}
        />
      }
    >
      {outcome && (
        <Banner
          tone="danger"
          title={t('clockOut.titles.refused')}
          message={outcome.message}
        />
      )}
      {remainingMin > EARLY_NOTICE_MIN && (
        <Banner
          tone="warning"
          icon="clock"
          title={t('clockOut.early.title', {
            duration: formatDuration(remainingMin),
          })}
          message={t('clockOut.early.message')}
        />
      )}
      {isOffSite && (
        <Banner
          tone="warning"
          icon="map-pin"
          title={t('clockOut.offSite.title')}
          message={t('clockOut.offSite.message')}
        />
      )}
      {shift.clockInAt ? (
        <WorkedTimeTiles
          clockInAt={shift.clockInAt}
          clockOutAtMs={nowMs}
          timeZone={venue.timeZone}
        />
      ) : null}
      <ResultMap venue={venue} position={fix} />
      <ListGroup>
        <ListRow
          icon="calendar"
          title={shift.role}
          subtitle={formatTimeRange(shift.start, shift.end, venue.timeZone)}
        />
        {fix ? (
          <LocationRow fix={fix} venue={venue} />
        ) : (
          <ListRow
            icon="crosshair"
            tone="neutral"
            title={fixResult ? t('location.none') : t('location.searching')}
            subtitle={t('clockOut.locationOptional')}
          />
        )}
      </ListGroup>
    </ClockScreen>
  );
}

export function ClockOutScreen({ route }: ScreenProps<'ClockOut'>) {
  return (
    <ShiftGate type="out" shiftId={route.params.shiftId}>
      {(shift) => <ClockOutFlow shift={shift} />}
    </ShiftGate>
  );
}
