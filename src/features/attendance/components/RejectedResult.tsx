import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow } from '@/components';
import { getClockInOpensAtMs } from '@/features/scheduling/shiftRules';
import {
  formatDateTime,
  formatDateTimeRange,
  formatDistance,
  joinDetails,
} from '@/formatting';
import type { Shift } from '@/services/api/generated';

import type { RejectedClockIn } from '../clockInOutcome';
import { LocationRow } from './resultRows';
import { ResultMap } from './ResultMap';
import { ResultScreen } from './ResultScreen';

interface RejectedResultProps {
  shift: Shift;
  outcome: RejectedClockIn;
  onRetry(): void;
}

export function RejectedResult({
  shift,
  outcome,
  onRetry,
}: RejectedResultProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const navigation = useNavigation();
  const { venue } = shift;
  const closeProps = {
    label: t('common:actions.close'),
    onPress: navigation.goBack,
  };
  const retryFooter = (
    <>
      <Button label={t('tryAgain')} icon="refresh-cw" onPress={onRetry} />
      <Button variant="text" size="small" {...closeProps} />
    </>
  );

  switch (outcome.kind) {
    case 'outsideGeofence':
      return (
        <ResultScreen
          icon="map-pin"
          tone="danger"
          title={t('tooFar.title')}
          message={t('tooFar.message', {
            radius: formatDistance(venue.radiusM),
          })}
          footer={retryFooter}
        >
          <ResultMap venue={venue} position={outcome.fix} />
          <ListGroup>
            <LocationRow fix={outcome.fix} venue={venue} />
            {venue.address ? (
              <ListRow
                icon="log-in"
                title={venue.address}
                subtitle={venue.entryInstructions}
              />
            ) : null}
          </ListGroup>
        </ResultScreen>
      );
    case 'outsideWindow': {
      const isEarly = Date.parse(outcome.at) < Date.parse(shift.start);
      const key = isEarly ? 'tooEarly' : 'tooLate';
      const boundary = isEarly ? getClockInOpensAtMs(shift) : shift.end;
      return (
        <ResultScreen
          icon="clock"
          tone="danger"
          title={t(`${key}.title`)}
          message={t(`${key}.message`, {
            time: formatDateTime(boundary, venue.timeZone),
          })}
          footer={<Button {...closeProps} />}
        >
          <ListGroup>
            <ListRow
              icon="calendar"
              title={joinDetails(shift.event.name, shift.role)}
              subtitle={formatDateTimeRange(
                shift.start,
                shift.end,
                venue.timeZone,
              )}
            />
          </ListGroup>
        </ResultScreen>
      );
    }
    case 'refused':
      return (
        <ResultScreen
          icon="alert-circle"
          tone="danger"
          title={t('clockIn.titles.refused')}
          message={outcome.message}
          footer={retryFooter}
        />
      );
  }
}
