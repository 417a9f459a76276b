import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup } from '@/components';
import { formatTime, joinDetails } from '@/formatting';
import type { Shift } from '@/services/api/generated';

import type { StartedClockIn } from '../clockInOutcome';
import { FaceRow, LocationRow, SharingRow } from './resultRows';
import { ResultMap } from './ResultMap';
import { ResultScreen } from './ResultScreen';

const APPEARANCES = {
  accepted: { icon: 'check', tone: 'success' },
  pending: { icon: 'clock', tone: 'warning' },
  saved: { icon: 'smartphone', tone: 'primary' },
} as const;

interface StartedResultProps {
  shift: Shift;
  outcome: StartedClockIn;
  /** Leaving this screen signs the user out. */
  endsSession: boolean;
}

export function StartedResult({
  shift,
  outcome,
  endsSession,
}: StartedResultProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const navigation = useNavigation();
  const { kind, at, fix, faceMatch } = outcome;
  const messageKey =
    kind === 'saved' && endsSession ? 'savedUntilSignIn' : kind;

  return (
    <ResultScreen
      {...APPEARANCES[kind]}
      title={t(`clockIn.titles.${kind}`)}
      figure={formatTime(at, shift.venue.timeZone)}
      caption={joinDetails(shift.event.name, shift.role)}
      message={
        messageKey === 'accepted'
          ? undefined
          : t(`clockIn.messages.${messageKey}`)
      }
      footer={
        <Button
          label={
            endsSession ? t('faceLimit.signOut') : t('common:actions.done')
          }
          onPress={navigation.goBack}
        />
      }
    >
      {fix && <ResultMap venue={shift.venue} position={fix} />}
      <ListGroup>
        <FaceRow faceMatch={faceMatch} />
        <LocationRow fix={fix} venue={shift.venue} />
        {!endsSession && <SharingRow shiftId={shift.id} />}
      </ListGroup>
    </ResultScreen>
  );
}
