import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, showToast } from '@/components';
import { formatTime } from '@/formatting';

import { useTracker, useTrackingState } from '../hooks/useTracker';
import { getDeadlineMs } from '../tracker/trackingState';

/** Offers to stop the tracking that continues after the last clock-out. */
export function JourneyHomeCard() {
  const { t } = useTranslation('tracking');
  const tracker = useTracker();
  const { sessions, isAvailable } = useTrackingState();

  const isClockedOut = sessions.every(
    ({ clockOutAtMs }) => clockOutAtMs !== null,
  );
  if (sessions.length === 0 || !isAvailable || !isClockedOut) {
    return null;
  }

  function stopSharing() {
    sessions.forEach(({ shiftId }) => void tracker.stop(shiftId));
    showToast({ title: t('sharing.stopped') });
  }

  const deadlineMs = Math.max(...sessions.map(getDeadlineMs));
  return (
    <ListGroup>
      <ListRow
        icon="navigation"
        tone="success"
        title={t('sharing.journeyHome')}
        subtitle={t('sharing.stopsAt', { time: formatTime(deadlineMs) })}
        action={
          <Button
            variant="tinted"
            size="small"
            label={t('sharing.stop')}
            accessibilityLabel={t('sharing.stopLabel')}
            onPress={stopSharing}
          />
        }
      />
    </ListGroup>
  );
}
